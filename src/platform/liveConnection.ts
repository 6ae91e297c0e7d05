import { io } from 'socket.io-client';

import { createListeners } from './listeners';
import type { LiveConnection } from './types';

export const RECONNECT_DELAY_MS = 10_000;

export function createLiveConnection(apiUrl: string): LiveConnection {
  const { origin, pathname } = new URL(apiUrl);
  // Socket.IO reads a URL's path as a namespace, so an API path prefix belongs in the `path` option.
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  const connectListeners = createListeners();
  let currentDeviceId: string | null = null;
  let viewedWarehouseId: string | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function emitViewedWarehouse(): void {
    if (socket.connected && viewedWarehouseId) {
      socket.emit('view_warehouse', { warehouseId: viewedWarehouseId });
    }
  }

  // Socket.IO retries a transport failure itself, but not a connection that the server refused or closed.
  function scheduleReconnect(): void {
    if (socket.active || !currentDeviceId) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  function disconnect(): void {
    currentDeviceId = null;
    clearTimeout(reconnectTimer);
    socket.disconnect();
  }

  socket.on('connect', () => {
    emitViewedWarehouse();
    connectListeners.emit();
  });
  socket.on('connect_error', scheduleReconnect);
  socket.on('disconnect', scheduleReconnect);

  return {
    connect(deviceId) {
      if (deviceId === currentDeviceId) return;
      disconnect();
      currentDeviceId = deviceId;
      socket.auth = { deviceId };
      socket.connect();
    },
    disconnect,
    viewWarehouse(warehouseId) {
      viewedWarehouseId = warehouseId;
      emitViewedWarehouse();
    },
    onConnect: connectListeners.add,
    onAlert(listener) {
      socket.on('alert', listener);
      return () => void socket.off('alert', listener);
    },
    onFeedChange(listener) {
      socket.on('feed_changed', listener);
      return () => void socket.off('feed_changed', listener);
    },
  };
}
