/** Keeps the process running with the screen locked or another app in front. */
export interface BackgroundExecution {
  /** True on iOS, where only a location watch prevents suspension. */
  readonly requiresLocation: boolean;
  /**
   * Must be called while the app is visible. `hasLocation` says whether precise
   * location is granted; a later grant needs a stop and a new start.
   */
  startExecution(hasLocation: boolean): Promise<void>;
  /** Never rejects. */
  stopExecution(): Promise<void>;
}
