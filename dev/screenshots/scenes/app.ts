import { useTrafficStore } from '../../../src/store/trafficStore';
import type { Scene } from '../scene';

export const SCENES: Record<string, Scene> = {
  'app-render-error': {
    async runSteps({ waitForText }) {
      await waitForText('Listening');
      // React logs the error that this scene provokes, which would fail the scene.
      const { error: logError } = console;
      console.error = () => {};
      useTrafficStore.setState({ displayedTargets: undefined });
      await waitForText('This screen stopped working');
      console.error = logError;
    },
  },
};
