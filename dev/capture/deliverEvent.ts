import type { FakeDatagramSource } from '../standins/fakeDatagramSource';
import type { FakeLocationProvider } from '../standins/fakeDevice';
import type { CaptureEvent } from './capture';

export interface EventInputs {
  datagrams: FakeDatagramSource;
  location: FakeLocationProvider;
}

export function deliverEvent(
  inputs: EventInputs,
  { datagram, fix }: CaptureEvent,
): void {
  if (datagram) {
    inputs.datagrams.deliverDatagram(datagram);
  }
  if (fix) {
    inputs.location.deliverFix(fix);
  }
}
