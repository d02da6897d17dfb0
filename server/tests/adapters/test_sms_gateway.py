import json
import socket
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from diligo.adapters.sms import SmsError
from diligo.production import create_production_adapters
from diligo.settings import Settings

PHONE = "+8613800138000"


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.path, self.headers["Authorization"], body))
        self.send_response(self.server.response_status)
        self.end_headers()


@pytest.fixture
def gateway():
    with HTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        server.requests = []
        server.response_status = 202
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


def create_sender(settings, port, **overrides):
    values = {**dict(settings), "sms_gateway_url": f"http://127.0.0.1:{port}/send", **overrides}
    return create_production_adapters(Settings(**values)).sms


def test_message_is_posted_with_the_token(settings, gateway):
    create_sender(settings, gateway.server_port, sms_gateway_token="secret").send(PHONE, "验证码")

    assert gateway.requests == [("/send", "Bearer secret", {"phone": PHONE, "text": "验证码"})]


@pytest.mark.parametrize("status", [302, 401, 500])
def test_other_status_than_2xx_is_a_failure(settings, gateway, status):
    gateway.response_status = status

    with pytest.raises(SmsError, match=f"status {status}$"):
        create_sender(settings, gateway.server_port).send(PHONE, "text")


def test_silent_gateway_times_out(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        sender = create_sender(settings, listener.getsockname()[1], sms_timeout_seconds=0.1)
        with pytest.raises(SmsError, match="Timeout"):
            sender.send(PHONE, "text")


def test_no_sender_exists_without_a_gateway_url(settings):
    assert create_production_adapters(settings).sms is None
