"""What surrounds each console request: its account, body limit, headers and database session."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Any, TypeVar

from anyio import CancelScope
from sqlmodel import Session
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import MutableHeaders
from starlette.middleware.base import BaseHTTPMiddleware, RequestResponseEndpoint
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from diligo.admin.sessions import find_session_account
from diligo.admin.texts import get_text
from diligo.context import Context
from diligo.outages import OUTAGE_ERRORS, describe_outage

BASE_URL = "/admin"
SESSION_COOKIE_NAME = "diligo_staff_session"
MAX_CONNECTION_COUNT = 3
# Well above a picture's limit, so that a camera's photo gets the form's error instead of a 413.
MAX_STAFF_BODY_BYTES = 30 * 1024 * 1024
SECURITY_HEADERS = {
    # starlette-admin's templates have inline scripts and styles.
    "Content-Security-Policy": (
        "default-src 'self' 'unsafe-inline'; img-src 'self' data:; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

Result = TypeVar("Result")

logger = logging.getLogger(__name__)


class ConsoleDatabase:
    """Lends the console at most MAX_CONNECTION_COUNT of the API's connection slots."""

    def __init__(self, context: Context, connection_semaphore: asyncio.Semaphore) -> None:
        self.context = context
        self._api_semaphore = connection_semaphore
        self._console_semaphore = asyncio.Semaphore(MAX_CONNECTION_COUNT)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[Session]:
        async with self._console_semaphore, self._api_semaphore:
            session = self.context.open_session()
            try:
                yield session
            finally:
                with CancelScope(shield=True):
                    await run_in_threadpool(session.close)


class OutageMiddleware(BaseHTTPMiddleware):
    """Answers 503. The API's error handlers do not apply to a mounted application."""

    async def dispatch(self, request: Request, call_next: RequestResponseEndpoint) -> Response:
        try:
            return await call_next(request)
        except OUTAGE_ERRORS as error:
            logger.error(describe_outage(error))
            return PlainTextResponse(get_text("error.unavailable"), 503, SECURITY_HEADERS)


class StaffMiddleware:
    """Sets request.state.account before any body is read. Only staff get the larger limit."""

    def __init__(self, app: ASGIApp, database: ConsoleDatabase) -> None:
        self._app = app
        self._staff_app = RequestBodyLimitMiddleware(app, MAX_STAFF_BODY_BYTES)
        self._database = database

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await send({"type": "websocket.close"})
        request = Request(scope)
        request.state.context = context = self._database.context
        request.state.account = None
        if is_static_request(request):
            return await self._app(scope, receive, send)
        if token := request.cookies.get(SESSION_COOKIE_NAME):
            async with self._database.open_session() as session:
                request.state.account = await run_in_threadpool(
                    find_session_account, session, context, token
                )

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        app = self._staff_app if request.state.account else self._app
        return await app(scope, receive, send_with_headers)


class DatabaseSessionMiddleware(BaseHTTPMiddleware):
    """Sets request.state.session, which starlette-admin's views query. A view commits itself."""

    def __init__(self, app: ASGIApp, database: ConsoleDatabase) -> None:
        super().__init__(app)
        self._database = database

    async def dispatch(self, request: Request, call_next: RequestResponseEndpoint) -> Response:
        if is_static_request(request):
            return await call_next(request)
        # A slow upload must not hold a connection slot.
        await request.body()
        async with self._database.open_session() as request.state.session:
            return await call_next(request)


def is_static_request(request: Request) -> bool:
    return bool(request.scope["path"].startswith(f"{request.scope['root_path']}/static/"))


def get_context(request: Request) -> Context:
    context: Context = request.state.context
    return context


async def run_query(request: Request, function: Callable[..., Result], *arguments: Any) -> Result:
    """Call function(session, *arguments) in a thread."""
    return await run_in_threadpool(function, request.state.session, *arguments)
