"""Finds the statement pages of a report from each page's plain text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from diligo.statements.recognition.layout_text import is_statement_title, normalize_word

MAX_CONTINUATION_PAGES = 4
MAX_SELECTED_PAGES = 60
# Every page of a document this short is read, since its statements may lack titles.
SHORT_DOCUMENT_PAGES = 4
MIN_AMOUNT_COUNT = 4
PROSE_LINE_LENGTH = 30

STATEMENT_PATTERNS = {
    "balance": re.compile(r"[负負][债債]|[状狀][况況]|balance|position", re.I),
    "cash_flow": re.compile(r"[现現]金|cash", re.I),
    "income": re.compile(r"利[润潤]|[损損]益|收益|income|operations|earnings|profit", re.I),
}
AMOUNT_PATTERN = re.compile(r"\d(?:,\d{3}|\.\d\d)[\d,.]*+(?!%)|\d{5,}")
TITLE_HINT_PATTERN = re.compile(r"表|sheet|statement|account", re.I)
NOTES_HEADING_PATTERN = re.compile(
    r".{0,12}(?:[报報]表附[注註]|公司(?:的)?基本情[况況])(?:\(续\))?|notesto.{0,50}", re.I
)
TOTAL_LABEL_PATTERN = re.compile(
    r"流[动動][资資负負][产產债債](?:合[计計]|[总總][额額])|[营營][业業]利[润潤]|利[润潤][总總][额額]"
    r"|活[动動][现現]金流[入出]小[计計]|total current|gross profit",
    re.I,
)


@dataclass(frozen=True)
class PageSummary:
    # The keys of STATEMENT_PATTERNS that have a title on the page.
    statement_kinds: frozenset[str]
    # A statement of changes in equity, which has no line items, or the notes begin here.
    ends_statements: bool
    amount_count: int
    is_prose: bool
    has_total_label: bool


def summarize_page(text: str) -> PageSummary:
    lines = [line for line in text.splitlines() if line.strip()]
    titles = [
        normalize_word(line)
        for line in lines
        if TITLE_HINT_PATTERN.search(line) and _has_title(line)
    ]
    kinds = [_classify_title(title) for title in titles]
    prose_count = sum(
        len(line) > PROSE_LINE_LENGTH and not AMOUNT_PATTERN.search(line) for line in lines
    )
    return PageSummary(
        statement_kinds=frozenset(kind for kind in kinds if kind),
        ends_statements=None in kinds
        or any(
            NOTES_HEADING_PATTERN.fullmatch(normalize_word(line))
            for line in lines
            if len(line) < 80
        ),
        amount_count=len(AMOUNT_PATTERN.findall(text)),
        is_prose=prose_count > len(lines) / 2,
        has_total_label=bool(TOTAL_LABEL_PATTERN.search(text)),
    )


def _has_title(line: str) -> bool:
    """A title may share its line with a date, a unit or a form number."""
    return is_statement_title(line) or any(map(is_statement_title, line.split()))


def _classify_title(title: str) -> str | None:
    if re.search(r"[权權]益[变變][动動]|changesin|holders", title, re.I):
        return None
    return next((kind for kind, regex in STATEMENT_PATTERNS.items() if regex.search(title)), None)


def continues_statement(previous: PageSummary, page: PageSummary) -> bool:
    """Return whether page may hold further rows of the statement on the page before it."""
    if previous.ends_statements and not previous.statement_kinds:
        return False
    if page.ends_statements or page.is_prose:
        return page.amount_count > 0 and page.has_total_label
    return True


def select_statement_pages(pages: Sequence[PageSummary]) -> list[int]:
    """Return the indexes of the titled statements' pages and of their continuations."""
    if len(pages) <= SHORT_DOCUMENT_PAGES:
        return list(range(len(pages)))
    selected: set[int] = set()
    for start, page in enumerate(pages):
        if page.statement_kinds:
            selected.update(_find_statement_range(pages, start))
    if not selected:
        selected = {
            index
            for index, page in enumerate(pages)
            if page.has_total_label and page.amount_count >= MIN_AMOUNT_COUNT
        }
    return sorted(selected)[:MAX_SELECTED_PAGES]


def _find_statement_range(pages: Sequence[PageSummary], start: int) -> range:
    """Return an empty range for a title without amounts, as in a table of contents."""
    end = start + 1
    while end < min(len(pages), start + 1 + MAX_CONTINUATION_PAGES) and continues_statement(
        pages[end - 1], pages[end]
    ):
        end += 1
    has_rows = any(
        page.amount_count > 1 or page.has_total_label for page in pages[start : min(end, start + 2)]
    )
    is_contents = pages[start].amount_count == 0 and len(pages[start].statement_kinds) > 1
    return range(start, end) if has_rows and not is_contents else range(0)
