"""The rule for the addresses of streams and replays."""

from pydantic import HttpUrl, ValidationError


def parse_https_url(text: str | None) -> str | None:
    """Return text as a normalized https URL, or None if it is none or embeds credentials."""
    try:
        url = HttpUrl(text or "")
    except ValidationError:
        return None
    is_allowed = url.scheme == "https" and url.username is None and url.password is None
    return str(url) if is_allowed else None
