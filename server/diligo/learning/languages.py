"""The choice between the two languages of an article or a live session."""

import sqlalchemy as sa

from diligo.learning.models import Article, LiveSession
from diligo.schemas import Language


def match_titled(table: type[Article] | type[LiveSession]) -> sa.ColumnElement[bool]:
    """Return the condition that a row of table has a title in at least one language."""
    return sa.or_(sa.func.trim(table.title_en) != "", sa.func.trim(table.title_zh) != "")


def choose_title(row: Article | LiveSession, language: Language) -> tuple[Language, str]:
    """Return language and its title, or else the other language and its title."""
    titles: dict[Language, str] = {
        "en": (row.title_en or "").strip(),
        "zh": (row.title_zh or "").strip(),
    }
    if not titles[language]:
        language = "zh" if language == "en" else "en"
    return language, titles[language]
