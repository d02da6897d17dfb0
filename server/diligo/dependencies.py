"""FastAPI dependencies that all features share."""

from collections.abc import AsyncIterator
from datetime import date
from typing import Annotated

from anyio import CancelScope
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from diligo.adapters.clock import get_calendar_date
from diligo.context import Context


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


ContextDep = Annotated[Context, Depends(get_context)]


async def open_request_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Wait for a database connection on the event loop instead of in a thread.

    Otherwise a burst deadlocks: requests that hold connections wait for threads, whose
    occupants wait for connections.
    """
    async with connection.app.state.connection_semaphore:
        session = connection.app.state.context.open_session()
        try:
            yield session
        finally:
            with CancelScope(shield=True):
                await run_in_threadpool(session.close)


async def get_today(context: ContextDep) -> date:
    return get_calendar_date(context.adapters.clock.get_time())


SessionDep = Annotated[Session, Depends(open_request_session, scope="function")]
TodayDep = Annotated[date, Depends(get_today)]
