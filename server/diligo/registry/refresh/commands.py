"""The `diligo registry refresh` command."""

from typing import Annotated

import typer

from diligo.adapters.clock import SystemClock
from diligo.command_errors import CommandError
from diligo.settings import RefreshSettings


def run_refresh(
    source_name: Annotated[
        str | None, typer.Option("--source", help="Refresh only the source with this name.")
    ] = None,
    retry_refused: Annotated[
        bool, typer.Option("--retry-refused", help="Import refused files again.")
    ] = False,
    allow_removals: Annotated[
        bool,
        typer.Option(
            "--allow-removals", help="Accept an empty or much smaller snapshot of --source."
        ),
    ] = False,
) -> None:
    """Check each source of SOURCES_FILE now. Exits with status 1 if a run fails or is refused."""
    from diligo.database import create_database_engine
    from diligo.registry.refresh.configuration import load_sources
    from diligo.registry.refresh.service import refresh_source
    from diligo.registry.refresh.state import RefreshOptions

    settings = RefreshSettings()
    if allow_removals and source_name is None:
        raise CommandError("--allow-removals requires --source")
    sources = [
        source
        for source in load_sources(settings.sources_file)
        if source_name in (None, source.name)
    ]
    if source_name is not None and not sources:
        raise CommandError(f"SOURCES_FILE has no source named {source_name!r}")
    if not sources:
        typer.echo("No sources are configured in SOURCES_FILE.")
    options = RefreshOptions(
        ignore_due_time=True,
        retry_refused=retry_refused or allow_removals,
        allow_removals=allow_removals,
    )
    engine = create_database_engine(settings)
    has_errors = False
    try:
        for source in sources:
            runs = refresh_source(engine, SystemClock(), source, options)
            if runs is None:
                typer.echo(f"{source.name}: another process is refreshing this source")
            elif not runs:
                typer.echo(f"{source.name}: no new file is past its quiet period")
            for run in runs or []:
                heading = ", ".join(filter(None, [source.name, run.file_name, f"run {run.id}"]))
                lines = [f"{heading}: {run.status}", run.error, run.summary]
                typer.echo("\n".join(filter(None, lines)))
                has_errors |= run.error is not None
    finally:
        engine.dispose()
    raise typer.Exit(int(has_errors))
