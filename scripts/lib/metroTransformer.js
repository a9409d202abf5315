const { getDefaultConfig } = require('expo/metro-config');

const { asModule } = require('./sqlAsText');

const expo = require(getDefaultConfig(process.cwd()).transformer.babelTransformerPath);

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(file.filename.endsWith('.sql') ? { ...file, src: asModule(file.src) } : file),
};
