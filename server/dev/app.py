"""The production application with the fakes handed in and the control routes added."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.console_senders import ConsoleMailSender, ConsolePushSender, ConsoleSmsSender
from dev.control.router import Fakes
from dev.control.router import router as control_router
from dev.fakes import FakeClock
from dev.registry.source import InMemoryRegistrySource
from diligo.adapters.storage import DirectoryStorage
from diligo.app import create_app
from diligo.context import Adapters
from diligo.settings import Settings
from diligo.worker import run_scheduler

# The browser preview is served from localhost or a private network address, on any port.
PREVIEW_ORIGIN_PATTERN = (
    r"http://(localhost|\[::1\]|((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?"
)


def create_dev_app(settings: Settings) -> FastAPI:
    fakes = Fakes(
        clock=FakeClock(),
        mail=ConsoleMailSender(settings.storage_directory / "mail", settings.mail_from),
        sms=ConsoleSmsSender(),
        push=ConsolePushSender(),
    )
    adapters = Adapters(
        clock=fakes.clock,
        mail=fakes.mail,
        storage=DirectoryStorage(settings.storage_directory),
        sms=fakes.sms,
        push=fakes.push,
    )
    app = create_app(settings, adapters)
    app.state.fakes = fakes
    app.state.registry_source = InMemoryRegistrySource()
    app.include_router(control_router)
    app.include_router(APIRouter(lifespan=run_worker_jobs))
    return app


def allow_preview_origins(app: FastAPI) -> ASGIApp:
    """Wrap the whole application, so that a 500 response has the CORS headers too."""
    return CORSMiddleware(
        app, allow_origin_regex=PREVIEW_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )


@asynccontextmanager
async def run_worker_jobs(app: FastAPI) -> AsyncIterator[None]:
    with run_scheduler(app.state.context):
        yield
