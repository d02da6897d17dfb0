"""Push token registration and the event WebSocket."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI, WebSocket

from diligo.auth.dependencies import CurrentTokenId, get_current_user
from diligo.dependencies import ContextDep, SessionDep
from diligo.notifications.devices import register_device
from diligo.notifications.poller import EventPoller
from diligo.notifications.schemas import PushTokenRequest
from diligo.notifications.sockets import serve_socket


@asynccontextmanager
async def run_event_poller(app: FastAPI) -> AsyncIterator[dict[str, EventPoller]]:
    poller = EventPoller(app.state.context)
    task = asyncio.create_task(poller.poll_forever())
    try:
        yield {"event_poller": poller}
    finally:
        task.cancel()


router = APIRouter(tags=["notifications"], lifespan=run_event_poller)


@router.put("/me/push-token", status_code=204, dependencies=[Depends(get_current_user)])
def register_push_token(
    body: PushTokenRequest, token_id: CurrentTokenId, session: SessionDep
) -> None:
    register_device(session, token_id, body.provider, body.token)
    session.commit()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    await serve_socket(websocket, context, websocket.state.event_poller)
