"""Restricts the control routes to programs on this machine."""

from ipaddress import ip_address

from fastapi import Request

from diligo.errors import NotFoundError

# A proxy or a tunnel on this machine connects from loopback on behalf of a remote client.
PROXY_HEADERS = ("forwarded", "via", "x-forwarded-for", "x-forwarded-host", "x-real-ip")


async def require_local_client(request: Request) -> None:
    headers = request.headers
    is_allowed = (
        request.client is not None
        and _is_loopback(request.client.host)
        and not any(name in headers for name in PROXY_HEADERS)
        # A page whose domain was rebound to 127.0.0.1 still sends that domain as Host.
        and _is_loopback(request.url.hostname or "")
        # Of a browser's requests, only those typed into the address bar pass.
        and "origin" not in headers
        and headers.get("sec-fetch-site", "none") == "none"
    )
    if not is_allowed:
        raise NotFoundError("not_found", "Not Found")


def _is_loopback(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"
