"""From uploaded files to the line items of one statement."""

from collections.abc import Sequence
from pathlib import Path

from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.results import Recognition


def recognize_files(paths: Sequence[Path]) -> Recognition:
    """Raise RecognitionError if no file gives a line item."""
    raise RecognitionError("no_statement_found", f"no reader accepts {len(paths)} files")
