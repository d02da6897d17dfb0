"""Downloads a feed to a file. No error names the URL or a header, which can hold credentials."""

import hashlib
import os
import re
import time
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from pathlib import Path

import httpx
from tenacity import retry, retry_if_exception_type, stop_after_attempt, wait_exponential

from diligo.registry.refresh.configuration import FeedSource

ATTEMPT_COUNT = 3
MAX_DOWNLOAD_SECONDS = 60 * 60
TRANSIENT_STATUSES = {408, 429, 500, 502, 503, 504}
# Request headers by the response header whose value they return.
CONDITIONAL_HEADERS = {"ETag": "If-None-Match", "Last-Modified": "If-Modified-Since"}
FILE_SUFFIX_PATTERN = re.compile(r"\.[A-Za-z0-9]{1,8}$")


class FeedError(Exception):
    """The feed did not deliver a complete file."""


class TransientFeedError(FeedError):
    """A failure that another attempt may not meet."""


@dataclass(frozen=True)
class Download:
    path: Path
    content_digest: str
    modified_at: datetime | None
    conditional_headers: dict[str, str]


@retry(
    retry=retry_if_exception_type(TransientFeedError),
    stop=stop_after_attempt(ATTEMPT_COUNT),
    wait=wait_exponential(multiplier=2),
    reraise=True,
)
def download_feed(
    feed: FeedSource, conditional_headers: dict[str, str], output_directory: Path
) -> Download | None:
    """Return the download, or None if the feed answers conditional_headers with 304."""
    # httpx accepts a truncated gzip stream, so the request asks for no content encoding.
    headers = conditional_headers | {"Accept-Encoding": "identity", "Cache-Control": "no-cache"}
    if feed.authorization_variable:
        headers["Authorization"] = os.environ[feed.authorization_variable].strip()
    try:
        with httpx.stream(
            "GET",
            feed.url.get_secret_value(),
            headers=headers,
            timeout=feed.timeout_seconds,
            follow_redirects=True,
        ) as response:
            if response.status_code == httpx.codes.NOT_MODIFIED and conditional_headers:
                return None
            _check_response(response)
            return _save_response(response, output_directory)
    except httpx.RemoteProtocolError:
        raise TransientFeedError("the response was truncated or malformed") from None
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        error_type = TransientFeedError if isinstance(error, httpx.TransportError) else FeedError
        raise error_type(f"the request failed with {type(error).__name__}") from None


def _check_response(response: httpx.Response) -> None:
    status = response.status_code
    if status != httpx.codes.OK:
        error_type = TransientFeedError if status in TRANSIENT_STATUSES else FeedError
        raise error_type(f"the feed answered with status {status}")
    if "Content-Length" not in response.headers and "Transfer-Encoding" not in response.headers:
        raise FeedError(
            "the response has no Content-Length and is not chunked, so truncation is undetectable"
        )
    if response.headers.get("Content-Encoding", "identity").lower() != "identity":
        raise FeedError("the response has a Content-Encoding although identity was requested")


def _save_response(response: httpx.Response, output_directory: Path) -> Download:
    suffix = FILE_SUFFIX_PATTERN.search(response.url.path)
    path = output_directory / f"download{suffix[0] if suffix else ''}"
    digest = hashlib.sha256()
    deadline = time.monotonic() + MAX_DOWNLOAD_SECONDS
    with path.open("wb") as file:
        for chunk in response.iter_raw():
            if time.monotonic() > deadline:
                raise FeedError(f"the download took over {MAX_DOWNLOAD_SECONDS} s")
            file.write(chunk)
            digest.update(chunk)
    conditional_headers = {
        request_header: value
        for response_header, request_header in CONDITIONAL_HEADERS.items()
        if (value := response.headers.get(response_header)) and value.isascii()
    }
    modified_at = _parse_http_date(response.headers.get("Last-Modified", ""))
    return Download(path, digest.hexdigest(), modified_at, conditional_headers)


def _parse_http_date(text: str) -> datetime | None:
    with suppress(ValueError):
        value = parsedate_to_datetime(text)
        return value.replace(tzinfo=value.tzinfo or UTC)
    return None
