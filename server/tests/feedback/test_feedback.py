import os
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image
from sqlmodel import select

from diligo.feedback.models import MAX_TEXT_LENGTH, Feedback
from diligo.feedback.screenshots import MAX_SCREENSHOT_BYTES, delete_unreferenced_screenshots
from diligo.feedback.service import DAILY_FEEDBACK_LIMIT
from tests.feedback.builders import build_image, post_feedback
from tests.responses import get_error


@pytest.fixture
def list_feedback(session):
    return lambda: session.exec(select(Feedback)).all()


def test_feedback_is_stored_without_a_screenshot(client, user, list_feedback):
    response = post_feedback(client, category="complaint", text=" <b>报告太慢</b> 🙁\r\n第二行 ")

    [feedback] = list_feedback()
    assert response.status_code == 201
    assert (feedback.user_id, feedback.category) == (user.id, "complaint")
    assert (feedback.text, feedback.screenshot_key) == ("<b>报告太慢</b> 🙁\n第二行", None)


@pytest.mark.parametrize(
    ("image_format", "extension"), [("PNG", ".png"), ("JPEG", ".jpg"), ("WEBP", ".webp")]
)
def test_signature_decides_the_screenshot_type(
    client, adapters, list_feedback, image_format, extension
):
    post_feedback(client, screenshot=build_image(image_format))

    [feedback] = list_feedback()
    assert feedback.screenshot_key.endswith(extension)
    assert adapters.storage.read_file(feedback.screenshot_key) == build_image(image_format)


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", b"%PDF-1.7", build_image("GIF"), build_image()[:12]]
)
def test_other_files_are_refused(client, list_feedback, content):
    assert get_error(post_feedback(client, screenshot=content)) == (422, "invalid_screenshot")
    assert list_feedback() == []


@pytest.mark.parametrize(
    ("excess_bytes", "expected"),
    [(0, (201, None)), (1, (422, "screenshot_too_large")), (2**20, (413, "body_too_large"))],
)
def test_screenshot_size_is_limited(client, excess_bytes, expected):
    content = build_image().ljust(MAX_SCREENSHOT_BYTES + excess_bytes, b"\0")

    assert get_error(post_feedback(client, screenshot=content)) == expected


def test_screenshot_with_excessive_dimensions_is_refused(client):
    output = BytesIO()
    Image.new("1", (14_000, 14_000)).save(output, "PNG")

    response = post_feedback(client, screenshot=output.getvalue())

    assert get_error(response) == (422, "screenshot_too_large")


@pytest.mark.parametrize(
    "fields",
    [
        {"category": "praise"},
        {"text": ""},
        {"text": " \n　"},
        {"text": "a" * (MAX_TEXT_LENGTH + 1)},
    ],
)
def test_invalid_fields_are_refused(client, fields):
    assert get_error(post_feedback(client, **fields)) == (422, "invalid_request")


def test_line_break_counts_as_one_character(client):
    text = "a\r\n" * (MAX_TEXT_LENGTH // 2)

    assert post_feedback(client, text=text).status_code == 201


def test_feedback_requires_a_token(anonymous_client):
    assert get_error(post_feedback(anonymous_client)) == (401, "invalid_token")


def test_repeated_request_stores_one_row_and_one_file(client, settings, list_feedback):
    responses = [post_feedback(client, key="key", screenshot=build_image()) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert len(list_feedback()) == len(list(settings.storage_directory.glob("feedback/*"))) == 1


def test_key_cannot_be_reused_with_another_screenshot(client):
    post_feedback(client, key="key", screenshot=build_image("PNG"))

    response = post_feedback(client, key="key", screenshot=build_image("JPEG"))

    assert get_error(response) == (409, "idempotency_key_reused")


def test_concurrent_requests_respect_the_daily_limit(client):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(post_feedback, [client] * (DAILY_FEEDBACK_LIMIT + 2))

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(429, "feedback_limit_reached")] * 2


def test_daily_limit_applies_to_one_user_and_one_day(client, other_client, adapters):
    for _ in range(DAILY_FEEDBACK_LIMIT):
        post_feedback(client)

    assert post_feedback(other_client).status_code == 201
    adapters.clock.advance(timedelta(days=1))
    assert post_feedback(client).status_code == 201


def test_cleanup_deletes_only_unreferenced_screenshots(client, context, settings, list_feedback):
    post_feedback(client, screenshot=build_image())
    context.adapters.storage.write_file("feedback/unreferenced.png", build_image())
    paths = list(settings.storage_directory.glob("feedback/*"))
    for path in paths:
        os.utime(path, (0, 0))

    delete_unreferenced_screenshots(context)

    [feedback] = list_feedback()
    expected_path = settings.storage_directory / feedback.screenshot_key
    assert [path for path in paths if path.exists()] == [expected_path]
