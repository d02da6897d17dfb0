"""The creation and administration of staff accounts. The caller commits."""

import re
from datetime import datetime

from argon2 import PasswordHasher
from sqlmodel import Session, col, delete, select

from diligo.admin.models import (
    MAX_USERNAME_LENGTH,
    StaffAccount,
    StaffAction,
    StaffChange,
    StaffSession,
)
from diligo.errors import ConflictError, InvalidInputError, NotFoundError

MIN_PASSWORD_LENGTH = 12
USERNAME_PATTERN = re.compile(rf"[\w.@-]{{1,{MAX_USERNAME_LENGTH}}}")

password_hasher = PasswordHasher()


def normalize_username(username: str) -> str:
    return username.strip().lower()


def find_account(session: Session, username: str) -> StaffAccount | None:
    statement = select(StaffAccount).where(StaffAccount.username == normalize_username(username))
    return session.exec(statement.with_for_update()).first()


def create_account(session: Session, username: str, password: str, now: datetime) -> StaffAccount:
    username = normalize_username(username)
    if not USERNAME_PATTERN.fullmatch(username):
        raise InvalidInputError(
            "invalid_username",
            f"The username must have 1 to {MAX_USERNAME_LENGTH} letters, digits or . _ @ -",
        )
    if find_account(session, username):
        raise ConflictError("username_taken", f"The staff account {username} exists already")
    account = StaffAccount(username=username, password_hash=_hash_password(password))
    session.add(account)
    _log_change(session, account, StaffAction.CREATE, {}, now)
    return account


def reset_password(session: Session, username: str, password: str, now: datetime) -> None:
    account = _get_account(session, username)
    account.password_hash = _hash_password(password)
    _revoke_sessions(session, account)
    _log_change(session, account, StaffAction.UPDATE, {"password": None}, now)


def set_account_enabled(session: Session, username: str, is_enabled: bool, now: datetime) -> None:
    account = _get_account(session, username)
    values: list[str | None] = [str(account.is_enabled), str(is_enabled)]
    account.is_enabled = is_enabled
    if not is_enabled:
        _revoke_sessions(session, account)
    _log_change(session, account, StaffAction.UPDATE, {"is_enabled": values}, now)


def _get_account(session: Session, username: str) -> StaffAccount:
    if account := find_account(session, username):
        return account
    raise NotFoundError("account_not_found", f"No staff account has the username {username}")


def _hash_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidInputError(
            "password_too_short",
            f"The password must have at least {MIN_PASSWORD_LENGTH} characters",
        )
    return password_hasher.hash(password)


def _revoke_sessions(session: Session, account: StaffAccount) -> None:
    session.exec(delete(StaffSession).where(col(StaffSession.account_id) == account.id))


def _log_change(
    session: Session,
    account: StaffAccount,
    action: StaffAction,
    changes: dict[str, list[str | None] | None],
    now: datetime,
) -> None:
    session.add(
        StaffChange(
            created_at=now,
            action=action,
            table_name=StaffAccount.__tablename__,
            row_id=account.username,
            changes=changes,
        )
    )
