// What the app's Hermes, React Native and Expo supply, and this older Hermes lacks. Nothing else belongs here,
// since a call that a phone lacks too must fail.
import 'core-js/es/array/at';
import 'core-js/es/string/at';
import 'core-js/stable/atob';
import 'core-js/stable/url';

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
  Blob,
  TextDecoder,
  TextEncoder,
  console: { log: print, warn: print },
  // Timings here are by the clock.
  process: { cpuUsage: (start) => ({ user: 1000 * Date.now() - (start?.user ?? 0), system: 0 }) },
});
