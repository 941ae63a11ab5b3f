/** From this age of the last own-ship report, the device's GPS takes over. */
export const RECEIVER_FIX_TIMEOUT_MS = 3000;

/** Longer than the receiver's timeout because a phone skips fixes, and no third source exists. */
export const DEVICE_FIX_TIMEOUT_MS = 5000;
