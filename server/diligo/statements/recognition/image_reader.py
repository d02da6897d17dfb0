"""Reads photos and scanned pages into tables of cells."""

import math
import re
import warnings
from pathlib import Path

from PIL import Image, ImageOps

from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.layout import lay_out_words
from diligo.statements.recognition.tables import CellTable

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
SUPPORTED_SIGNATURE_PATTERN = re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF....WEBP", re.DOTALL)
MAX_IMAGE_PIXELS = 50_000_000
# An A4 page at 250 dpi. More pixels cost memory and do not improve recognition.
MAX_PAGE_PIXELS = 6_000_000


def read_image(path: Path) -> list[CellTable]:
    return recognize_page(load_image(path), page_number=1)


def recognize_page(image: Image.Image, page_number: int) -> list[CellTable]:
    # OpenCV and the OCR engine take a second to import, which other file types must not pay.
    from diligo.statements.recognition.ocr.page import recognize_words

    words = recognize_words(_normalize_image(image))
    return lay_out_words(words, "ocr", page_number) if words else []


def load_image(path: Path) -> Image.Image:
    """Decode path to RGB with its EXIF orientation applied. The header's size is checked first."""
    with path.open("rb") as stream:
        if not SUPPORTED_SIGNATURE_PATTERN.match(stream.read(12)):
            raise RecognitionError("unsupported_file", f"image format is not in {IMAGE_FORMATS}")
    try:
        with (
            warnings.catch_warnings(action="ignore", category=Image.DecompressionBombWarning),
            Image.open(path, formats=IMAGE_FORMATS) as image,
        ):
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError(f"size is {image.width}x{image.height}")
            image.draft("RGB", _get_page_size(image))
            ImageOps.exif_transpose(image, in_place=True)
            return _normalize_image(image).copy()
    except Image.DecompressionBombError as error:
        detail = f"image exceeds {MAX_IMAGE_PIXELS} pixels: {error}"
        raise RecognitionError("image_too_large", detail) from error
    except (OSError, SyntaxError, ValueError) as error:
        detail = f"image cannot be decoded: {type(error).__name__}"
        raise RecognitionError("damaged_file", detail) from error


def _get_page_size(image: Image.Image) -> tuple[int, int]:
    scale = min(1, math.sqrt(MAX_PAGE_PIXELS / (image.width * image.height)))
    return max(1, int(image.width * scale)), max(1, int(image.height * scale))


def _normalize_image(image: Image.Image) -> Image.Image:
    """Return opaque 8-bit RGB of at most MAX_PAGE_PIXELS."""
    if image.mode == "I;16":
        image = image.point(lambda level: level / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes by nearest neighbour, which drops thin strokes.
        image = image.convert("LA" if image.has_transparency_data else "L")
    if (page_size := _get_page_size(image)) != image.size:
        image = image.resize(page_size, Image.Resampling.BICUBIC)
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")
