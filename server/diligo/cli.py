"""The `diligo` command. Each command imports what it needs, which keeps start-up quick."""

import json
from typing import Annotated

import typer

from diligo.admin.commands import staff_app
from diligo.auth.commands import users_app
from diligo.command_errors import ErrorReportingGroup
from diligo.industry_benchmarks.commands import benchmarks_app
from diligo.registry.commands import registry_app
from diligo.registry.refresh.commands import run_refresh
from diligo.statements.recognition.commands import statements_app

app = typer.Typer(
    cls=ErrorReportingGroup,
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
content_app = typer.Typer(no_args_is_help=True, help="Manage the learning content.")
registry_app.command("refresh")(run_refresh)
app.add_typer(registry_app, name="registry")
app.add_typer(benchmarks_app, name="industry-benchmarks")
app.add_typer(staff_app, name="staff")
app.add_typer(statements_app, name="statements")
app.add_typer(content_app, name="content")
app.add_typer(users_app, name="users")


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database's schema up to date."""
    from diligo.database import create_database_engine, migrate_database
    from diligo.settings import DatabaseSettings

    migrate_database(create_database_engine(DatabaseSettings()))


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Serve the API."""
    from diligo.production import run_server

    run_server(host, port, workers)


@app.command("worker")
def run_scheduled_jobs() -> None:
    """Run the scheduled jobs until stopped."""
    from diligo.production import run_worker

    run_worker()


@app.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI description."""
    from diligo.app import create_api

    typer.echo(json.dumps(create_api().openapi(), ensure_ascii=False, indent=2))


@content_app.command("load")
def load_content() -> None:
    """Install or update the starter library. Articles that staff edited or deleted are skipped."""
    from diligo.learning.library.loading import LoadOutcome, load_articles
    from diligo.learning.library.sources import LIBRARY_DIRECTORY, read_sources
    from diligo.production import create_production_context

    context = create_production_context()
    counts = load_articles(
        context.engine,
        context.adapters.storage,
        read_sources(LIBRARY_DIRECTORY),
        context.adapters.clock.get_time(),
    )
    typer.echo("Articles " + ", ".join(f"{outcome}: {counts[outcome]}" for outcome in LoadOutcome))
