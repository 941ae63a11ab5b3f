import type { BackgroundExecution } from '../../src/platform/backgroundExecution';

export class FakeBackgroundExecution implements BackgroundExecution {
  isRunning = false;

  async startExecution() {
    this.isRunning = true;
  }

  async stopExecution() {
    this.isRunning = false;
  }
}
