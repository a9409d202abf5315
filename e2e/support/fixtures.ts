import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/lib/chromium.mjs';

export const port = Number(process.env.E2E_PORT ?? 4719);
export const origin = `http://127.0.0.1:${port}`;

export const launchOptions = {
  executablePath: findChromium(),
  // No name resolves, so a stray request is reported without ever leaving the machine.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic'],
} satisfies LaunchOptions;

/** A small phone in Germany that is set to English, with a region of euros and kilometres. */
export const phoneOptions = {
  baseURL: origin,
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  locale: 'en-IE',
  timezoneId: 'Europe/Berlin',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

const staysInApp = (url: string) => /^(data|blob):/.test(url) || new URL(url).origin === origin;

/** Adds each page error, console error and request beyond the app's origin to `problems`. */
export function watchForProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (failure) => problems.push(`Page error: ${failure.error().message}`));
  context.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  context.on('request', (request) => {
    if (!staysInApp(request.url())) problems.push(`Outside request: ${request.url()}`);
  });
  context.on('page', (page) =>
    page.on('websocket', (socket) => problems.push(`Outside request: ${socket.url()}`)),
  );
}

interface Fixtures {
  /** Must be empty when the test ends. A test that provokes an error takes it out and asserts it. */
  problems: string[];
  /** Starts a watched browser on a profile folder. Close it and call again to restart. */
  openProfile: (folder: string) => Promise<BrowserContext>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  problems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'errors and outside requests').toEqual([]);
  },

  context: async ({ context, problems }, provide) => {
    watchForProblems(context, problems);
    await provide(context);
  },

  openProfile: async ({ playwright, problems }, provide) => {
    const opened: BrowserContext[] = [];
    await provide(async (folder) => {
      const options = { ...launchOptions, ...phoneOptions };
      const context = await playwright.chromium.launchPersistentContext(folder, options);
      watchForProblems(context, problems);
      opened.push(context);
      return context;
    });
    await Promise.all(opened.map((context) => context.close()));
  },
});

export { expect };
