"""Turns uploaded files into a statement that waits for recognition."""

import hashlib
import json
from collections.abc import Sequence
from datetime import datetime

from fastapi import UploadFile
from sqlmodel import Session

from diligo.adapters.clock import get_calendar_date
from diligo.adapters.storage import FileStorage
from diligo.auth.uploads import decode_file_name
from diligo.auth.users import lock_user
from diligo.errors import InvalidInputError, RateLimitError
from diligo.idempotency import find_repeated_resource
from diligo.statements.models import Statement, UploadUsage
from diligo.statements.schemas import StatementSource, StatementState
from diligo.statements.service import add_statement

MAX_UPLOAD_BYTES = 30 * 1024 * 1024
MAX_FILE_COUNT = 10
DAILY_UPLOAD_LIMIT = 50


def queue_statement(
    session: Session,
    storage: FileStorage,
    user_id: str,
    company_code: str,
    files: Sequence[UploadFile],
    idempotency_key: str | None,
    now: datetime,
) -> Statement:
    """Store files and schedule their recognition. The caller commits."""
    _validate_files(files)
    request_hash = _hash_upload(company_code, files)
    lock_user(session, user_id)
    repeated = find_repeated_resource(session, Statement, user_id, idempotency_key, request_hash)
    if repeated is not None:
        return repeated

    _reserve_upload(session, user_id, now)
    statement = add_statement(session, user_id, company_code, idempotency_key, request_hash, now)
    statement.source = StatementSource.UPLOAD
    statement.state = StatementState.UPLOADED
    statement.file_names = [decode_file_name(upload) for upload in files]
    statement.schedule_work(now)
    for key, upload in zip(statement.file_keys, files, strict=True):
        upload.file.seek(0)
        storage.write_file(key, upload.file.read())
    return statement


def _validate_files(files: Sequence[UploadFile]) -> None:
    if len(files) > MAX_FILE_COUNT:
        raise InvalidInputError(
            "too_many_files", f"files has {len(files)} entries; the limit is {MAX_FILE_COUNT}"
        )
    for index, upload in enumerate(files):
        if not upload.size:
            raise InvalidInputError("empty_file", f"files[{index}] has 0 bytes")


def _hash_upload(company_code: str, files: Sequence[UploadFile]) -> str:
    """File names are omitted: a phone may name the same photo differently on a retry."""
    digests = [hashlib.sha256(upload.file.read()).hexdigest() for upload in files]
    return hashlib.sha256(json.dumps([company_code, digests]).encode()).hexdigest()


def _reserve_upload(session: Session, user_id: str, now: datetime) -> None:
    day = get_calendar_date(now)
    usage = session.get(UploadUsage, (user_id, day)) or UploadUsage(user_id=user_id, day=day)
    if usage.upload_count >= DAILY_UPLOAD_LIMIT:
        raise RateLimitError(
            "upload_limit_reached", f"The limit of {DAILY_UPLOAD_LIMIT} uploads a day is reached"
        )
    usage.upload_count += 1
    session.add(usage)
