const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build loads SQLite, the OCR models and its workers as files. Files in public/ would also be
// copied into the phone apps.
config.resolver.assetExts.push('wasm', 'onnx', 'worker');

// Metro's cache is shared by all projects on a computer, and Expo caches the PDF web view under its full path.
config.cacheVersion = __dirname;

module.exports = config;
