"""The console's own texts, in the language that starlette-admin has chosen for the request."""

from pathlib import Path
from typing import cast

from babel.support import LazyProxy
from starlette_admin.i18n import get_locale

from diligo.schemas import Language
from diligo.texts import fill_template, load_text_files

TEXTS_PATH = Path(__file__).with_name("texts.yaml")


def get_language() -> Language:
    return "zh" if get_locale().startswith("zh") else "en"


def get_text(key: str, **values: object) -> str:
    return fill_template(TEXTS_PATH, key, **values).get_text(get_language())


def choose_text(en: str | None, zh: str | None) -> str:
    return (zh or en if get_language() == "zh" else en or zh) or ""


def has_text(key: str) -> bool:
    return key in load_text_files(TEXTS_PATH)


def create_lazy_text(key: str) -> str:
    """Return a text for a declaration. It is translated each time that it is rendered."""
    return cast(str, LazyProxy(get_text, key, enable_cache=False))
