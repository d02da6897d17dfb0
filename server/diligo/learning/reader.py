"""The caller of a learning route."""

from dataclasses import dataclass
from datetime import datetime

from diligo.schemas import Language


@dataclass(frozen=True)
class Reader:
    user_id: str
    language: Language
    now: datetime
