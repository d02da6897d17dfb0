"""The dev entry: `python -m dev`."""

from contextlib import suppress

from dev.server import run_dev_server
from diligo.command_errors import exit_on_operator_error

if __name__ == "__main__":
    with suppress(KeyboardInterrupt), exit_on_operator_error():
        run_dev_server()
