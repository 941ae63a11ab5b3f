import type { ConnectionState } from '../../../store/receiverStore';

const HEARTBEAT_TIMEOUT_MS = 5000;

export interface LinkState {
  isNetworkConnected: boolean;
  /** -Infinity until the first valid frame. */
  lastFrameMs: number;
  /** The last heartbeat, or the first valid frame while there has been none. */
  lastHeartbeatMs: number | null;
}

export function computeConnectionState(
  link: LinkState,
  nowMs: number,
): ConnectionState {
  // The system can report no network on a Wi-Fi without a gateway.
  const hasRecentFrame = nowMs - link.lastFrameMs < HEARTBEAT_TIMEOUT_MS;
  if (!link.isNetworkConnected && !hasRecentFrame) {
    return 'disconnected';
  }
  if (link.lastHeartbeatMs === null) {
    return 'listening';
  }
  return nowMs - link.lastHeartbeatMs < HEARTBEAT_TIMEOUT_MS
    ? 'connected'
    : 'stale';
}
