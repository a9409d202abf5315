module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Migrations are bundled as text, since a phone has no folder to read them from.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
