"""Text templates in both languages, stored as YAML beside the code that uses them."""

from functools import cache
from pathlib import Path

import yaml

from diligo.schemas import Language, LocalizedText


@cache
def load_text_files(*paths: Path) -> dict[str, LocalizedText]:
    return {
        key: LocalizedText(**entry)
        for path in paths
        for key, entry in yaml.load(path.read_bytes(), yaml.CSafeLoader).items()
    }


def fill_template(path: Path, key: str, /, **values: object) -> LocalizedText:
    """Fill the template key of the file at path. A LocalizedText value follows the language."""

    def fill_language(language: Language) -> str:
        texts = {
            name: value.get_text(language) if isinstance(value, LocalizedText) else value
            for name, value in values.items()
        }
        return load_text_files(path)[key].get_text(language).format(**texts)

    return LocalizedText(en=fill_language("en"), zh=fill_language("zh"))
