"""Routes that accept files: their own body limit, and authentication before the body is read."""

import unicodedata
from contextlib import asynccontextmanager
from pathlib import PureWindowsPath
from urllib.parse import unquote

from fastapi import Request, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from diligo.auth.dependencies import bearer_scheme, get_current_token_id
from diligo.auth.tokens import get_token_user
from diligo.dependencies import get_context, open_request_session

# For the multipart boundaries, the part headers and the text fields.
FORM_OVERHEAD_BYTES = 64 * 1024
MAX_FILE_NAME_LENGTH = 255


def create_upload_route_class(max_file_bytes: int) -> type[APIRoute]:
    """Return a route_class for an APIRouter whose requests carry max_file_bytes of files."""

    class UploadRoute(APIRoute):
        async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
            # A nested limit replaces the application's limit for this request.
            max_body_size = max_file_bytes + FORM_OVERHEAD_BYTES
            await RequestBodyLimitMiddleware(self._handle, max_body_size)(scope, receive, send)

        async def _handle(self, scope: Scope, receive: Receive, send: Send) -> None:
            # FastAPI writes a form's files to disk before it resolves any dependency.
            await _authenticate_request(Request(scope))
            await super().handle(scope, receive, send)

    return UploadRoute


def decode_file_name(upload: UploadFile) -> str:
    """Return upload's name for display. Phones percent-encode it, and some clients send a path."""
    name = PureWindowsPath(unquote(upload.filename or "")).name
    characters = filter(str.isprintable, unicodedata.normalize("NFC", name))
    return "".join(characters)[-MAX_FILE_NAME_LENGTH:]


async def _authenticate_request(request: Request) -> None:
    context = await get_context(request)
    token_id = await get_current_token_id(context, await bearer_scheme(request))
    async with asynccontextmanager(open_request_session)(request) as session:
        await run_in_threadpool(get_token_user, session, context, token_id)
