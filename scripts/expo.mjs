// Usage: node scripts/expo.mjs [--test-store] <arguments for Expo>
import { runExpo } from './lib/expo.mjs';

const [first, ...rest] = process.argv.slice(2);

if (first === '--test-store') {
  runExpo(rest, { EXPO_PUBLIC_TEST_STORE: process.env.EXPO_PUBLIC_TEST_STORE ?? 'ok' });
} else {
  runExpo([first, ...rest]);
}
