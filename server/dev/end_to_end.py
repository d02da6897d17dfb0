"""The dev entry on an empty database and storage directory: `python -m dev.end_to_end`."""

import os
from contextlib import suppress
from tempfile import TemporaryDirectory

from sqlalchemy import make_url

from dev.server import run_dev_server
from dev.settings import DevSettings
from diligo.command_errors import exit_on_operator_error
from diligo.database import drop_database

DATABASE_NAME = "diligo_end_to_end"


def main() -> None:
    url = make_url(DevSettings().database_url).set(database=DATABASE_NAME)
    database_url = url.render_as_string(hide_password=False)
    drop_database(database_url)
    with TemporaryDirectory() as storage_directory:
        os.environ.update(DATABASE_URL=database_url, STORAGE_DIRECTORY=storage_directory)
        run_dev_server(has_demo_account=False)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt), exit_on_operator_error():
        main()
