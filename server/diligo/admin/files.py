"""The stored images that staff may see. A request names a row, never a storage key."""

from pathlib import PurePosixPath
from typing import Any

from sqlmodel import Session
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

from diligo.admin.middleware import get_context
from diligo.feedback.models import Feedback
from diligo.learning.models import ArticleImage

SCREENSHOT_MEDIA_TYPES = {".png": "image/png", ".jpg": "image/jpeg", ".webp": "image/webp"}


def serve_picture(request: Request) -> Response:
    image = _get_row(request.state.session, ArticleImage, request.path_params["image_id"])
    return _read_file(request, image.file_key, image.media_type)


def serve_screenshot(request: Request) -> Response:
    feedback = _get_row(request.state.session, Feedback, request.path_params["feedback_id"])
    if (key := feedback.screenshot_key) is None:
        raise HTTPException(404)
    return _read_file(request, key, SCREENSHOT_MEDIA_TYPES[PurePosixPath(key).suffix])


def _get_row(session: Session, model: type[Any], row_id: str) -> Any:
    if row_id.isascii() and (row := session.get(model, row_id)):
        return row
    raise HTTPException(404)


def _read_file(request: Request, key: str, media_type: str) -> Response:
    try:
        return Response(get_context(request).adapters.storage.read_file(key), media_type=media_type)
    except FileNotFoundError as error:
        raise HTTPException(404) from error


FILE_ROUTES = (
    Route("/files/pictures/{image_id}", serve_picture, name="picture"),
    Route("/files/screenshots/{feedback_id}", serve_screenshot, name="screenshot"),
)
