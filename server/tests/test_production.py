"""The `diligo serve` and `diligo worker` processes."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx
import pytest

from dev.console_senders import find_code
from tests.local_servers import find_free_port, run_smtp_server

TIMEOUT_SECONDS = 180
EMAIL = "officer@example.com"
# By default, uvicorn kills each of two API processes that has not started within 10 s.
SLOW_START_MODULE = """
import sys, time
if "--multiprocessing-fork" in sys.orig_argv:
    time.sleep(12)
"""


@contextmanager
def run_process(arguments, environment):
    with subprocess.Popen(
        [Path(sys.executable).with_name("diligo"), *arguments],
        env={**os.environ, **environment},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_server(environment, *options):
    port = find_free_port()
    with (
        run_process(["serve", "--port", str(port), *options], environment) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS) as client,
    ):
        wait_until_ready(client, process)
        yield client, process


def wait_until_ready(client, process):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.ConnectError):
            client.get("/health/ready").raise_for_status()
            return
        time.sleep(0.1)
    pytest.fail(f"The server did not start; its exit code is {process.returncode}")


@pytest.fixture
def inbox(engine, environment):
    with run_smtp_server() as inbox:
        environment["SMTP_PORT"] = str(inbox.port)
        yield inbox


def test_code_received_over_smtp_signs_in(environment, inbox):
    with run_server(environment) as (client, _process):
        client.post("/auth/code", json={"identifier": EMAIL})
        code = find_code(inbox.messages[0].get_content())
        response = client.post("/auth/verify", json={"identifier": EMAIL, "code": code})

    assert response.json()["user"]["email"] == EMAIL


def test_log_holds_no_query_or_address(environment, inbox):
    inbox.is_refusing = True
    with run_server(environment) as (client, process):
        client.get("/companies", params={"query": "confidential"})
        client.post("/auth/code", json={"identifier": EMAIL})
        process.terminate()
        log = process.stdout.read()

    assert "reply code 550" in log
    assert "confidential" not in log
    assert EMAIL not in log


@pytest.mark.parametrize(("proxies", "expected_status"), [("127.0.0.1", 200), ("192.0.2.1", 429)])
def test_only_a_trusted_proxy_names_the_client(environment, inbox, proxies, expected_status):
    environment.update(FORWARDED_ALLOW_IPS=proxies, DAILY_CODES_PER_CLIENT="1")
    with run_server(environment) as (client, _process):
        client.post("/auth/code", json={"identifier": "other@example.com"})
        response = client.post(
            "/auth/code", json={"identifier": EMAIL}, headers={"X-Forwarded-For": "192.0.2.7"}
        )

    assert response.status_code == expected_status


def test_api_processes_survive_a_slow_start(environment, engine, tmp_path):
    (tmp_path / "sitecustomize.py").write_text(SLOW_START_MODULE)
    environment["PYTHONPATH"] = str(tmp_path)

    with run_server(environment, "--workers", "2") as (client, _process):
        assert client.get("/health/ready").status_code == 200


def test_api_processes_exit_with_a_killed_parent(environment, engine):
    with run_server(environment, "--workers", "2") as (_client, process):
        process.kill()
        # The children inherit stdout, so communicate() returns only when all have exited.
        process.communicate(timeout=TIMEOUT_SECONDS)

    assert process.returncode == -signal.SIGKILL


def test_worker_exits_cleanly_on_sigterm(environment, engine):
    with run_process(["worker"], environment) as process:
        assert "The worker is running" in process.stdout.readline()
        process.terminate()
        assert process.wait(TIMEOUT_SECONDS) == 0
