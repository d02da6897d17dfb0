"""The limit on a request body's size."""

from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import Message, Receive, Scope, Send

from diligo.errors import create_error_response


class JsonBodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Starlette's limit, with its plain-text 413 replaced by {"code", "detail"}."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                # An upload route has a limit of its own.
                max_body_size = scope.get(MAX_BODY_SIZE_SCOPE_KEY, self.max_body_size)
                detail = f"The request body exceeds {max_body_size} bytes"
                await create_error_response(413, "body_too_large", detail)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await super().__call__(scope, receive, send_message)
