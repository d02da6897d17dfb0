"""Text messages through the operator's HTTP gateway."""

import httpx

from diligo.adapters.sms import SmsError


class HttpSmsSender:
    """Posts {"phone", "text"} to url. Any 2xx status means that the gateway accepted it."""

    def __init__(self, url: str, token: str | None, timeout_seconds: float) -> None:
        self._url = url
        self._headers = {"Authorization": f"Bearer {token}"} if token else {}
        self._timeout_seconds = timeout_seconds

    def send(self, phone: str, text: str) -> None:
        try:
            response = httpx.post(
                self._url,
                json={"phone": phone, "text": text},
                headers=self._headers,
                timeout=self._timeout_seconds,
            )
        except httpx.HTTPError as error:
            raise SmsError(f"The gateway request failed with {type(error).__name__}") from None
        if not response.is_success:
            raise SmsError(f"The gateway answered with status {response.status_code}")
