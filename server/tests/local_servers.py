"""Servers on loopback for tests of the production adapters and entries."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.is_refusing = False

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.is_refusing:
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    inbox = SmtpInbox()
    controller = Controller(
        inbox, hostname="127.0.0.1", port=inbox.port, server_hostname="localhost", **options
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
