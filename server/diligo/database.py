"""The database engine, shared column types and schema migration."""

from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

import sqlalchemy as sa
from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.dialects import mysql
from sqlmodel import SQLModel

from diligo.settings import DatabaseSettings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

# Connections beyond the request pool, for background tasks.
BACKGROUND_CONNECTION_COUNT = 20
# MariaDB's maximum. GROUP_CONCAT truncates with only a warning, by default at 1 kB on MySQL.
MAX_GROUP_CONCAT_BYTES = 2**30

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
}


class Table(SQLModel):
    """The base of all tables. Text compares byte for byte on both MySQL and MariaDB."""

    def __init_subclass__(cls, **kwargs: Any) -> None:
        super().__init_subclass__(**kwargs)
        constraints = cls.__dict__.get("__table_args__", ())
        options = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}
        cls.__table_args__ = (*constraints, options)


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return a column type that stores the enum's values, not its member names."""
    return sa.Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def create_ascii_type(length: int) -> Any:
    """Return a one-byte-per-character column type, which keeps indexes on keys small."""
    return mysql.VARCHAR(length, charset="ascii", collation="ascii_bin")


def create_database_engine(settings: DatabaseSettings) -> sa.Engine:
    # Under REPEATABLE READ, a count taken after a row lock reads a stale snapshot.
    # hide_parameters keeps search queries and addresses out of logged exceptions.
    return sa.create_engine(
        settings.database_url,
        isolation_level="READ COMMITTED",
        pool_size=settings.database_pool_size,
        max_overflow=BACKGROUND_CONNECTION_COUNT,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "init_command": f"SET group_concat_max_len = {MAX_GROUP_CONCAT_BYTES}",
        },
    )


def create_database(database_url: str) -> None:
    """Create the database that database_url names, unless it exists."""
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {} CHARACTER SET utf8mb4")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {}")


def migrate_database(engine: sa.Engine) -> None:
    config = Config()
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def is_database_migrated(connection: sa.Connection) -> bool:
    current_revision = MigrationContext.configure(connection).get_current_revision()
    return current_revision == _load_head_revision()


def describe_database_error(error: sa.exc.DBAPIError) -> str:
    """Return the error's number without the server's message, which can quote a row's values."""
    error_number = error.orig.args[0] if error.orig and error.orig.args else None
    return f"The database call failed with error {error_number}"


@cache
def _load_head_revision() -> str | None:
    return ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = sa.make_url(database_url)
    engine = sa.create_engine(url.set(database=""), poolclass=sa.NullPool)
    database_name = engine.dialect.identifier_preparer.quote(url.database or "")
    with engine.begin() as connection:
        connection.exec_driver_sql(statement_template.format(database_name))
