"""The `diligo users` commands. Imports are deferred, as in diligo.cli."""

from typing import TYPE_CHECKING, Annotated

import typer

from diligo.command_errors import CommandError

if TYPE_CHECKING:
    from diligo.auth.identifiers import Identifier

users_app = typer.Typer(no_args_is_help=True, help="Manage users' sign-in.")

IdentifierArgument = Annotated[str, typer.Argument(help="An e-mail address or a phone number.")]


@users_app.command("sign-out")
def sign_out_user(identifier: IdentifierArgument) -> None:
    """Sign a user out on every device."""
    from sqlmodel import Session

    from diligo.auth.tokens import revoke_user_tokens
    from diligo.auth.users import find_user
    from diligo.database import create_database_engine
    from diligo.settings import DatabaseSettings

    with Session(create_database_engine(DatabaseSettings())) as session:
        user = find_user(session, _parse_argument(identifier))
        if user is None:
            raise CommandError(f"No user has the identifier {identifier}")
        token_count = revoke_user_tokens(session, user.id)
        session.commit()
    typer.echo(f"Tokens revoked: {token_count}")


@users_app.command("unlock")
def unlock_user(identifier: IdentifierArgument) -> None:
    """End the lockout that wrong codes caused."""
    from sqlmodel import Session

    from diligo.auth.code_verification import reset_failures
    from diligo.database import create_database_engine
    from diligo.settings import Settings

    settings = Settings()
    with Session(create_database_engine(settings)) as session:
        had_failures = reset_failures(session, settings, _parse_argument(identifier))
        session.commit()
    typer.echo("Unlocked" if had_failures else f"No wrong codes are recorded for {identifier}")


def _parse_argument(identifier: str) -> "Identifier":
    from diligo.auth.identifiers import parse_identifier
    from diligo.errors import InvalidInputError

    try:
        return parse_identifier(identifier)
    except InvalidInputError as error:
        raise CommandError(error.detail) from error
