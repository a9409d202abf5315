import { billing, isTestStore } from '@/platform/billing/billing';
import { testStore } from '@/platform/billing/testStore';
import { loadSettings } from '@/services/settings';

import { freshWorkspace } from '../../test/workspace';
import { settingsApi } from './api/settings';
import { createAppStore } from './createStore';
import { buyPro, refreshPro, restorePro } from './pro';

async function phone(proActive: boolean) {
  const workspace = await freshWorkspace({ proActive });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { dispatch } = createAppStore(workspace);
  await dispatch(settingsApi.endpoints.settings.initiate());
  return { dispatch, hasPro: async () => (await loadSettings(workspace))?.proActive };
}

/** Puts the stand-in behind `billing`, as a build with that setting does. */
function withTestStore(setting: string) {
  const standIn = testStore(setting)!;
  for (const name of ['getProStatus', 'purchasePro', 'restorePurchases'] as const)
    jest.spyOn(billing, name).mockImplementation(standIn[name] as never);
}

async function afterDelay<Result>(pending: Promise<Result>, ms = 1_000) {
  await jest.advanceTimersByTimeAsync(ms);
  return pending;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a build without the test store', () => {
  it('answers "unavailable" and gives nothing away', async () => {
    const { dispatch, hasPro } = await phone(false);
    expect([await dispatch(buyPro()), await dispatch(restorePro())]).toEqual([
      'unavailable',
      'unavailable',
    ]);
    await dispatch(refreshPro());
    expect([isTestStore, await hasPro()]).toEqual([false, false]);
  });

  it('takes nothing away', async () => {
    const { dispatch, hasPro } = await phone(true);
    await dispatch(refreshPro());
    await dispatch(restorePro());
    expect(await hasPro()).toBe(true);
  });

  it.each(['', '0', 'false', 'off'])('is what the setting "%s" makes', (setting) =>
    expect(testStore(setting)).toBeNull(),
  );
});

it.each(['ok', 'cancelled', 'unavailable'])(
  'keeps the answer "%s" through a restart',
  async (result) => {
    const { dispatch, hasPro } = await phone(false);
    withTestStore(result);
    expect(await afterDelay(dispatch(buyPro()))).toBe(result);
    await afterDelay(dispatch(refreshPro()));
    expect(await hasPro()).toBe(result === 'ok');
  },
);

it('loses Pro when the store says that it is not bought', async () => {
  const { dispatch, hasPro } = await phone(true);
  withTestStore('ok');
  await afterDelay(dispatch(refreshPro()));
  expect(await hasPro()).toBe(false);
});

it('stops waiting after 15 seconds, and still honours a late payment', async () => {
  const { dispatch, hasPro } = await phone(false);
  jest
    .spyOn(billing, 'purchasePro')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 20_000, 'ok')));
  const answered = jest.fn();
  void dispatch(buyPro()).then(answered);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect([answered.mock.calls, await hasPro()]).toEqual([[['unavailable']], false]);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await hasPro()).toBe(true);
});
