import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createRecordingMapRenderer } from '../../dev/standins/map/recordingMapRenderer';
import { App } from '../../src/app/App';
import { flushPromises, startTestServices } from './startTestServices';

// Jest's timers drive only the interface; services run on the simulated clock.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);

const LAYOUT = { x: 0, y: 0, width: 390, height: 390 };

/** Jest lays nothing out, so this gives a size to each view that asks for one. */
export function fireLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onLayout,
  );
  act(() => {
    for (const view of views) {
      view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} });
    }
  });
}

/** Presses the control with this accessibility label, and lets the result render. */
export async function pressControl(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await act(flushPromises);
  fireLayoutEvents();
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await act(flushPromises);
}

/** Renders the whole app on stand-ins. It takes the options of `startTestServices`. */
export async function renderApp(options?) {
  const started = await startTestServices(options);
  const map = createRecordingMapRenderer(started.platform.offlineMaps);
  const platform = { ...started.platform, map };
  render(<App platform={platform} services={started.services} />, {
    wrapper: options?.wrapper,
  });
  await act(flushPromises);
  fireLayoutEvents();

  return {
    platform,
    services: started.services,
    advanceClock: durationMs => act(() => started.advanceClock(durationMs)),
    sendFrames: (...frames) => act(() => started.sendFrames(...frames)),
  };
}
