import asyncio
from datetime import timedelta
from urllib.parse import quote

import httpx
import pytest

from diligo.auth.tokens import revoke_user_tokens
from diligo.auth.uploads import FORM_OVERHEAD_BYTES
from diligo.statements.recognition.recognizer import recognize_files
from diligo.statements.uploads import MAX_FILE_COUNT, MAX_UPLOAD_BYTES
from tests.responses import get_error
from tests.statements.api.builders import build_recognition

MEGABYTE = 1024 * 1024


def stream_upload(app, headers, megabyte_count):
    """Post a file without Content-Length. Return the response and the megabytes that were read."""
    read_count = 0

    async def generate_body():
        nonlocal read_count
        yield b'--b\r\nContent-Disposition: form-data; name="files"; filename="a.jpg"\r\n\r\n'
        for _ in range(megabyte_count):
            read_count += 1
            yield bytes(MEGABYTE)

    async def post():
        async with httpx.AsyncClient(transport=httpx.ASGITransport(app), trust_env=False) as client:
            return await client.post(
                "http://testserver/statements/uploads",
                content=generate_body(),
                headers={**headers, "Content-Type": "multipart/form-data; boundary=b"},
            )

    return asyncio.run(post()), read_count


def test_files_reach_recognition_in_request_order(runner, post_files):
    contents = []

    def record_contents(paths):
        contents.extend(path.read_bytes() for path in paths)
        return build_recognition()

    runner.replacements[recognize_files] = record_contents
    response = post_files(("b.jpg", b"first"), ("a.jpg", b"second"))

    assert (response.status_code, response.json()["state"]) == (201, "uploaded")
    assert contents == [b"first", b"second"]


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [
        ("资产负债表.xlsx", "资产负债表.xlsx"),
        (quote("资产负债表 2024.xlsx"), "资产负债表 2024.xlsx"),
        ("毛利率30%.csv", "毛利率30%.csv"),
        ("报表/2024/利润表.csv", "利润表.csv"),
        ("a%00%0Ab.csv", "ab.csv"),
        ("表" * 300 + ".pdf", "表" * 251 + ".pdf"),
    ],
)
def test_file_name_is_decoded(upload_statement, sent_name, expected_name):
    assert upload_statement((sent_name, b"content"))["fileNames"] == [expected_name]


def test_repeated_upload_stores_files_once(post_files, list_files):
    headers = {"Idempotency-Key": "first"}

    assert post_files(headers=headers).json()["id"] == post_files(headers=headers).json()["id"]
    assert len(list_files()) == 1


def test_key_cannot_be_reused_for_other_content(post_files):
    headers = {"Idempotency-Key": "first"}
    post_files(("a.csv", b"first"), headers=headers)

    response = post_files(("a.csv", b"second"), headers=headers)

    assert get_error(response) == (409, "idempotency_key_reused")


def test_upload_at_both_limits_is_accepted(post_files):
    files = [("a.jpg", bytes(MAX_UPLOAD_BYTES // MAX_FILE_COUNT))] * MAX_FILE_COUNT

    assert post_files(*files).status_code == 201


def test_oversized_upload_is_refused_with_its_limit(post_files, list_files):
    response = post_files(*[("a.jpg", bytes(16 * MEGABYTE))] * 2)

    assert get_error(response) == (413, "body_too_large")
    assert str(MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES) in response.json()["detail"]
    assert list_files() == []


def test_oversized_stream_is_read_only_to_the_limit(app, client):
    response, read_count = stream_upload(
        app, {"Authorization": client.headers["Authorization"]}, 60
    )

    assert (*get_error(response), read_count) == (413, "body_too_large", 31)


def test_json_routes_keep_the_default_limit(post_statement):
    assert get_error(post_statement(padding="x" * 2 * MEGABYTE)) == (413, "body_too_large")


def test_anonymous_upload_is_refused_before_its_body_is_read(app):
    response, read_count = stream_upload(app, {}, 5)

    assert (*get_error(response), read_count) == (401, "invalid_token", 0)


def test_revoked_token_is_refused_before_the_body_is_read(app, client, session, user):
    revoke_user_tokens(session, user.id)
    session.commit()

    response, read_count = stream_upload(app, {"Authorization": client.headers["Authorization"]}, 5)

    assert (*get_error(response), read_count) == (401, "invalid_token", 0)


def test_eleventh_file_is_refused(post_files):
    assert get_error(post_files(*[("a.jpg", b"x")] * 11)) == (422, "too_many_files")


def test_empty_file_is_refused(post_files):
    assert get_error(post_files(("a.jpg", b"x"), ("b.jpg", b""))) == (422, "empty_file")


def test_unknown_company_stores_no_file(post_files, list_files):
    assert get_error(post_files(company_code="未知")) == (404, "company_not_found")
    assert list_files() == []


@pytest.fixture
def exhausted_quota(client, post_files, monkeypatch):
    monkeypatch.setattr("diligo.statements.uploads.DAILY_UPLOAD_LIMIT", 1)
    client.delete(f"/statements/{post_files().json()['id']}")


def test_deleted_upload_still_counts_toward_daily_limit(exhausted_quota, post_files):
    assert get_error(post_files()) == (429, "upload_limit_reached")


def test_daily_limit_resets_on_the_next_day(exhausted_quota, post_files, adapters):
    adapters.clock.advance(timedelta(days=1))

    assert post_files().status_code == 201


def test_daily_limit_is_per_user(exhausted_quota, post_files, other_client):
    assert post_files(client=other_client).status_code == 201


def test_daily_limit_leaves_manual_entry_open(exhausted_quota, post_statement):
    assert post_statement().status_code == 201
