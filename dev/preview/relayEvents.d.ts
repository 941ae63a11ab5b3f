import type { DeviceFix } from '../../src/platform/location';

// The relay uses the WebSocket that Vite already holds open to each page.
declare module 'vite/types/customEvent.d.ts' {
  interface CustomEventMap {
    /** To the page: the bytes of one UDP datagram. */
    'relay:datagram': { base64: string };
    /** To the page: a device fix from a capture. */
    'relay:fix': DeviceFix;
    /** From the page: onboarding is complete. */
    'relay:ready': undefined;
  }
}
