"""Outages of the storage directory and the database."""

from contextlib import contextmanager

import pymysql
import sqlalchemy as sa
from pymysql.constants.CR import CR_SERVER_LOST

from benchmarks.loopback import wait_until


@contextmanager
def disable_storage(settings):
    """Replace the directory with a regular file. File modes would not stop root."""
    directory = settings.storage_directory
    directory.mkdir(exist_ok=True)
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)


def fail_next_commit(engine, *, is_applied=False):
    """Lose the connection at engine's next commit. With is_applied, only the reply is lost."""

    def lose_connection(connection):
        del engine.dialect.do_commit
        if is_applied:
            connection.commit()
        raise pymysql.OperationalError(CR_SERVER_LOST, "Lost connection to MySQL server")

    engine.dialect.do_commit = lose_connection


def kill_connection(connection):
    """Make the server close connection, which releases its named locks."""
    connection_id = connection.scalar(sa.select(sa.func.connection_id()))
    with connection.engine.connect() as other_connection:
        other_connection.exec_driver_sql(f"KILL {connection_id:d}")
        # KILL returns before the connection's thread has released them.
        query = sa.text("SELECT COUNT(*) FROM information_schema.processlist WHERE id = :id")
        wait_until(lambda: other_connection.scalar(query, {"id": connection_id}) == 0)
