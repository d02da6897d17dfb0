"""The removal of stored files that a killed process or a deleted account left behind."""

from collections.abc import Callable, Iterable
from datetime import timedelta

from sqlmodel import Session

from diligo.context import Context

UNREFERENCED_FILE_RETENTION = timedelta(hours=1)


def delete_unreferenced_files(
    context: Context, key_prefix: str, load_referenced_keys: Callable[[Session], Iterable[str]]
) -> None:
    """Delete the old files under key_prefix whose keys load_referenced_keys does not return."""
    storage = context.adapters.storage
    modified_before = context.adapters.clock.get_time() - UNREFERENCED_FILE_RETENTION
    old_keys = set(storage.list_keys(key_prefix, modified_before))
    with context.open_session() as session:
        unreferenced_keys = old_keys.difference(load_referenced_keys(session))
    for key in unreferenced_keys:
        storage.delete_file(key)
