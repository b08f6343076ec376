"""A loopback proxy in front of PostgreSQL or Redis, whose connections a test can cut."""

import socket
from contextlib import suppress
from threading import Thread


class Proxy:
    def __init__(self, upstream_address):
        """`upstream_address` is `(host, port)` or the path of a Unix socket."""
        self.upstream_address = upstream_address
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.port = self.listener.getsockname()[1]
        self.sockets = set()
        self.is_refusing = False
        self.is_hanging = False
        Thread(target=self._accept_connections, daemon=True).start()

    def cut_connections(self):
        for open_socket in list(self.sockets):
            shut_down_socket(open_socket)

    def start_outage(self, *, is_hanging=False):
        """Close every connection from now on or, if `is_hanging`, accept data and never answer."""
        self.is_hanging, self.is_refusing = is_hanging, not is_hanging
        if not is_hanging:
            self.cut_connections()

    def end_outage(self):
        self.is_hanging = self.is_refusing = False
        self.cut_connections()

    def close(self):
        shut_down_socket(self.listener)
        self.listener.close()
        self.cut_connections()

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _address = self.listener.accept()
                Thread(target=self._serve_client, args=(client,), daemon=True).start()

    def _serve_client(self, client):
        is_unix = isinstance(self.upstream_address, str)
        with client, socket.socket(socket.AF_UNIX if is_unix else socket.AF_INET) as upstream:
            if self.is_refusing:
                return
            client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            upstream.connect(self.upstream_address)
            self.sockets |= {client, upstream}
            response_thread = Thread(target=self._forward_data, args=(upstream, client), daemon=True)
            response_thread.start()
            self._forward_data(client, upstream)
            response_thread.join()
            self.sockets -= {client, upstream}

    def _forward_data(self, source, target):
        with suppress(OSError):
            while data := source.recv(65_536):
                if not self.is_hanging:
                    target.sendall(data)
        shut_down_socket(target)


def shut_down_socket(open_socket):
    with suppress(OSError):
        open_socket.shutdown(socket.SHUT_RDWR)
