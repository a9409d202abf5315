import { freshWorkspace } from '../../test/workspace';
import { errorLogText, logUncaughtErrors } from './errorLog';
import { files } from '@/platform/storage/files';

it('stores an uncaught error before it ends the app', async () => {
  await freshWorkspace();
  const atCrash = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler((_, isFatal) =>
      resolve(Promise.all([isFatal, files.list('errors')])),
    ),
  );
  logUncaughtErrors();
  ErrorUtils.getGlobalHandler()(new TypeError('Müller is not a function'), true);

  expect(await atCrash).toEqual([true, ['errors/1']]);
  expect(await errorLogText()).toContain('uncaught\nTypeError: is not a function');
});
