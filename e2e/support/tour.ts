import type { Page } from '@playwright/test';

import * as texts from '../../src/i18n/texts';
import { button, drawSignature, field, tab } from './steps';

type Words = { [Name in keyof typeof texts]: (typeof texts)[Name]['de'] };

/** What the tour types. Users' own text may end in an ellipsis where a row has no room for it. */
export const TYPED = {
  client: 'Sample Property Management Ltd',
  address: '12 Example Street, Potsdam',
  project: 'Kitchen rewiring',
  place: 'Workshop',
  work: 'Replaced the distribution board and fitted six sockets.',
  material: 'Cable NYM-J 3x1.5',
};

export interface Tour {
  page: Page;
  words: Words;
  tap(...names: string[]): Promise<void>;
  fill(values: Record<string, string>): Promise<void>;
  /** Inspects the screen in view. */
  look(name: string): Promise<void>;
}

export function startTour(page: Page, language: 'en' | 'de', look: Tour['look']): Tour {
  return {
    page,
    look,
    words: Object.fromEntries(
      Object.entries(texts).map(([name, both]) => [name, both[language]]),
    ) as Words,
    tap: async (...names) => {
      for (const name of names) {
        const radio = page.getByRole('radio', { name, exact: true });
        await button(page, name).or(tab(page, name)).or(radio).first().tap();
      }
    },
    fill: async (values) => {
      for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
    },
  };
}

export async function tourFirstSteps({ page, words, tap, fill, look }: Tour) {
  const { launch, clients, common } = words;
  await page.goto('/');
  await button(page, launch.getStarted).waitFor();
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
  await tap(common.save);
  await look('client');
  await tap(common.back);
  await look('clients');
  await tap(common.back);
}

export async function tourEditor({ page, words, tap, fill, look }: Tour) {
  const { home, common, editor, trip, work, money, media, field: label } = words;
  const { section } = editor;
  await tap(home.newRecord);
  await look('new-record');
  await tap(common.type.combined, TYPED.project);
  await look('header');
  await tap(editor.finalize);
  await look('problems');
  await tap(common.done, common.today);
  await look('date');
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
  await tap(common.done, trip.returnTrip);
  await look('trip');

  await tap(section.work, work.add);
  await fill({ [label.workText]: TYPED.work, [label.start]: '8', [label.end]: '5' });
  await page.getByRole('switch', { name: work.endsNextDay }).waitFor();
  await look('work-asking');
  await fill({ [label.end]: '1630', [label.breakMin]: '30' });
  await look('work');

  await tap(section.materials);
  await look('materials-empty');
  await tap(money.addMaterial);
  await fill({ [label.name]: TYPED.material, [label.quantity]: '25', [label.unitPrice]: '0.89' });
  await look('material');
  await tap(common.done, section.expenses, money.addExpense);
  await fill({ [label.category]: 'Parking', [label.amount]: '4.50', [label.vatRate]: '19' });
  await look('expense');
  await tap(common.done);
  await look('expenses');
  await tap(section.photos);
  await look('photos');
  await tap(section.signature);
  await look('unsigned');
  await tap(media.getSignature);
  await fill({ [label.signerName]: 'Site manager' });
  await drawSignature(page);
  await look('signing');
  await tap(media.accept);
  await look('signed');

  await tap(editor.finalize);
  await button(page, editor.correct).waitFor();
  await look('report');
  await tap(editor.correct, section.header);
  await fill({ [label.orderRef]: 'PO-1042' });
  await look('question');
  await tap(common.confirm, common.save);
  await fill({ [editor.reason]: 'Added later' });
  await look('correction');
  await tap(editor.saveCorrection);
  await button(page, editor.correct).waitFor();
  await tap(common.back);
}

export async function tourHome({ words, tap, look }: Tour) {
  const { home, common, work } = words;
  await look('home');
  await tap(home.filter, common.period.thisYear);
  await look('filter');
  await tap(common.done, work.startTimer);
  await look('home-filtered');
  await tap(work.stopTimer, home.calendar);
  await look('calendar');
  await tap(home.list);
}
