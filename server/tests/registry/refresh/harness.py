"""Source files, and a feed on loopback."""

import os
from contextlib import contextmanager
from datetime import timedelta
from email.utils import format_datetime
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from diligo.registry.refresh.configuration import DirectorySource, FeedSource
from tests.constants import START_TIME
from tests.registry.harness import FIRST_CODE

DIMENSION = "dishonest_debtors"
YESTERDAY = START_TIME - timedelta(days=1)
TIMEOUT_SECONDS = 30
INVALID_ROW = "not-a-code,（2025）沪01执999号\n".encode()


def create_content(row_count, credit_code=FIRST_CODE):
    rows = [f"{credit_code},（2025）沪01执{number}号\n" for number in range(row_count)]
    return "".join(["credit_code,case_number\n", *rows]).encode()


def write_file(path, content, modified_at=YESTERDAY):
    path.write_bytes(content)
    os.utime(path, (modified_at.timestamp(), modified_at.timestamp()))
    return path


def create_directory_source(directory, **options):
    defaults = {"name": "Court list", "dimension": DIMENSION, "quiet_period_seconds": 0}
    return DirectorySource(directory=directory, **defaults | options)


def create_feed_source(server, **options):
    defaults = {"name": "Court feed", "dimension": DIMENSION, "url": server.url}
    return FeedSource(**defaults | options)


class FeedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/debtors.csv"
        self.requests = []
        self.error_statuses = []
        self.has_request, self.may_respond = Event(), Event()
        self.may_respond.set()
        self.publish(create_content(2))

    def publish(self, content, modified_at=YESTERDAY, **headers):
        """A header whose value is None is omitted."""
        self.content = content
        self.headers = {
            "Content-Length": len(content),
            "ETag": f'"{hash(content)}"',
            "Last-Modified": format_datetime(modified_at, usegmt=True),
        } | headers

    def handle_error(self, request, client_address):
        """A client that timed out has closed its connection."""


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        server = self.server
        server.requests.append(self.headers)
        server.has_request.set()
        server.may_respond.wait(2 * TIMEOUT_SECONDS)
        if server.error_statuses:
            self.send_error(server.error_statuses.pop(0))
        elif self.headers.get("If-None-Match", "") == server.headers["ETag"]:
            self.send_error(304)
        else:
            self.send_response(200)
            for name, value in server.headers.items():
                if value is not None:
                    self.send_header(name, value)
            self.end_headers()
            self.wfile.write(server.content)

    def log_message(self, *_arguments):
        pass


@contextmanager
def run_feed_server():
    with FeedServer() as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        try:
            yield server
        finally:
            server.may_respond.set()
            server.shutdown()
