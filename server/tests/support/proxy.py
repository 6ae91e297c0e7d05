"""A loopback TCP proxy that simulates an outage without touching the real server."""

import socket
from contextlib import suppress
from threading import Event, Thread
from urllib.parse import parse_qs, urlencode, urlsplit


class OutageProxy:
    """Forwards connections from `self.url` to the host of `target_url`."""

    def __init__(self, target_url, default_port):
        target = urlsplit(target_url)
        options = parse_qs(target.query)
        # A PostgreSQL URL names its Unix socket's directory in the `host` option.
        (self.target_host,) = options.pop("host", [target.hostname or "localhost"])
        (self.target_port,) = options.pop("port", [target.port or default_port])
        self.listener = socket.create_server(("127.0.0.1", 0))
        credentials, separator, _ = target.netloc.rpartition("@")
        address = f"127.0.0.1:{self.listener.getsockname()[1]}"
        self.url = target._replace(
            netloc=f"{credentials}{separator}{address}", query=urlencode(options, doseq=True)
        ).geturl()
        self.sockets = set()
        self.is_dropping = False
        self.is_flowing = Event()
        self.is_flowing.set()

    def __enter__(self):
        Thread(target=self.accept_connections, daemon=True).start()
        return self

    def __exit__(self, *exception):
        self.drop()
        self.close_socket(self.listener)

    def drop(self):
        """Close every connection, and each new one, as a stopped server does."""
        self.is_dropping = True
        self.is_flowing.set()
        for connection in list(self.sockets):
            self.close_socket(connection)

    def stall(self):
        """Keep connections open but forward nothing, as a hung server does."""
        self.is_flowing.clear()

    def restore(self):
        self.is_dropping = False
        self.is_flowing.set()

    def accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self.listener.accept()
                if self.is_dropping:
                    client.close()
                    continue
                server = self.connect_to_target()
                self.sockets.update((client, server))
                for source, destination in ((client, server), (server, client)):
                    if source.family != socket.AF_UNIX:
                        source.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
                    Thread(target=self.forward, args=(source, destination), daemon=True).start()

    def connect_to_target(self):
        if not self.target_host.startswith("/"):
            return socket.create_connection((self.target_host, self.target_port))
        connection = socket.socket(socket.AF_UNIX)
        connection.connect(f"{self.target_host}/.s.PGSQL.{self.target_port}")
        return connection

    def forward(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                self.is_flowing.wait()
                destination.sendall(data)
        self.close_socket(source)
        self.close_socket(destination)

    def close_socket(self, connection):
        self.sockets.discard(connection)
        with suppress(OSError):
            connection.shutdown(socket.SHUT_RDWR)
        connection.close()
