import os
import socket
from importlib.resources import files

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageDraw, ImageFile, ImageFont

from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.image_reader import (
    MAX_PAGE_PIXELS,
    load_image,
    read_image,
    recognize_page,
)
from diligo.statements.recognition.ocr import engine

FONT_PATH = files("diligo.reports.pdf") / "fonts" / "NotoSansSC_400Regular.ttf"
ROWS = [
    ["项目", "期末余额", "年初余额"],
    ["货币资金", "1,204,518.36", "987,340.12"],
    ["应收账款", "", "2,731,906.55"],
    ["未分配利润", "-318,472.90", "(64,205.18)"],
    ["流动资产合计", "7,650,139.44", "6,092,871.03"],
]


def draw_statement(has_rules=True):
    image = Image.new("RGB", (1000, 520), "white")
    draw = ImageDraw.Draw(image)
    font = ImageFont.truetype(str(FONT_PATH), 24)
    for index, (label, current, prior) in enumerate(ROWS):
        y = 180 + 40 * index
        draw.text((110, y), label, "black", font, anchor="lm")
        draw.text((630, y), current, "black", font, anchor="rm")
        draw.text((890, y), prior, "black", font, anchor="rm")
        if has_rules:
            for left, right in [(100, 380), (380, 640), (640, 900)]:
                draw.rectangle((left, y - 20, right, y + 20), outline="black")
    return image


def get_rows(tables):
    return [[cell.text for cell in row] for table in tables for row in table.rows]


def get_refusal_code(path):
    with pytest.raises(RecognitionError) as raised:
        read_image(path)
    return raised.value.code


@pytest.fixture
def image_path(tmp_path):
    """Stored uploads have no suffix."""
    return tmp_path / "upload"


@pytest.mark.parametrize("has_rules", [True, False])
def test_photo_taken_at_an_angle_keeps_its_rows_and_columns(image_path, has_rules):
    perspective = (1.05, 0.04, -20, 0.02, 1.05, -10, 1e-4, 5e-5)
    photo = draw_statement(has_rules).rotate(7, Image.Resampling.BICUBIC, fillcolor="white")
    photo = photo.transform(
        photo.size, Image.Transform.PERSPECTIVE, perspective, Image.Resampling.BICUBIC
    )
    photo.save(image_path, "JPEG", quality=60)

    assert get_rows(read_image(image_path)) == ROWS


@pytest.mark.parametrize("angle", [96, 180, 265])
def test_rotated_page_is_read_upright(angle):
    page = draw_statement().rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor="white")

    assert get_rows(recognize_page(page, 1)) == ROWS


def test_scanned_page_keeps_its_number_and_is_marked_as_ocr():
    (table,) = recognize_page(draw_statement().convert("L"), 7)

    assert (table.reader, table.page_number) == ("ocr", 7)


@pytest.mark.parametrize("size", [(600, 400), (1, 1), (60_000, 1)])
def test_blank_page_has_no_tables(size):
    assert recognize_page(Image.new("RGB", size, "white"), 1) == []


def test_engine_loads_and_runs_without_network_or_telemetry(monkeypatch):
    monkeypatch.setattr(socket, "getaddrinfo", lambda *_, **__: pytest.fail("network access"))
    monkeypatch.setenv("ORT_DISABLE_TELEMETRY", "0")
    engine._get_engine.cache_clear()

    assert get_rows(recognize_page(draw_statement(), 1)) == ROWS
    assert os.environ["ORT_DISABLE_TELEMETRY"] == "1"


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "1"), ("WEBP", "RGB")],
)
def test_formats_and_colour_modes_decode_alike(image_path, image_format, mode):
    statement = draw_statement()
    statement.convert(mode).save(image_path, image_format)

    difference = np.asarray(load_image(image_path), dtype=int) - np.asarray(statement)
    assert np.abs(difference).mean() < 3


def test_transparent_background_becomes_white(image_path):
    Image.new("RGBA", (8, 8), (0, 0, 0, 0)).save(image_path, "PNG")

    assert load_image(image_path).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grey_is_scaled_instead_of_clipped(image_path):
    Image.new("I;16", (8, 8), 64 * 256).save(image_path, "PNG")

    assert load_image(image_path).getpixel((0, 0)) == (64, 64, 64)


def test_exif_orientation_is_applied(image_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (80, 40)).save(image_path, "JPEG", exif=exif)

    assert load_image(image_path).size == (40, 80)


def test_large_photo_is_scaled_down(image_path):
    Image.new("L", (4000, 3000)).save(image_path, "JPEG")

    width, height = load_image(image_path).size
    assert 0.99 * MAX_PAGE_PIXELS < width * height <= MAX_PAGE_PIXELS


@pytest.mark.parametrize("size", [(10_000, 5001), (10_000, 10_000), (14_000, 14_000)])
def test_image_over_50_megapixels_is_refused_before_decoding(image_path, monkeypatch, size):
    Image.new("1", size).save(image_path, "PNG")
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda _: pytest.fail("image was decoded"))

    assert get_refusal_code(image_path) == "image_too_large"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("byte_count", [20, 3000])
def test_truncated_image_is_refused(image_path, image_format, byte_count):
    draw_statement().save(image_path, image_format)
    image_path.write_bytes(image_path.read_bytes()[:byte_count])

    assert get_refusal_code(image_path) == "damaged_file"


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "BMP"])
def test_other_image_formats_are_unsupported(image_path, image_format):
    Image.new("L", (8, 8)).save(image_path, image_format)

    assert get_refusal_code(image_path) == "unsupported_file"
