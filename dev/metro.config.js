const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// dev/ is an Expo project of its own, so the production entry never reaches it. The app's source is one level up.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
