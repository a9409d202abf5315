import { secret, submit } from './backupSteps';
import { button } from './steps';
import { TYPED, type Tour } from './tour';

/** A row's name goes on with its hint. */
const tapRow = ({ page }: Tour, title: string) =>
  page.getByRole('button', { name: title }).first().tap();

export async function tourLogbook(tour: Tour) {
  const { page, words, tap, fill, look } = tour;
  const { logbook, vehicles, pro, common, home, trip, editor, field: label } = words;
  await tap(logbook.title);
  await look('logbook-empty');
  await tap(vehicles.add);
  await fill({ [vehicles.name]: 'Van', [label.plate]: 'B-AB 123', [label.odoStart]: '45210' });
  const strict = page.getByRole('switch', { name: vehicles.strict });
  await strict.tap();
  await look('paywall');
  await tap(pro.buy);
  await strict.and(page.locator('[aria-checked=true]')).waitFor();
  await look('vehicle-form');
  await tap(common.save, common.back, home.newRecord, common.type.trip, trip.add);
  await fill({
    [label.from]: TYPED.place,
    [label.to]: TYPED.address,
    [label.odoStart]: '45300',
    [label.odoEnd]: '45323',
    [label.purpose]: TYPED.project,
  });
  await tap(common.done, editor.finalize);
  await button(page, logbook.gap.explain).or(page.getByText(logbook.gap.explain)).first().waitFor();
  await look('gap');
  await tapRow(tour, logbook.gap.explain);
  await fill({ [editor.reason]: 'Garage' });
  await submit(page, common.save);
  await button(page, editor.correct).waitFor();
  await tap(common.back, logbook.title);
  await look('logbook');
  await tap(logbook.lock.action);
  await look('lock-question');
  await tap(common.cancel, vehicles.title);
  await look('vehicles');
  await tap(common.back, common.back);
}

export async function tourExports({ page, words, tap, look }: Tour) {
  const { exports, common } = words;
  await tap(exports.title, exports.kind.mileage);
  await look('exports');
  await tap(exports.run);
  await look('disclaimer');
  await tap(common.confirm);
  await button(page, exports.print).waitFor();
  await look('export-preview');
  await tap(common.done);
}

export async function tourSettings(tour: Tour) {
  const { page, words, tap, look } = tour;
  const { settings, backup, common } = words;
  await tap(settings.title);
  await look('settings');
  await tapRow(tour, settings.currency);
  await look('currency');
  await tap(common.done);
  await tapRow(tour, backup.title);
  await look('backup');
  await tap(backup.create);
  await secret(page, backup.password).fill('short');
  await submit(page, backup.create);
  await look('backup-password');
}
