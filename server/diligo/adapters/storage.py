"""Stored files, such as rendered reports."""

import logging
from collections.abc import Iterator
from datetime import UTC, datetime
from pathlib import Path
from typing import Protocol
from uuid import uuid4

logger = logging.getLogger(__name__)


class FileStorage(Protocol):
    """Keys are relative paths that the server generates, such as reports/<id>.pdf."""

    def write_file(self, key: str, content: bytes) -> None: ...

    def read_file(self, key: str) -> bytes: ...

    def get_path(self, key: str) -> Path:
        """Return a path at which a child process can read the file."""

    def delete_file(self, key: str) -> None:
        """Log a failure instead of raising: the row is gone, and the worker's cleanup retries."""

    def list_keys(self, prefix: str, modified_before: datetime) -> Iterator[str]: ...


class DirectoryStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, key: str, content: bytes) -> None:
        """Write through a temporary file, so that no reader sees partial content."""
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f"{uuid4().hex}.tmp")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def read_file(self, key: str) -> bytes:
        return (self._directory / key).read_bytes()

    def get_path(self, key: str) -> Path:
        return self._directory / key

    def delete_file(self, key: str) -> None:
        try:
            (self._directory / key).unlink(missing_ok=True)
        except OSError as error:
            logger.error("Deleting the stored file %s failed: %s", key, error.strerror)

    def list_keys(self, prefix: str, modified_before: datetime) -> Iterator[str]:
        for path in (self._directory / prefix).glob("*"):
            try:
                modified_at = datetime.fromtimestamp(path.stat().st_mtime, UTC)
            except FileNotFoundError:
                continue
            if modified_at < modified_before:
                yield path.relative_to(self._directory).as_posix()
