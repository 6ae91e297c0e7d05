import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface ApiProxy {
  url: string;
  /** While blocked, open connections are dropped and new ones are reset. */
  setBlocked(isBlocked: boolean): void;
  close(): void;
}

/** A TCP proxy to the API. Unlike Chromium's offline mode, it cuts WebSockets and spares the preview's files. */
export async function startApiProxy(apiUrl: string): Promise<ApiProxy> {
  const { hostname, port } = new URL(apiUrl);
  const sockets = new Set<Socket>();
  let isBlocked = false;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    source.pipe(destination);
  }

  const server = createServer({ noDelay: true }, (browserSocket) => {
    if (isBlocked) {
      browserSocket.destroy();
      return;
    }
    const apiSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    forwardData(browserSocket, apiSocket);
    forwardData(apiSocket, browserSocket);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function setBlocked(value: boolean): void {
    isBlocked = value;
    if (isBlocked) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setBlocked,
    close() {
      setBlocked(true);
      server.close();
    },
  };
}
