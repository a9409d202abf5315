/** The tour's way through the core job: a client, a combined record and Home. */
import { chooseFile } from './backupSteps';
import { sampleImage } from './sampleImages';
import { button, drawSignature, field } from './steps';
import { type Tour, TYPED } from './tour';

export async function tourFirstSteps({ page, words, tap, fill, look }: Tour) {
  const { launch, clients, common } = words;
  await page.goto('/');
  await button(page, launch.getStarted).waitFor();
  await page.locator('img').waitFor({ state: 'attached' });
  await look('welcome');
  await tap(launch.getStarted);
  await button(page, clients.add).waitFor();
  await look('home-empty');
  await tap(clients.short);
  await look('clients-empty');
  await tap(clients.add);
  await fill({ [clients.name]: TYPED.client, [clients.address]: TYPED.address });
  await look('client-form');
  await tap(common.save, clients.addProject);
  await fill({ [clients.projectName]: TYPED.project });
  await look('project-form');
  await tap(common.save);
  await look('client');
  await tap(common.delete);
  await look('delete-question');
  await tap(common.cancel, TYPED.project);
  await look('project');
  await tap(common.back, common.back);
  await look('clients');
  await tap(common.back);
}

export async function tourDraft({ page, words, tap, fill, look }: Tour) {
  const { home, common, editor, trip, work, money, field: label } = words;
  const { section } = editor;
  await tap(home.newRecord);
  await look('new-record');
  await tap(common.type.combined, TYPED.project);
  await look('header');
  await tap(editor.finalize);
  await look('problems');
  await tap(common.done, common.today);
  await look('date');
  await tap(common.done, label.clientId);
  await look('client-picker');
  await tap(common.done, section.trip);
  await look('trip-empty');
  await tap(trip.add);
  await fill({
    [label.from]: TYPED.place,
    [label.to]: TYPED.address,
    [label.distance]: '23,4',
    [label.purpose]: TYPED.project,
  });
  await look('segment');
  await tap(label.vehicleId);
  await look('vehicle-picker');
  await tap(common.done, common.done, trip.returnTrip);
  await look('trip');

  await tap(section.work, work.add);
  await fill({ [label.length]: '2,5' });
  await look('hours-alone');
  await fill({ [label.workText]: TYPED.work, [label.start]: '8', [label.end]: '05' });
  await page.getByRole('switch', { name: work.endsNextDay }).waitFor();
  await look('work-asking');
  await fill({ [label.end]: '1630', [label.breakMin]: '30' });
  await look('work');
  await tap(label.kind);
  await look('kind-picker');
  await tap(work.addKind);
  await look('kind-form');
  await tap(common.cancel, work.pick);
  await look('clock');

  await tap(common.done, section.materials);
  await look('materials-empty');
  await tap(money.addMaterial);
  await fill({ [label.name]: TYPED.material, [label.quantity]: '25', [label.unitPrice]: '0.89' });
  await look('material');
  await tap(common.done);
  await look('materials');
  await tap(section.expenses);
  await look('expenses-empty');
  await tap(money.addExpense);
  await fill({ [label.category]: 'Parking', [label.amount]: '4.50', [label.vatRate]: '19' });
  await look('expense');
  await tap(common.done);
  await look('expenses');
}

export async function tourProof({ page, words, tap, tapRow, fill, look }: Tour) {
  const { common, editor, media, field: label } = words;
  const photo = await sampleImage(page, 'board.jpg', 400, 300);
  const photoName = (number: number) => media.photo.replace('{{number}}', String(number));
  await tap(editor.section.photos);
  await look('photos-empty');
  await tap(media.addPhoto);
  await look('photo-source');
  const noPhoto = { ...photo, name: 'notes.jpg', buffer: Buffer.from('no image') };
  await chooseFile(page, media.gallery, [photo, photo, noPhoto]);
  await button(page, photoName(2)).waitFor();
  await tapRow(photoName(1));
  await fill({ [label.caption]: TYPED.caption });
  await look('photo-viewer');
  await tap(common.done);
  await look('photos');

  await tap(editor.section.signature);
  await look('unsigned');
  await tap(media.getSignature);
  await fill({ [label.signerName]: 'Site manager' });
  await drawSignature(page);
  await look('signing');
  await tap(media.accept);
  await look('signed');
}

export async function tourFinalRecord({ page, words, tap, fill, look }: Tour) {
  const { common, editor, exports, field: label } = words;
  await tap(editor.finalize);
  await button(page, editor.correct).waitFor();
  await look('report');
  await tap(editor.correct, editor.section.header);
  await field(page, label.orderRef).tap();
  await look('question');
  await tap(common.confirm);
  await fill({ [label.orderRef]: 'PO-1042' });
  await look('correcting');
  await tap(common.save);
  await fill({ [editor.reason]: 'Added later' });
  await look('correction');
  await tap(editor.saveCorrection);
  await page.getByText(`${editor.reason}: Added later`).scrollIntoViewIfNeeded();
  await look('history');
  await tap(words.media.signAgain);
  await drawSignature(page);
  await tap(words.media.accept);
  await page.getByText(exports.thanks).waitFor();
  await look('hand-back');
  await tap(common.back, exports.thisReport);
  await look('report-export');
  await tap(common.back, common.back);
}

export async function tourHome({ page, words, tap, fill, look }: Tour) {
  const { home, common, work } = words;
  await look('home');
  await fill({ [common.search]: 'nowhere' });
  await button(page, home.resetFilters).scrollIntoViewIfNeeded();
  await look('no-match');
  await tap(home.resetFilters, home.filter, common.period.thisYear);
  await look('filter');
  await tap(common.done, work.startTimer);
  await look('home-filtered');
  await tap(work.stopTimer, home.calendar);
  await look('calendar');
  await tap(home.list);
}
