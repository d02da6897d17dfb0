"""The named locks that let one import at a time write the registry."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager

import sqlalchemy as sa
from sqlmodel import Session

from diligo.registry.errors import ImportRefusedError
from diligo.registry.fingerprints import compute_hash

LOCK_TIMEOUT_SECONDS = 24 * 60 * 60
WRITER_COUNT = 3


@contextmanager
def hold_import_lock(engine: sa.Engine) -> Iterator[sa.Connection]:
    """Yield an import's main connection. Waits for a running import."""
    with hold_named_lock(engine, "import") as connection:
        # The server may still be committing or rolling back a batch of a killed import.
        for writer_index in range(WRITER_COUNT):
            name = _get_lock_name(engine, f"writer{writer_index}")
            _acquire_lock(connection, name)
            connection.execute(sa.select(sa.func.release_lock(name)))
        yield connection


def is_import_running(session: Session) -> bool:
    """Unlike a run's status, the lock does not outlive a killed import."""
    name = _get_lock_name(session.connection().engine, "import")
    return session.scalar(sa.select(sa.func.is_used_lock(name))) is not None


def hold_writer_lock(engine: sa.Engine, writer_index: int) -> AbstractContextManager[sa.Connection]:
    """Yield a further connection for the holder of the import lock."""
    return hold_named_lock(engine, f"writer{writer_index}")


@contextmanager
def hold_named_lock(engine: sa.Engine, purpose: str) -> Iterator[sa.Connection]:
    name = _get_lock_name(engine, purpose)
    with engine.connect() as connection:
        _acquire_lock(connection, name)
        try:
            yield connection
        finally:
            connection.rollback()
            connection.execute(sa.select(sa.func.release_lock(name)))


def _acquire_lock(connection: sa.Connection, name: str) -> None:
    if connection.scalar(sa.select(sa.func.get_lock(name, LOCK_TIMEOUT_SECONDS))) != 1:
        raise ImportRefusedError(f"another import held the lock for {LOCK_TIMEOUT_SECONDS} s")


def _get_lock_name(engine: sa.Engine, purpose: str) -> str:
    """A lock's name is global to the MySQL server, so it includes the database."""
    return f"diligo_{purpose}_{compute_hash(engine.url.database)}"
