import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// @streamparser/json uses the global TextDecoder, which Hermes does not have.
Object.assign(globalThis, { TextDecoder });
