"""Transactions that InnoDB may choose as the victim of a deadlock."""

from collections.abc import Callable
from typing import TypeVar

from pymysql.constants.ER import LOCK_DEADLOCK
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

MAX_DEADLOCK_RETRY_COUNT = 5

ResultT = TypeVar("ResultT")


def commit_with_retry(session: Session, write_rows: Callable[[Session], ResultT]) -> ResultT:
    """Call write_rows and commit. After a deadlock, roll back and call it again."""
    retry_count = 0
    while True:
        try:
            result = write_rows(session)
            session.commit()
        except OperationalError as error:
            is_deadlock = error.orig is not None and error.orig.args[0] == LOCK_DEADLOCK
            if not is_deadlock or retry_count == MAX_DEADLOCK_RETRY_COUNT:
                raise
            session.rollback()
            retry_count += 1
        else:
            return result
