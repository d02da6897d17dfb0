"""A report's Word file, which is rendered at its first download and stored beside the PDF."""

from contextlib import suppress
from pathlib import PurePosixPath

from sqlmodel import Session, select

from diligo.adapters.storage import StorageError
from diligo.context import Adapters
from diligo.errors import NotFoundError
from diligo.reports.models import Report, StoredSnapshot
from diligo.reports.rendering import render_report_word
from diligo.reports.service import get_user_report, require_file_key

WORD_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"


def to_word_path(pdf_path: str) -> str:
    return str(PurePosixPath(pdf_path).with_suffix(".docx"))


def load_word_file(session: Session, adapters: Adapters, report: Report) -> bytes:
    file_key = to_word_path(require_file_key(report))
    with suppress(FileNotFoundError, StorageError):
        return adapters.storage.read_file(file_key)

    statement = select(StoredSnapshot.content).where(StoredSnapshot.report_id == report.id)
    snapshot_json = session.exec(statement).first()
    if snapshot_json is None:
        raise NotFoundError("report_not_found", "The report was deleted")
    # No connection is held while rendering.
    session.close()
    content = adapters.process_pool.run_task(
        render_report_word, snapshot_json, report.language, report.id, report.kind
    )
    # The row lock orders this write with a deletion, which would otherwise miss the file.
    get_user_report(session, report.user_id, report.id, for_update=True)
    # The stored file is only a cache.
    with suppress(StorageError):
        adapters.storage.write_file(file_key, content)
    session.commit()
    return content
