import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createLiveConnection, RECONNECT_DELAY_MS } from './liveConnection';
import { createSocketPushGateway } from './socketPushGateway';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

/** Follows the client's documented states: `active` is false once Socket.IO stops reconnecting by itself. */
function createSocket() {
  const events = new EventEmitter();
  const socket = {
    active: false,
    connected: false,
    auth: {},
    emit: jest.fn(),
    on: events.on.bind(events),
    off: events.off.bind(events),
    connect: jest.fn(() => Object.assign(socket, { active: true })),
    disconnect: jest.fn(() => socket.receive('disconnect', { active: false, connected: false })),
    receive(event, state, payload?) {
      Object.assign(socket, state);
      events.emit(event, payload);
    },
  };
  return socket;
}

function createConnection(apiUrl = 'https://api.example.com') {
  const socket = createSocket();
  jest.mocked(io).mockReturnValue(socket);
  return { socket, connection: createLiveConnection(apiUrl) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('uses only the WebSocket transport, under the API path prefix', () => {
  createConnection('https://example.com/api');

  expect(io).toHaveBeenLastCalledWith(
    'https://example.com',
    expect.objectContaining({ path: '/api/socket.io', transports: ['websocket'] }),
  );
});

it('connects once for repeated calls with one device id', () => {
  const { connection, socket } = createConnection();

  connection.connect('first');
  connection.connect('first');

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('reconnects with the new auth payload when the device id changes', () => {
  const { connection, socket } = createConnection();
  connection.connect('first');

  connection.connect('second');

  expect(socket.connect).toHaveBeenCalledTimes(2);
  expect(socket.auth).toEqual({ deviceId: 'second' });
});

it('sends the viewed warehouse on every connect', () => {
  const { connection, socket } = createConnection();
  connection.viewWarehouse('warehouse');
  connection.connect('device');

  socket.receive('connect', { connected: true });
  socket.receive('disconnect', { connected: false });
  socket.receive('connect', { connected: true });

  const expectedCall = ['view_warehouse', { warehouseId: 'warehouse' }];
  expect(socket.emit.mock.calls).toEqual([expectedCall, expectedCall]);
});

it('retries a connection that the server refused', () => {
  const { connection, socket } = createConnection();
  connection.connect('device');

  socket.receive('connect_error', { active: false });
  jest.advanceTimersByTime(RECONNECT_DELAY_MS);

  expect(socket.connect).toHaveBeenCalledTimes(2);
});

it('does not retry after disconnect', () => {
  const { connection, socket } = createConnection();
  connection.connect('device');
  socket.receive('connect_error', { active: false });

  connection.disconnect();
  jest.advanceTimersByTime(RECONNECT_DELAY_MS);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('stops calling a feed listener that has unsubscribed', () => {
  const { connection, socket } = createConnection();
  const listener = jest.fn();
  const unsubscribe = connection.onFeedChange(listener);

  socket.receive('feed_changed', {}, { dealId: 'first' });
  unsubscribe();
  socket.receive('feed_changed', {}, { dealId: 'second' });

  expect(listener.mock.calls).toEqual([[{ dealId: 'first' }]]);
});

describe('the socket push gateway', () => {
  it('connects the socket on register', async () => {
    const { connection, socket } = createConnection();

    await createSocketPushGateway(connection).register('device');

    expect(socket).toMatchObject({ active: true, auth: { deviceId: 'device' } });
  });

  it('passes an alert event to onReceive', () => {
    const { connection, socket } = createConnection();
    const listener = jest.fn();
    createSocketPushGateway(connection).onReceive(listener);

    socket.receive('alert', {}, { id: 'alert' });

    expect(listener).toHaveBeenCalledWith({ id: 'alert' });
  });
});
