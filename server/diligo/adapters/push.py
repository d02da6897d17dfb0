"""Push notifications."""

from collections.abc import Mapping
from typing import Protocol


class PushError(Exception):
    """The push service did not accept the message."""


class PushSender(Protocol):
    def send(self, user_id: str, text: str, data: Mapping[str, str]) -> None:
        """Deliver text to the user's devices, or raise PushError. data names the screen to open."""
