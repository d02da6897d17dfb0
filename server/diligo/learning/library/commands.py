"""The `diligo content` commands. Imports are deferred, as in diligo.cli."""

import typer

content_app = typer.Typer(no_args_is_help=True, help="Manage the learning content.")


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
