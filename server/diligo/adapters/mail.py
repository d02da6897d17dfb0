"""Outgoing e-mail."""

from dataclasses import dataclass
from typing import Protocol


class MailError(Exception):
    """The mail server did not accept the message. The text holds no address."""


@dataclass(frozen=True)
class Attachment:
    filename: str
    media_type: str
    content: bytes


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    attachments: tuple[Attachment, ...] = ()


class MailSender(Protocol):
    def send(self, mail: Mail) -> None:
        """Deliver mail, or raise MailError."""
