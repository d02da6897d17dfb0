"""`diligo statements`."""

import json
from pathlib import Path
from typing import Annotated

import typer

statements_app = typer.Typer(no_args_is_help=True, help="Read financial statements.")


@statements_app.command("recognize")
def print_recognition(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Print the line items of the one statement that FILES make up. Needs no database."""
    from dataclasses import asdict

    from diligo.statements.recognition.errors import RecognitionError
    from diligo.statements.recognition.recognizer import recognize_files

    try:
        output = _convert_keys(asdict(recognize_files(files)))
    except RecognitionError as error:
        typer.echo(json.dumps({"lineItems": [], "code": error.code, "detail": error.detail}))
        typer.echo(f"{error.code}: {error.detail}", err=True)
        raise typer.Exit(1) from error
    typer.echo(json.dumps(output, ensure_ascii=False, indent=2, default=str))


def _convert_keys(value: object) -> object:
    """Return value with its keys in camelCase, as the API spells them."""
    if isinstance(value, list):
        return [_convert_keys(item) for item in value]
    if not isinstance(value, dict):
        return value
    return {
        key[0] + key.title().replace("_", "")[1:]: _convert_keys(item)
        for key, item in value.items()
    }
