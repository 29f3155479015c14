const { getDefaultConfig } = require('expo/metro-config');

const isolationHeaders = require('./scripts/isolation-headers');

const config = getDefaultConfig(__dirname);

// expo-sqlite's browser build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
  for (const [name, value] of Object.entries(isolationHeaders)) response.setHeader(name, value);
  return middleware(request, response, next);
};

module.exports = config;
