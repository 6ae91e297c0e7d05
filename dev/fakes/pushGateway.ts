import { createSocketPushGateway } from '@/platform/socketPushGateway';
import type { LiveConnection, PushGateway } from '@/platform/types';

/** Logs each payload and passes it to onReceive. The real socket feeds it, so two browsers alert each other. */
export function createFakePushGateway(liveConnection: LiveConnection): PushGateway {
  const gateway = createSocketPushGateway(liveConnection);
  gateway.onReceive((payload) => console.info('[push]', JSON.stringify(payload)));
  return gateway;
}
