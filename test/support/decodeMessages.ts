import {
  createFrameCounts,
  decodeDatagram,
} from '../../src/features/receiver/utils/decodeDatagram';

/** Decodes one datagram or several, and returns the messages as `{ kind, value }` with the frame counts. */
export function decodeMessages(datagrams: Uint8Array | Uint8Array[]) {
  const messages = [];
  const counts = createFrameCounts();
  const collectAs = kind => value => messages.push({ kind, value });
  const handler = {
    onHeartbeat: collectAs('heartbeat'),
    onUplink: payload => collectAs('uplink')(payload.slice()),
    onOwnShipReport: collectAs('ownShipReport'),
    onGeometricAltitude: collectAs('geometricAltitude'),
    onTrafficReport: collectAs('trafficReport'),
    onAttitude: collectAs('attitude'),
    onDeviceId: collectAs('deviceId'),
    onStratuxStatus: collectAs('stratuxStatus'),
  };
  [datagrams]
    .flat()
    .forEach(datagram => decodeDatagram(datagram, handler, counts));
  return { messages, counts };
}

export function parseHex(hex: string): Uint8Array {
  return Uint8Array.from(Buffer.from(hex.replace(/\s/g, ''), 'hex'));
}
