"""The Idempotency-Key header, with which a repeated request creates nothing twice."""

import hashlib
from typing import Annotated, TypeVar

from fastapi import Header
from pydantic import BaseModel
from sqlmodel import Field, Session, select

from diligo.database import Table, create_ascii_type
from diligo.errors import ConflictError

MAX_KEY_LENGTH = 255

IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=MAX_KEY_LENGTH, pattern=r"^[ -~]+$")
]


class IdempotentResource(Table):
    """The base of a user's resource. Declare UniqueConstraint("user_id", "idempotency_key")."""

    user_id: str = Field(sa_type=create_ascii_type(32), foreign_key="users.id", ondelete="CASCADE")
    idempotency_key: str | None = Field(default=None, sa_type=create_ascii_type(MAX_KEY_LENGTH))
    request_hash: str = Field(sa_type=create_ascii_type(64))


ResourceT = TypeVar("ResourceT", bound=IdempotentResource)


def hash_request(request: BaseModel) -> str:
    return hashlib.sha256(request.model_dump_json().encode()).hexdigest()


def find_repeated_resource(
    session: Session, model: type[ResourceT], user_id: str, key: str | None, request_hash: str
) -> ResourceT | None:
    """Return the resource that an earlier request with key created.

    Lock the user's row first, so that concurrent requests with one key run in sequence.
    """
    if key is None:
        return None
    resource = session.exec(
        select(model).where(model.user_id == user_id, model.idempotency_key == key)
    ).first()
    if resource is not None and resource.request_hash != request_hash:
        raise ConflictError(
            "idempotency_key_reused", "Idempotency-Key was already used with a different body"
        )
    return resource
