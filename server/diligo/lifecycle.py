"""What an API process and a worker process both start and stop."""

from collections.abc import Iterator
from contextlib import contextmanager

from diligo.context import Context
from diligo.reports.rendering import warm_up_renderer
from diligo.statements.processing import PRELOADED_MODULES


@contextmanager
def run_process_resources(context: Context) -> Iterator[None]:
    context.adapters.process_pool.start(warm_up_renderer)
    context.adapters.isolated_runner.start(PRELOADED_MODULES)
    try:
        yield
    finally:
        context.adapters.process_pool.stop()
        context.engine.dispose()
