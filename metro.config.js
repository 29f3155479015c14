const { getDefaultConfig } = require('expo/metro-config');

const isolationHeaders = require('./scripts/isolation-headers');

const config = getDefaultConfig(__dirname);

// The browser build loads SQLite, the OCR models and its workers as files. Files in public/ would also be
// copied into the phone apps.
config.resolver.assetExts.push('wasm', 'onnx', 'worker');

config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
  for (const [name, value] of Object.entries(isolationHeaders)) response.setHeader(name, value);
  return middleware(request, response, next);
};

module.exports = config;
