"""Industry names. A section is a letter (K); a division adds two digits (K70)."""

from functools import cache
from pathlib import Path

import yaml

from diligo.schemas import LocalizedText

SECTION_CODE_LENGTH = 1
DIVISION_CODE_LENGTH = 3


def get_industry_sections() -> dict[str, LocalizedText]:
    return _load_labels(SECTION_CODE_LENGTH)


def get_industry_divisions() -> dict[str, LocalizedText]:
    return _load_labels(DIVISION_CODE_LENGTH)


@cache
def _load_labels(code_length: int) -> dict[str, LocalizedText]:
    labels = yaml.safe_load(Path(__file__).with_suffix(".yaml").read_bytes())
    return {
        code: LocalizedText(**label) for code, label in labels.items() if len(code) == code_length
    }
