"""Prepares the development database and serves the dev application."""

import socket
from pathlib import Path

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.app import allow_preview_origins, create_dev_app
from dev.demo_account import create_demo_account
from dev.learning.seeding import seed_learning_content
from dev.settings import TEST_LOGIN, DevSettings
from dev.staff_account import STAFF_PASSWORD, STAFF_USERNAME, create_staff_account
from diligo.command_errors import CommandError
from diligo.database import create_database, migrate_database
from diligo.industry_benchmarks.importing import import_benchmarks
from diligo.logs import configure_logging

BENCHMARKS_PATH = Path(__file__).with_name("industry_benchmarks.csv")


def run_dev_server(*, has_demo_account: bool = True) -> None:
    settings = DevSettings()
    configure_logging()
    _create_dev_database(settings.database_url)
    listener = _open_listener(settings.port)
    app = create_dev_app(settings)
    migrate_database(app.state.context.engine)
    create_staff_account(app.state.context)
    print("Importing the fictional companies...", flush=True)
    if has_demo_account:
        create_demo_account(app.state.context, app.state.registry_source, app.state.fakes.clock)
    app.state.registry_source.refresh(app.state.context)
    import_benchmarks(app.state.context.engine, BENCHMARKS_PATH)
    seed_learning_content(app.state.context)

    print(
        f"Diligo API: http://localhost:{settings.port}\n"
        f"Test login: {TEST_LOGIN}. Its sign-in code is printed here when you request it.\n"
        f"Staff console: http://localhost:{settings.port}/admin, "
        f"username {STAFF_USERNAME}, password {STAFF_PASSWORD}\n"
        f"Sent e-mail is saved in {settings.storage_directory / 'mail'}",
        flush=True,
    )
    config = uvicorn.Config(
        allow_preview_origins(app),
        access_log=False,
        log_config=None,
        # The control routes must see the connection's own address.
        proxy_headers=False,
    )
    uvicorn.Server(config).run([listener])


def _create_dev_database(database_url: str) -> None:
    try:
        create_database(database_url)
    except OperationalError as error:
        raise CommandError(
            f"Cannot use the database {make_url(database_url)}: {error.orig}\n"
            "Start MySQL, or set DATABASE_URL to mysql+pymysql://USER:PASSWORD@HOST:PORT/diligo_dev"
        ) from error


def _open_listener(port: int) -> socket.socket:
    """Listen on all interfaces, so that a phone on the same network can connect."""
    try:
        return socket.create_server(("0.0.0.0", port))
    except OSError as error:
        raise CommandError(f"Cannot listen on PORT {port}: {error.strerror}") from error
