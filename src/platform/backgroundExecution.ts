/** Keeps the process running with the screen locked or another app in front. */
export interface BackgroundExecution {
  /** Must be called while the app is visible. */
  startExecution(): Promise<void>;
  stopExecution(): Promise<void>;
}
