"""The WebSocket protocol.

The client sends {"accessToken"}. The server sends {"counters": {topic: count}} after its next
poll, after each change and as a heartbeat. The client refetches the topics whose count changed.
"""

import asyncio
from contextlib import suppress

from anyio import create_task_group, move_on_after
from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from diligo.auth.tokens import decode_token_id
from diligo.context import Context
from diligo.errors import UnauthorizedError
from diligo.notifications.poller import EventPoller, Subscription
from diligo.notifications.schemas import SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
INVALID_TOKEN_CLOSE_CODE = 4401
MAX_MESSAGE_BYTES = 4096


async def serve_socket(websocket: WebSocket, context: Context, poller: EventPoller) -> None:
    await websocket.accept()
    token_id = await _receive_token_id(websocket, context)
    if token_id is None:
        return
    with poller.subscribe(token_id) as subscription:
        async with create_task_group() as tasks:
            tasks.start_soon(_send_counters, websocket, subscription)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            tasks.cancel_scope.cancel()


async def _receive_token_id(websocket: WebSocket, context: Context) -> str | None:
    """Return None if the client disconnects first. The poller checks for revocation."""
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            return None
        authentication = SocketAuthentication.model_validate_json(message.get("text") or "")
        return decode_token_id(context, authentication.access_token)
    except (TimeoutError, ValidationError):
        reason = 'The first message must be {"accessToken"}'
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from None
    except UnauthorizedError as error:
        raise WebSocketException(INVALID_TOKEN_CLOSE_CODE, error.code) from None


async def _send_counters(websocket: WebSocket, subscription: Subscription) -> None:
    await subscription.changed.wait()
    # uvicorn raises RuntimeError for a send after it has closed the connection itself.
    with suppress(WebSocketDisconnect, RuntimeError):
        while subscription.counters is not None:
            subscription.changed.clear()
            await websocket.send_json({"counters": subscription.counters})
            with move_on_after(HEARTBEAT_INTERVAL_SECONDS):
                await subscription.changed.wait()
        await websocket.close(INVALID_TOKEN_CLOSE_CODE, "invalid_token")
