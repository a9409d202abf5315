import { ensurePackages } from './packages.mjs';
import { run } from './shell.mjs';

/** Runs Expo's command line with no telemetry, in the mode that needs no network. */
export function runExpo(args, env = {}) {
  ensurePackages();
  run(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
