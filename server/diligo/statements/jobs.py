"""The entry points of background work: one for a request, the others for the worker."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor

from sqlmodel import Session, col, select

from diligo.context import Context
from diligo.file_cleanup import delete_unreferenced_files
from diligo.statements.models import FILE_KEY_PREFIX, Statement, build_file_keys
from diligo.statements.processing import recognize_next_statement
from diligo.user_jobs import run_in_background

MAX_CONCURRENT_RECOGNITIONS = 2

# A waiting job is an entry in this executor's queue: it holds no thread, connection or lease.
_executor = ThreadPoolExecutor(MAX_CONCURRENT_RECOGNITIONS, "statement-recognition")


async def process_statement(context: Context, statement_id: str) -> None:
    """Recognize the statement's files, unless another process has claimed them."""
    is_target = col(Statement.id) == statement_id
    await run_in_background(_executor, recognize_next_statement, context, is_target)


def recognize_pending_statements(context: Context) -> None:
    while recognize_next_statement(context):
        pass


def delete_unreferenced_statement_files(context: Context) -> None:
    delete_unreferenced_files(context, FILE_KEY_PREFIX, _load_file_keys)


def _load_file_keys(session: Session) -> Iterator[str]:
    for statement_id, file_names in session.exec(select(Statement.id, Statement.file_names)):
        yield from build_file_keys(statement_id, len(file_names))
