"""The validation and cleanup of screenshots."""

from io import BytesIO

from PIL import Image
from sqlmodel import select

from diligo.context import Context
from diligo.errors import InvalidInputError
from diligo.feedback.models import FILE_KEY_PREFIX, Feedback
from diligo.file_cleanup import delete_unreferenced_files

MAX_SCREENSHOT_BYTES = 10 * 1024 * 1024
EXTENSIONS = {"PNG": "png", "JPEG": "jpg", "WEBP": "webp"}


def validate_screenshot(content: bytes) -> str:
    """Return the extension for content's signature. Only the header is read; nothing is decoded."""
    if len(content) > MAX_SCREENSHOT_BYTES:
        detail = f"screenshot has {len(content)} bytes; the limit is {MAX_SCREENSHOT_BYTES}"
        raise InvalidInputError("screenshot_too_large", detail)
    try:
        with Image.open(BytesIO(content), formats=list(EXTENSIONS)) as image:
            # Pillow names a camera's multi-picture JPEG "MPO".
            return EXTENSIONS.get(image.format or "", EXTENSIONS["JPEG"])
    except Image.DecompressionBombError as error:
        raise InvalidInputError("screenshot_too_large", "screenshot has too many pixels") from error
    except (OSError, ValueError) as error:
        detail = "screenshot is not a PNG, JPEG or WebP image"
        raise InvalidInputError("invalid_screenshot", detail) from error


def delete_unreferenced_screenshots(context: Context) -> None:
    delete_unreferenced_files(
        context,
        FILE_KEY_PREFIX,
        lambda session: filter(None, session.exec(select(Feedback.screenshot_key))),
    )
