"""The `diligo staff` commands. Imports are deferred, as in diligo.cli."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TYPE_CHECKING, Annotated

import typer

from diligo.adapters.clock import SystemClock
from diligo.command_errors import CommandError

if TYPE_CHECKING:
    from sqlmodel import Session

staff_app = typer.Typer(no_args_is_help=True, help="Manage the accounts of the staff console.")

UsernameArgument = Annotated[str, typer.Argument(help="The name to sign in with.")]


@staff_app.command("create")
def create_staff_account(username: UsernameArgument) -> None:
    """Create an account. Asks for its password."""
    from diligo.admin.accounts import create_account

    password = _prompt_password()
    with _open_transaction() as session:
        account = create_account(session, username, password, SystemClock().get_time())
    typer.echo(f"Created {account.username}. Sign in at /admin")


@staff_app.command("reset-password")
def reset_staff_password(username: UsernameArgument) -> None:
    """Ask for a new password, and end the account's sessions."""
    from diligo.admin.accounts import reset_password

    password = _prompt_password()
    with _open_transaction() as session:
        reset_password(session, username, password, SystemClock().get_time())
    typer.echo(f"Changed the password of {username}")


@staff_app.command("disable")
def disable_staff_account(username: UsernameArgument) -> None:
    """End the account's sessions, and refuse its sign-in."""
    _set_enabled(username, is_enabled=False)
    typer.echo(f"Disabled {username}")


@staff_app.command("enable")
def enable_staff_account(username: UsernameArgument) -> None:
    """Let a disabled account sign in again."""
    _set_enabled(username, is_enabled=True)
    typer.echo(f"Enabled {username}")


@staff_app.command("list")
def list_staff_accounts() -> None:
    """Print every account."""
    from sqlmodel import select

    from diligo.admin.models import StaffAccount

    with _open_transaction() as session:
        for account in session.exec(select(StaffAccount).order_by(StaffAccount.username)):
            typer.echo(f"{account.username}\t{'enabled' if account.is_enabled else 'disabled'}")


def _set_enabled(username: str, *, is_enabled: bool) -> None:
    from diligo.admin.accounts import set_account_enabled

    with _open_transaction() as session:
        set_account_enabled(session, username, is_enabled, SystemClock().get_time())


def _prompt_password() -> str:
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@contextmanager
def _open_transaction() -> Iterator["Session"]:
    from sqlmodel import Session

    from diligo.database import create_database_engine
    from diligo.errors import ApiError
    from diligo.settings import DatabaseSettings

    with Session(create_database_engine(DatabaseSettings()), expire_on_commit=False) as session:
        try:
            yield session
        except ApiError as error:
            raise CommandError(error.detail) from error
        session.commit()
