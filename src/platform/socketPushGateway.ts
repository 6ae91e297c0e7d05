import type { LiveConnection, PushGateway } from './types';

/** Delivers alerts while the app runs. No push vendor is involved, so there is no token. */
export function createSocketPushGateway(liveConnection: LiveConnection): PushGateway {
  return {
    async register(deviceId) {
      liveConnection.connect(deviceId);
      return null;
    },
    onReceive: liveConnection.onAlert,
  };
}
