from sqlmodel import select

from diligo.statements.jobs import recognize_pending_statements
from diligo.statements.models import Statement, UploadUsage
from diligo.statements.recognition.errors import RecognitionError
from diligo.statements.recognition.recognizer import recognize_files
from diligo.user_jobs import OUTAGE_RETRY_DELAY
from tests.outages import disable_storage, fail_next_commit
from tests.responses import get_error
from tests.statements.api.builders import build_recognition, raise_error


def test_upload_during_a_storage_outage_gets_a_503(settings, post_files):
    with disable_storage(settings):
        assert get_error(post_files()) == (503, "storage_unavailable")


def test_refused_upload_stores_nothing_and_uses_no_quota(settings, session, post_files):
    with disable_storage(settings):
        post_files()

    assert session.exec(select(Statement)).all() == session.exec(select(UploadUsage)).all() == []


def test_statement_is_recognized_after_a_storage_outage(
    context, settings, runner, queued_statement_id, get_statement
):
    runner.replacements[recognize_files] = raise_error(
        RecognitionError("damaged_file", "the file is unreadable")
    )
    with disable_storage(settings):
        recognize_pending_statements(context)
    runner.replacements[recognize_files] = lambda _paths: build_recognition()
    context.adapters.clock.advance(OUTAGE_RETRY_DELAY)

    recognize_pending_statements(context)

    assert get_statement(queued_statement_id)["state"] == "review"


def test_result_is_stored_after_its_commit_lost_the_connection(context, runner, upload_statement):
    def recognize_and_fail_commit(_paths):
        fail_next_commit(context.engine)
        return build_recognition()

    runner.replacements[recognize_files] = recognize_and_fail_commit

    assert upload_statement()["state"] == "review"
