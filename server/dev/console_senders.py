"""The fakes of the dev entry, which also print what they send."""

import re
from collections.abc import Collection, Mapping
from datetime import UTC, datetime
from pathlib import Path

from dev.fakes import FakeMailSender, FakePushSender, FakeSmsSender
from diligo.adapters.mail import Mail
from diligo.adapters.smtp import create_mime_message

CODE_PATTERN = re.compile(r"(?:code is|验证码为)\D*(\d{6})")


def find_code(text: str) -> str | None:
    """Return the sign-in code in a message's text."""
    match = CODE_PATTERN.search(text)
    return match[1] if match else None


class ConsoleMailSender(FakeMailSender):
    """Saves each message in output_directory as an .eml file, with its attachments beside it."""

    def __init__(self, output_directory: Path, mail_from: str) -> None:
        super().__init__()
        self._output_directory = output_directory
        self._mail_from = mail_from

    def send(self, mail: Mail) -> None:
        super().send(mail)
        directory = self._output_directory / f"{datetime.now(UTC):%Y%m%d-%H%M%S-%f}"
        directory.mkdir(parents=True, exist_ok=True)
        message = create_mime_message(mail, self._mail_from)
        (directory / "message.eml").write_bytes(message.as_bytes())
        for attachment in mail.attachments:
            (directory / attachment.filename).write_bytes(attachment.content)
        if code := find_code(mail.text):
            print(f"Sign-in code for {mail.recipient}: {code}", flush=True)
        else:
            print(f"E-mail to {mail.recipient} saved in {directory}", flush=True)


class ConsoleSmsSender(FakeSmsSender):
    def send(self, phone: str, text: str) -> None:
        super().send(phone, text)
        print(f"Text message to {phone}: {text}", flush=True)


class ConsolePushSender(FakePushSender):
    def send(
        self,
        user_id: str,
        text: str,
        data: Mapping[str, str],
        skipped_device_ids: Collection[str] = (),
    ) -> None:
        super().send(user_id, text, data, skipped_device_ids)
        print(f"Push to user {user_id}: {text}", flush=True)
