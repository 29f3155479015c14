const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build loads SQLite, the OCR models and its workers as files. Files in public/ would also be
// copied into the phone apps.
config.resolver.assetExts.push('wasm', 'onnx', 'worker');

module.exports = config;
