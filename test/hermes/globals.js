// What the app's Hermes, React Native and Expo supply, and this older Hermes lacks. Nothing else belongs here,
// since a call that a phone lacks too must fail.
import 'core-js/es/array/at';
import 'core-js/es/promise/all-settled';
import 'core-js/es/promise/finally';
import 'core-js/es/string/at';
import 'core-js/stable/atob';
import 'core-js/stable/structured-clone';
import 'core-js/stable/url';
import 'expo/virtual/streams';

import { AbortController } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

class TextEncoder {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

class Blob {
  constructor() {
    throw new Error('React Native makes no blob from bytes');
  }
}

Object.assign(globalThis, {
  AbortController,
  Blob,
  TextDecoder,
  TextEncoder,
  console: { log: print, warn: print },
  // Timings here are by the clock.
  process: { cpuUsage: (start) => ({ user: 1000 * Date.now() - (start?.user ?? 0), system: 0 }) },
});
