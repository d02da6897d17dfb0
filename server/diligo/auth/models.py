"""Users and their credentials."""

from datetime import datetime
from uuid import uuid4

from sqlmodel import Field

from diligo.database import Table, create_ascii_type
from diligo.schemas import Language


class User(Table, table=True):
    __tablename__ = "users"

    id: str = Field(
        default_factory=lambda: uuid4().hex, sa_type=create_ascii_type(32), primary_key=True
    )
    email: str | None = Field(default=None, max_length=254, unique=True)
    phone: str | None = Field(default=None, max_length=16, unique=True)
    display_name: str | None = Field(default=None, max_length=50)
    report_email: str | None = Field(default=None, max_length=254)
    language: Language = Field(sa_type=create_ascii_type(2))
    created_at: datetime
