const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');

config.transformer.babelTransformerPath = require.resolve('./scripts/lib/metroTransformer');

// Babel inlines public settings, but Metro's cache does not notice a change in them.
// Without this, a release could reuse a module that was compiled with the test store on.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
