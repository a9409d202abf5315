import type { Page } from '@playwright/test';

import { button, field, tab } from './steps';
import { wordsIn, type Words } from './words';

/** What the tour types. Users' own text may end in an ellipsis where a row has no room for it. */
export const TYPED = {
  client: 'Sample Property Management Ltd',
  address: '12 Example Street, Potsdam',
  project: 'Kitchen rewiring',
  place: 'Workshop',
  work: 'Replaced the distribution board and fitted six sockets.',
  material: 'Cable NYM-J 3x1.5',
  caption: 'The old board',
};

export interface Tour {
  page: Page;
  words: Words;
  tap(...names: string[]): Promise<void>;
  /** For a row, whose name goes on with its hint. */
  tapRow(title: string): Promise<void>;
  fill(values: Record<string, string>): Promise<void>;
  /** Inspects the screen in view. */
  look(name: string): Promise<void>;
}

export function startTour(page: Page, language: 'en' | 'de', look: Tour['look']): Tour {
  return {
    page,
    look,
    words: wordsIn(language),
    tap: async (...names) => {
      for (const name of names) {
        const radio = page.getByRole('radio', { name, exact: true });
        await button(page, name).or(tab(page, name)).or(radio).first().tap();
      }
    },
    tapRow: (title) => page.getByRole('button', { name: title }).first().tap(),
    fill: async (values) => {
      for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
    },
  };
}
