"""The `diligo search` commands."""

from typing import Annotated

import typer

from diligo.settings import DatabaseSettings

search_app = typer.Typer(no_args_is_help=True, help="Maintain the search index.")


@search_app.command("reindex")
def run_reindex(
    after_id: Annotated[
        int, typer.Option(min=0, help="Resume after this company id, from the last progress line.")
    ] = 0,
) -> None:
    """Recompute every company's index entry, and write those that differ."""
    from diligo.database import create_database_engine
    from diligo.search.reindexing import reindex_companies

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
