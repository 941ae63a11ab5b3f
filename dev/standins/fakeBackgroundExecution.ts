import type { BackgroundExecution } from '../../src/platform/backgroundExecution';

/** Behaves like Android. Set `requiresLocation` for iOS. */
export class FakeBackgroundExecution implements BackgroundExecution {
  requiresLocation = false;
  isRunning = false;
  hasLocation = false;
  startCount = 0;
  /** While set, each start rejects with this error. */
  startError: Error | null = null;

  async startExecution(hasLocation: boolean) {
    this.startCount++;
    if (this.startError) {
      throw this.startError;
    }
    this.isRunning = true;
    this.hasLocation = hasLocation;
  }

  async stopExecution() {
    this.isRunning = false;
  }
}
