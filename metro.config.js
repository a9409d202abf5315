const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');

// Babel inlines public settings and SQL files, but Metro's cache notices a change in neither.
// Without this, a release could reuse a module that was compiled with the test store on.
const sourceFolder = path.join(__dirname, 'src');
const inlinedSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();
const inlinedSql = readdirSync(sourceFolder, { recursive: true })
  .filter((file) => file.endsWith('.sql'))
  .map((file) => readFileSync(path.join(sourceFolder, file), 'utf8'));
config.cacheVersion = JSON.stringify([inlinedSettings, inlinedSql]);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
