"""Account deletion. A user's rows cascade from the users table; this module handles the rest."""

from collections.abc import Iterator
from functools import partial

from sqlmodel import Session, col, delete, select

from diligo.auth.hashing import hash_identifier
from diligo.auth.identifiers import Identifier
from diligo.auth.models import CodeUsage, SignInChallenge, User
from diligo.auth.users import lock_user
from diligo.context import Context
from diligo.feedback.models import Feedback
from diligo.referrals.anonymization import anonymize_user_referrals
from diligo.reports.models import Report
from diligo.reports.word_file import to_word_path
from diligo.settings import Settings
from diligo.statements.models import Statement
from diligo.transactions import commit_with_retry


def delete_user(session: Session, context: Context, user: User) -> None:
    """Commit the deletion, then delete the files. The worker removes any that a crash leaves."""
    identifier_hashes = _hash_identifiers(context.settings, user)
    # A job that writes for many users locks their rows in any order, so this can deadlock.
    file_keys = commit_with_retry(
        session, partial(_delete_rows, user_id=user.id, identifier_hashes=identifier_hashes)
    )
    for key in file_keys:
        context.adapters.storage.delete_file(key)


def _delete_rows(session: Session, user_id: str, identifier_hashes: list[str]) -> list[str]:
    """Return the keys of the files that the deleted rows referenced."""
    # Sign-in takes its locks in this order too: challenge, usage, user.
    session.exec(
        delete(SignInChallenge).where(col(SignInChallenge.identifier_hash).in_(identifier_hashes))
    )
    session.exec(delete(CodeUsage).where(col(CodeUsage.subject_hash).in_(identifier_hashes)))
    # Requests and jobs lock the user before they commit a file's key, so none is missed.
    lock_user(session, user_id)
    file_keys = list(_list_file_keys(session, user_id))
    anonymize_user_referrals(session, user_id)
    session.exec(delete(User).where(col(User.id) == user_id))
    return file_keys


def _hash_identifiers(settings: Settings, user: User) -> list[str]:
    identifiers = (Identifier("email", user.email or ""), Identifier("phone", user.phone or ""))
    return [hash_identifier(settings, item) for item in identifiers if item.value]


def _list_file_keys(session: Session, user_id: str) -> Iterator[str]:
    for key in filter(None, session.exec(select(Report.file_key).where(Report.user_id == user_id))):
        yield key
        yield to_word_path(key)
    for statement in session.exec(select(Statement).where(Statement.user_id == user_id)):
        yield from statement.file_keys
    screenshot_keys = select(Feedback.screenshot_key).where(Feedback.user_id == user_id)
    yield from filter(None, session.exec(screenshot_keys))
