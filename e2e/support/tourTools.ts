/** The tour's way through the logbook, the exports and the settings. */
import { chooseFile, submit } from './backupSteps';
import { sampleImage } from './sampleImages';
import { button } from './steps';
import { TYPED, type Tour } from './tour';

export async function tourLogbook({ page, words, tap, tapRow, fill, look }: Tour) {
  const { logbook, vehicles, pro, common, home, trip, editor, field: label } = words;
  await tap(logbook.title);
  await look('logbook-empty');
  await tap(vehicles.title);
  await look('vehicles-empty');
  await tap(common.back, vehicles.add);
  await fill({ [vehicles.name]: 'Van', [label.plate]: 'B-AB 123', [label.odoStart]: '45210' });
  const strict = page.getByRole('switch', { name: vehicles.strict });
  await strict.tap();
  await look('paywall');
  await tap(pro.buy);
  await strict.and(page.locator('[aria-checked=true]')).waitFor();
  await look('vehicle-form');
  await tap(common.save);
  await look('month-empty');
  await tap(common.back, home.newRecord, common.type.trip, trip.add);
  await fill({
    [label.from]: TYPED.place,
    [label.to]: TYPED.address,
    [label.odoStart]: '45300',
    [label.odoEnd]: '45323',
    [label.purpose]: TYPED.project,
  });
  await tap(common.done, common.back, logbook.title);
  await look('logbook-gap');
  await tap(logbook.lock.action);
  await look('open-drafts');
  await tapRow(TYPED.place);
  await tap(editor.finalize);
  await button(page, logbook.gap.explain).or(page.getByText(logbook.gap.explain)).first().waitFor();
  await look('gap');
  await tapRow(logbook.gap.add);
  await look('gap-date');
  await button(page, common.done).last().tap();
  await tapRow(logbook.gap.explain);
  await fill({ [editor.reason]: 'Garage' });
  await look('gap-reason');
  await submit(page, common.save);
  await button(page, editor.correct).waitFor();
  await tap(common.delete);
  await look('void');
  await tap(common.cancel, common.back);
  await tap(logbook.reading.action);
  await fill({ [logbook.reading.field]: '45323' });
  await look('note-reading');
  await tap(common.save);
  await look('logbook');
  await tap(logbook.lock.action);
  await look('lock-question');
  await tap(common.confirm);
  await look('logbook-locked');
  // The month's name is the only button that ends in a year.
  await page.getByRole('button', { name: /^\S+ \d{4}$/ }).tap();
  await look('months');
  await tap(common.done, vehicles.title);
  await look('vehicles');
  await tapRow('B-AB 123');
  await look('vehicle-in-use');
  await tap(common.cancel, common.back, common.back);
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
  await tap(common.done, exports.title, exports.kind.report, 'CSV');
  await look('exports-single');
  await tap(exports.run);
  await button(page, exports.download).waitFor();
  await look('export-file');
  await tap(common.done, exports.title, exports.kind.billing, exports.run, words.billed.mark);
  await button(page, common.undo).waitFor();
  await look('export-billed');
  await tap(common.done);
}

export async function tourSettings({ page, words, tap, fill, look }: Tour) {
  const { settings, common } = words;
  await tap(settings.title);
  await look('settings');
  await tap(settings.currency);
  await look('currency');
  await tap(common.done, settings.defaultVat);
  await look('default-vat');
  await tap(common.cancel, settings.homeBase);
  await look('home-base');
  await tap(common.cancel, words.company.name);
  await fill({ [words.company.name]: 'Sample Electrics' });
  await look('company');
  await tap(common.save);
  await chooseFile(page, words.company.logo, await sampleImage(page, 'logo.png', 200, 80));
  await button(page, words.company.removeLogo).scrollIntoViewIfNeeded();
  await look('settings-logo');
  await page.getByText(settings.disclaimer).scrollIntoViewIfNeeded();
  await look('settings-end');
}
