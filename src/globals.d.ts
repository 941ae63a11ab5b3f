/** React Native provides this global but does not declare its type. */
declare var performance: Performance;

interface Performance {
  now(): number;
}
