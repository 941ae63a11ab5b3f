/** A value with the monotonic time at which it arrived. */
export interface Reading<Value> {
  value: Value;
  receivedMs: number;
}

/** Returns the value until it is `timeoutMs` old, and null from then on. */
export function getCurrentValue<Value>(
  reading: Reading<Value> | null | undefined,
  nowMs: number,
  timeoutMs: number,
): Value | null {
  return reading && nowMs - reading.receivedMs < timeoutMs
    ? reading.value
    : null;
}
