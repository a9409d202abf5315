module.exports = function configureBabel(api) {
  // A module runs when it is first used, so a launch runs only what Home needs. On phones that
  // holds for the app's own modules alone, since native packages rely on the order of their imports.
  const lazyModules = {
    disableImportExportTransform: false,
    web: { lazyImports: () => true },
    native: { lazyImports: (name) => name.startsWith('@/') },
  };
  return {
    presets: [
      [
        'babel-preset-expo',
        { jsxImportSource: 'nativewind', ...(!api.env('test') && lazyModules) },
      ],
      'nativewind/babel',
    ],
    // Leaves out the controls that the app does not use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
