"""The validation, storage and cleanup of article images."""

import re
from io import BytesIO

from PIL import ExifTags, Image
from sqlmodel import Session, col, delete, select

from diligo.adapters.storage import FileStorage
from diligo.context import Context
from diligo.errors import InvalidInputError
from diligo.file_cleanup import delete_unreferenced_files
from diligo.learning.models import (
    IMAGE_KEY_PREFIX,
    MAX_ALT_TEXT_LENGTH,
    MAX_SLUG_LENGTH,
    ArticleImage,
)
from diligo.schemas import Language

MAX_IMAGE_BYTES = 5 * 1024 * 1024
MAX_IMAGE_PIXELS = 16_000_000
MEDIA_TYPES = {"PNG": "image/png", "JPEG": "image/jpeg", "WEBP": "image/webp"}
NAME_PATTERN = re.compile(rf"[\w.-]{{1,{MAX_SLUG_LENGTH}}}")
# The EXIF orientations that swap width and height.
TRANSPOSED_ORIENTATIONS = {5, 6, 7, 8}


def store_article_image(
    session: Session,
    storage: FileStorage,
    content: bytes,
    *,
    article_id: str,
    language: Language,
    name: str,
    position: int,
    alt_text: str,
) -> ArticleImage:
    """Store content, replacing the article's image of that language and name. The caller commits.

    Raises InvalidInputError before it changes anything.
    """
    if not NAME_PATTERN.fullmatch(name):
        detail = f"name must have 1 to {MAX_SLUG_LENGTH} letters, digits, dots or hyphens"
        raise InvalidInputError("invalid_image_name", detail)
    if not 0 < len(alt_text.strip()) <= MAX_ALT_TEXT_LENGTH:
        detail = f"alt_text must have 1 to {MAX_ALT_TEXT_LENGTH} characters"
        raise InvalidInputError("invalid_alt_text", detail)
    media_type, width, height = _inspect_image(content)
    image = ArticleImage(
        article_id=article_id,
        language=language,
        name=name,
        position=position,
        alt_text=alt_text.strip(),
        media_type=media_type,
        width=width,
        height=height,
    )
    storage.write_file(image.file_key, content)
    session.exec(
        delete(ArticleImage).where(
            col(ArticleImage.article_id) == article_id,
            col(ArticleImage.language) == language,
            col(ArticleImage.name) == name,
        )
    )
    session.add(image)
    session.flush()
    return image


def delete_unreferenced_article_images(context: Context) -> None:
    delete_unreferenced_files(
        context,
        IMAGE_KEY_PREFIX,
        lambda session: (image.file_key for image in session.exec(select(ArticleImage))),
    )


def _inspect_image(content: bytes) -> tuple[str, int, int]:
    """Return the media type and the displayed width and height of a complete image."""
    size_error = InvalidInputError(
        "image_too_large",
        f"The image exceeds {MAX_IMAGE_BYTES // 2**20} MB or {MAX_IMAGE_PIXELS:,} pixels",
    )
    if len(content) > MAX_IMAGE_BYTES:
        raise size_error
    try:
        with Image.open(BytesIO(content), formats=list(MEDIA_TYPES)) as image:
            width, height = image.size
            if width * height > MAX_IMAGE_PIXELS:
                raise size_error
            image.load()
            if image.getexif().get(ExifTags.Base.Orientation) in TRANSPOSED_ORIENTATIONS:
                width, height = height, width
            # Pillow names a camera's multi-picture JPEG "MPO".
            return MEDIA_TYPES.get(image.format or "", MEDIA_TYPES["JPEG"]), width, height
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError) as error:
        detail = "The file is not a complete PNG, JPEG or WebP image"
        raise InvalidInputError("invalid_image", detail) from error
