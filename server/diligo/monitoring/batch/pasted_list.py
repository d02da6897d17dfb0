"""Splits text pasted from a spreadsheet or a chat into company names and credit codes."""

import re
import unicodedata
from dataclasses import dataclass
from typing import Literal, NamedTuple

from diligo.companies.normalization import normalize_credit_code, normalize_text

QUOTED_CELL_PATTERN = re.compile(r'(?<![^\t\r\n])"[^"\t]*"(?![^\t\r\n])')
SCIENTIFIC_NOTATION = r"\d(?:\.\d+)?E\+?1[5-9]"
CODE_PATTERN = re.compile(
    rf"(?<![0-9A-Z.])({SCIENTIFIC_NOTATION}|(?=[0-9A-Z]\d)[0-9A-Z]{{18}})(?![0-9A-Z])",
    re.IGNORECASE | re.ASCII,
)
# A space ends a name only after its legal form, and not before the name of one of its branches.
SEPARATOR_PATTERN = re.compile(
    r"[\t;、|。:]|,(?! ?(?:ltd|limited|inc|llc)\b)"
    r"|(?<=公司|合伙|伙\))[ /]++(?!\S{0,6}(?:分公司|分行|支行|分厂|分店|营业部))",
    re.IGNORECASE,
)
LIST_MARKER_PATTERN = re.compile(r"^(?:\(\d{1,3}\)|\d{1,3}[.) ]|[-*•·])\s*")
CIRCLED_NUMBER_PATTERN = re.compile("[①-⑳]")
QUOTES = " \"'“”‘’「」『』【】《》=`"
LEGAL_FORM_PATTERN = re.compile(
    r"公司|合伙|(?:集团|厂|店|社|中心|事务所|研究院|医院|银行|商行|经营部|ltd|limited|inc|llc)$"
)
NAME_HEADER_PATTERN = re.compile(
    r"(?:企业|公司|客户|单位|借款人|借款企业|授信客户)(?:名称|全称|名单|名)?|名称"
    r"|(?:company|customer|borrower)(?:name)?|name"
)
CODE_HEADER_PATTERN = re.compile(r"(?:统一)?(?:社会)?信用代码|(?:unifiedsocial)?creditcode|uscc")
MIN_MALFORMED_CODE_LENGTH = 12


@dataclass(frozen=True)
class PastedEntry:
    name: str | None = None
    # As pasted, so it may not be a valid credit code.
    code: str | None = None

    @property
    def credit_code(self) -> str | None:
        return normalize_credit_code(self.code or "")

    @property
    def normalized_name(self) -> str:
        return normalize_text(self.name or "")


class Token(NamedTuple):
    kind: Literal["code", "name", "number", "text"]
    text: str


def parse_pasted_list(text: str) -> list[PastedEntry]:
    """Return the entries in order, duplicates included. A tabular header selects the columns."""
    text = unicodedata.normalize("NFKC", CIRCLED_NUMBER_PATTERN.sub(";", text))
    text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    text = QUOTED_CELL_PATTERN.sub(lambda cell: " ".join(cell[0].split()), text)
    entries: list[PastedEntry] = []
    column_indexes: list[int] = []
    for line in text.splitlines():
        cells = line.split("\t")
        tokens = _split_tokens(line)
        is_labelled_value = "\t" not in line and ":" in line
        if not is_labelled_value and _is_header(tokens, is_first_row=not entries):
            column_indexes = [index for index, cell in enumerate(cells) if _is_label(cell)]
            continue
        selected_cells = [cells[index] for index in column_indexes if index < len(cells)]
        is_tabular = "\t" in line.strip()
        selected_tokens = _split_tokens("\t".join(selected_cells)) if is_tabular else []
        entries += _build_entries(selected_tokens, is_tabular) or _build_entries(tokens, is_tabular)
    return entries


def _is_label(text: str) -> bool:
    label = normalize_text(text)
    return bool(NAME_HEADER_PATTERN.fullmatch(label) or CODE_HEADER_PATTERN.fullmatch(label))


def _is_header(tokens: list[Token], is_first_row: bool) -> bool:
    """A later row needs two labels, since a value such as 企业 also reads as one."""
    values = [token for token in tokens if not _is_label(token.text)]
    has_labels = len(tokens) - len(values) >= (1 if is_first_row else 2)
    return has_labels and all(token.kind == "text" for token in values)


def _split_tokens(line: str) -> list[Token]:
    tokens = []
    for part in SEPARATOR_PATTERN.split(CODE_PATTERN.sub(r"\t\1\t", line)):
        text = part.strip(QUOTES)
        if CODE_PATTERN.fullmatch(text):
            tokens.append(Token("code", text.upper()))
            continue
        text = LIST_MARKER_PATTERN.sub("", text).strip(QUOTES)
        normalized_text = normalize_text(text)
        if not normalized_text:
            continue
        if normalized_text.isdecimal():
            tokens.append(Token("number", text))
        elif LEGAL_FORM_PATTERN.search(normalized_text) and not _is_label(text):
            tokens.append(Token("name", text))
        else:
            tokens.append(Token("text", text))
    return tokens


def _build_entries(tokens: list[Token], is_tabular: bool) -> list[PastedEntry]:
    """In a table's row, text without a legal form is another column, such as a contact."""
    tokens = [token for token in tokens if not _is_label(token.text)]
    code_count = sum(token.kind == "code" for token in tokens)
    number_indexes = [index for index, token in enumerate(tokens) if token.kind == "number"]
    is_row = is_tabular or code_count == 1 or number_indexes[:1] == [0]
    identifiers = [token for token in tokens if token.kind in ("code", "name")]
    texts = [
        token
        for token in tokens
        if token.kind != "number" or len(token.text) >= MIN_MALFORMED_CODE_LENGTH
    ]
    if is_row:
        return _pair_tokens(identifiers or texts[:1])
    return _pair_tokens(texts)


def _pair_tokens(tokens: list[Token]) -> list[PastedEntry]:
    """Join each code with the name before it, or else with the name after it."""
    entries: list[PastedEntry] = []
    for token in tokens:
        previous = entries[-1] if entries else PastedEntry()
        if token.kind == "code" and previous.name and not previous.code:
            entries[-1] = PastedEntry(previous.name, token.text)
        elif token.kind == "code":
            entries.append(PastedEntry(code=token.text))
        elif previous.code and not previous.name:
            entries[-1] = PastedEntry(token.text, previous.code)
        else:
            entries.append(PastedEntry(name=token.text))
    return entries
