/** The tour's way through a day on the road, and through a repeated day's suggestions. */

import { docked } from './roadSteps';
import { button, drawSignature } from './steps';
import { type Tour, TYPED } from './tour';

export async function tourRoad({ page, words, tap, tapRow, fill, look }: Tour) {
  const { tour, common, editor, media, money, work } = words;
  const step = async (name: string, next: string, screen: string) => {
    await docked(page, name).tap();
    await page.getByRole('button', { name: next }).first().waitFor();
    await look(screen);
  };

  await step(tour.startDrive, tour.dropDrive, 'driving');
  await step(tour.arrive, tour.otherPlace, 'arrive');
  await tapRow(TYPED.client);
  await docked(page, tour.startWork).waitFor();
  await look('arrived');
  await step(tour.startWork, work.pause, 'working');
  await step(money.addMaterial, common.done, 'job-materials');
  await tap(common.done);
  await step(tour.finishJob, tour.fullEditor, 'finish-job');
  await tap(media.getSignature);
  await drawSignature(page);
  await tap(media.accept);
  await button(page, tour.fullEditor).waitFor();
  await look('finish-signed');
  await tap(editor.finalize);
  await docked(page, words.exports.send).waitFor();
  await look('job-done');

  await docked(page, tour.arrive).tap();
  await tap(tour.otherPlace);
  await fill({ [tour.placeName]: 'Depot' });
  await look('other-place');
  await tap(common.save, common.tripClass.business);
  await look('arrival-class');
  await tap(common.close, common.undo);

  await tap(common.repeat);
  await button(page, editor.finalize).waitFor();
  await look('suggested-day');
  await tap(editor.section.trip);
  await page.getByTestId('segment-row').first().getByRole('button').first().tap();
  await look('suggested-leg');
  await tap(common.done, common.back, words.settings.title, words.errors.title);
  await look('error-log');
  await tap(common.done, common.back);
}
