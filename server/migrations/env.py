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
    package_directory = Path(diligo.__file__).parent
    for models_path in sorted(package_directory.rglob("models.py")):
        package_names = models_path.parent.relative_to(package_directory).parts
        import_module(".".join(["diligo", *package_names, "models"]))
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings()).begin() as new_connection:
        run_migrations(new_connection)
