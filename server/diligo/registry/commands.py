"""The `diligo registry` commands."""

from contextlib import closing
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer

from diligo.adapters.clock import SystemClock
from diligo.command_errors import CommandError
from diligo.registry.errors import ImportRefusedError
from diligo.registry.options import DEFAULT_SOURCE, ImportOptions
from diligo.registry.rejects import RejectsFile
from diligo.registry.summary import ImportListener
from diligo.settings import DatabaseSettings

registry_app = typer.Typer(no_args_is_help=True, help="Load companies and their records.")


@registry_app.command("import")
def run_import(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
    dimension: Annotated[
        str | None, typer.Option(help="The dimension's key. By default the header decides.")
    ] = None,
    source: Annotated[
        str, typer.Option(help="The source's name, shown to users.")
    ] = DEFAULT_SOURCE,
    as_of: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%d"], help="By default the file's modification date."),
    ] = None,
    mapping: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="A YAML file of headers, codes and units."),
    ] = None,
    snapshot: Annotated[
        bool, typer.Option("--snapshot", help="Remove the source's records that the files lack.")
    ] = False,
    allow_removals: Annotated[
        bool, typer.Option("--allow-removals", help="Accept an empty or much smaller snapshot.")
    ] = False,
    covered_companies: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="A file of the credit codes checked."),
    ] = None,
    complete_list: Annotated[
        bool, typer.Option("--complete-list", help="The source has checked every company.")
    ] = False,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the summary and change nothing.")
    ] = False,
    rejects: Annotated[
        Path | None,
        typer.Option(dir_okay=False, help="By default rejects-<time>.csv in this directory."),
    ] = None,
) -> None:
    """Import CSV, TSV, XLSX, XLS or JSON Lines files, or ZIP archives of them."""
    from diligo.database import create_database_engine
    from diligo.registry.importer import import_files
    from diligo.registry.inputs import read_credit_codes

    engine = create_database_engine(DatabaseSettings())
    now = SystemClock().get_time()
    with closing(RejectsFile(rejects or Path(f"rejects-{now:%Y%m%d-%H%M%S}.csv"))) as rejects_file:
        try:
            options = ImportOptions(
                source=source,
                as_of=as_of.date() if as_of else None,
                dimension=dimension,
                mapping_path=mapping,
                snapshot=snapshot,
                allow_removals=allow_removals,
                complete_list=complete_list,
                covered_companies=read_credit_codes(covered_companies) if covered_companies else (),
                dry_run=dry_run,
            )
            listener = ImportListener(rejects_file.write_row, _print_progress)
            for summary in import_files(engine, now, options, files, listener):
                typer.echo(summary.format_text())
        except ImportRefusedError as error:
            raise CommandError(f"Import refused: {error}") from error
        except OSError as error:
            raise CommandError(f"Import failed: {error}") from error
        finally:
            engine.dispose()
            if rejects_file.row_count:
                typer.echo(f"{rejects_file.row_count} rejected rows are in {rejects_file.path}")
    if dry_run:
        typer.echo("Dry run: nothing was changed.")


@registry_app.command("dimensions")
def print_dimensions() -> None:
    """Print the reference of the imported dimensions and their headers, as Markdown."""
    from diligo.registry.dimension_reference import format_reference

    typer.echo(format_reference(), nl=False)


def _print_progress(phase: str, row_count: int) -> None:
    typer.echo(f"{row_count} rows {phase}", err=True)


@registry_app.command("reindex")
def run_reindex(
    after_id: Annotated[
        int, typer.Option(min=0, help="Resume after this company id, from the last progress line.")
    ] = 0,
) -> None:
    """Recompute every company's search index entry and stored overview."""
    from diligo.database import create_database_engine
    from diligo.registry.reindexing import reindex_companies

    engine = create_database_engine(DatabaseSettings())
    company_count = changed_count = 0
    try:
        for batch in reindex_companies(engine, after_id):
            company_count += batch.company_count
            changed_count += batch.changed_count
            typer.echo(f"Reindexed up to company id {batch.last_company_id}", err=True)
    finally:
        engine.dispose()
    typer.echo(f"{company_count} companies checked, {changed_count} updated")
