"""The production entry: settings from the environment, and the real adapters."""

import gc
import logging
import signal
import ssl
import tempfile
import time

import uvicorn
from fastapi import FastAPI

from diligo.adapters.child_processes import exit_with_parent
from diligo.adapters.clock import Clock, SystemClock
from diligo.adapters.gorush import GorushPushSender
from diligo.adapters.sms_gateway import HttpSmsSender
from diligo.adapters.smtp import SmtpMailSender
from diligo.adapters.storage import DirectoryStorage
from diligo.app import create_app
from diligo.command_errors import CommandError
from diligo.context import Adapters, Context
from diligo.database import create_database_engine
from diligo.lifecycle import run_process_resources
from diligo.logs import configure_logging
from diligo.notifications.devices import DatabaseDeviceStore
from diligo.notifications.sockets import MAX_MESSAGE_BYTES
from diligo.settings import Settings
from diligo.worker import run_scheduler

logger = logging.getLogger(__name__)

# Python's default of 700 collects dozens of times while a request loads thousands of links.
GC_ALLOCATION_THRESHOLD = 50_000
SIGNAL_POLL_SECONDS = 0.2
# uvicorn kills an API process that answers no ping in this time, even one that is still starting.
HEALTH_CHECK_TIMEOUT_SECONDS = 60


def create_production_adapters(settings: Settings) -> Adapters:
    sms = None
    if settings.sms_gateway_url:
        secret = settings.sms_gateway_token
        token = secret.get_secret_value() if secret else None
        sms = HttpSmsSender(str(settings.sms_gateway_url), token, settings.sms_timeout_seconds)
    clock = SystemClock()
    return Adapters(
        clock=clock,
        mail=SmtpMailSender(settings),
        storage=DirectoryStorage(settings.storage_directory),
        sms=sms,
        push=create_push_sender(settings, clock),
    )


def create_push_sender(settings: Settings, clock: Clock) -> GorushPushSender | None:
    if settings.gorush_url is None:
        return None
    device_store = DatabaseDeviceStore(create_database_engine(settings), clock)
    return GorushPushSender(
        str(settings.gorush_url), settings.apns_topic, settings.gorush_timeout_seconds, device_store
    )


def load_settings() -> Settings:
    """Read the settings, and check the paths that they name."""
    settings = Settings()
    try:
        settings.storage_directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=settings.storage_directory).close()
    except OSError as error:
        raise CommandError(f"STORAGE_DIRECTORY is not a writable directory: {error}") from error
    try:
        ssl.create_default_context(cafile=settings.smtp_ca_file)
    except OSError as error:
        raise CommandError(f"SMTP_CA_FILE is not a PEM certificate file: {error}") from error
    return settings


def create_production_context() -> Context:
    settings = load_settings()
    return Context(settings, create_production_adapters(settings), create_database_engine(settings))


def create_production_app() -> FastAPI:
    """The factory that each API process calls."""
    # An orphan of a killed `diligo serve --workers` would keep the port from its replacement.
    exit_with_parent()
    configure_logging()
    settings = Settings()
    app = create_app(settings, create_production_adapters(settings))
    # A full garbage collection would otherwise scan every imported module during a request.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def run_server(host: str, port: int, worker_count: int) -> None:
    settings = load_settings()
    configure_logging()
    logger.info("Starting %d API processes on %s port %d", worker_count, host, port)
    uvicorn.run(
        "diligo.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        # A path names the company that a user looks at.
        access_log=False,
        log_config=None,
        server_header=False,
        ws_max_size=MAX_MESSAGE_BYTES,
    )


def run_worker() -> None:
    """Run the scheduled jobs until SIGINT or SIGTERM, then let the running ones finish."""
    context = create_production_context()
    configure_logging()
    # Event.set() in a handler deadlocks if the signal interrupts Event.wait() holding its lock.
    received_signals: list[int] = []
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda number, _frame: received_signals.append(number))
    with run_process_resources(context), run_scheduler(context):
        logger.info("The worker is running")
        while not received_signals:
            time.sleep(SIGNAL_POLL_SECONDS)
