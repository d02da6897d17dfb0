"""Alembic's entry point. The database's address comes from DATABASE_URL."""

from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import diligo
from diligo.database import create_database_engine
from diligo.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    for models_path in sorted(Path(diligo.__file__).parent.glob("*/models.py")):
        import_module(f"diligo.{models_path.parent.name}.models")
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings()).begin() as new_connection:
        run_migrations(new_connection)
