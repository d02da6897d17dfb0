"""The `diligo` command."""

import json

import typer

from diligo.app import create_api
from diligo.database import create_database_engine, migrate_database
from diligo.settings import DatabaseSettings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database's schema up to date."""
    migrate_database(create_database_engine(DatabaseSettings()))


@app.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI description."""
    typer.echo(json.dumps(create_api().openapi(), ensure_ascii=False, indent=2))
