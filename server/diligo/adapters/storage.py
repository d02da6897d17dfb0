"""Stored files, such as rendered reports."""

import logging
import os
from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import Protocol
from uuid import uuid4

logger = logging.getLogger(__name__)


class StorageError(Exception):
    """The storage directory is full, read-only or unreachable."""

    def __init__(self, action: str, key: str, cause: OSError) -> None:
        super().__init__(f"{action} the stored file {key} failed: {cause.strerror}")


class FileStorage(Protocol):
    """Keys are relative paths that the server generates, such as reports/<id>.pdf."""

    def write_file(self, key: str, content: bytes) -> None:
        """Return once content is on disk, or raise StorageError."""

    def read_file(self, key: str) -> bytes:
        """Return the content, or raise FileNotFoundError or StorageError."""

    def check_file(self, key: str) -> None:
        """Raise StorageError unless the file can be opened."""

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
        temporary_path = path.with_name(f"{uuid4().hex}.tmp")
        try:
            path.parent.mkdir(parents=True, exist_ok=True)
            temporary_path.write_bytes(content)
            _flush_to_disk(temporary_path)
            temporary_path.replace(path)
            _flush_to_disk(path.parent)
        except OSError as error:
            with suppress(OSError):
                temporary_path.unlink()
            raise StorageError("Writing", key, error) from error

    def read_file(self, key: str) -> bytes:
        try:
            return (self._directory / key).read_bytes()
        except FileNotFoundError:
            raise
        except OSError as error:
            raise StorageError("Reading", key, error) from error

    def check_file(self, key: str) -> None:
        try:
            (self._directory / key).open("rb").close()
        except OSError as error:
            raise StorageError("Opening", key, error) from error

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


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
