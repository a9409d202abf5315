// Usage: node scripts/install.mjs [sqlcipher] [chromium]
import { ensureChromium } from './lib/chromium.mjs';
import { ensurePackages, ensureSqlCipher } from './lib/packages.mjs';

ensurePackages();
if (process.argv.includes('sqlcipher')) ensureSqlCipher();
if (process.argv.includes('chromium')) await ensureChromium();
