"""Outgoing text messages."""

from typing import Protocol


class SmsError(Exception):
    """The gateway did not accept the message. The text holds no phone number."""


class SmsSender(Protocol):
    def send(self, phone: str, text: str) -> None:
        """Deliver text to an E.164 phone number, or raise SmsError."""
