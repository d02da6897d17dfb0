"""What an API process and a worker process both start and stop."""

from collections.abc import Iterator
from contextlib import contextmanager

from diligo.context import Context


@contextmanager
def run_process_resources(context: Context) -> Iterator[None]:
    try:
        yield
    finally:
        context.engine.dispose()
