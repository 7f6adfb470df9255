const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// By default the minifier writes each Cyrillic letter as a six-byte escape.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
