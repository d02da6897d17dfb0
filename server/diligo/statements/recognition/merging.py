"""Combines the statements of several files into one, for a single period and currency."""

from collections import Counter
from dataclasses import dataclass, replace
from datetime import date

from diligo.parsing.numbers import DEFAULT_CURRENCY
from diligo.statements.recognition.accounts import ACCOUNTS
from diligo.statements.recognition.labels import normalize_label
from diligo.statements.recognition.line_items import (
    REASON_FACTORS,
    create_line_items,
    sort_reasons,
)
from diligo.statements.recognition.printed_statements import CURRENT, PrintedStatement
from diligo.statements.recognition.results import (
    ConfirmationReason,
    ExcludedFile,
    Recognition,
    RecognizedItem,
)

SCOPE_RANKS = {"consolidated": 2, "unspecified": 1, "parent": 0}


@dataclass(frozen=True)
class Source:
    file_index: int
    statement: PrintedStatement
    # The statement's own date, or else that of another statement in its file.
    end: date | None
    currency: str
    reasons: frozenset[ConfirmationReason]

    @property
    def months(self) -> int | None:
        """Chinese statements are cumulative from January unless they say otherwise."""
        if self.statement.kind == "balance_sheet":
            return None
        return self.statement.period.months or (self.end.month if self.end else None)


def select_sources(file_index: int, statements: list[PrintedStatement]) -> list[Source]:
    """Return the file's best statement of each kind that has an amount other than zero."""
    ranked = sorted(filter(_has_line_items, statements), key=_rank_statement, reverse=True)
    ranked = [statement for statement in ranked if not statement.is_forecast] or ranked
    best: dict[str, PrintedStatement] = {}
    for statement in ranked:
        best.setdefault(statement.kind, statement)
    file_end = next(filter(None, (item.period.get_end() for item in best.values())), None)
    file_currency = next(filter(None, (item.currency for item in best.values())), None)
    titled_pages = {item.last_page_number for item in best.values() if item.has_title}
    sources = []
    for statement in best.values():
        reasons: set[ConfirmationReason] = set()
        if (
            titled_pages
            and not statement.has_title
            and statement.last_page_number not in titled_pages
        ):
            # A summary or a note stands in for a missing statement.
            reasons.add("fallback_label")
        if statement.is_forecast:
            reasons.add("forecast")
        if any(_is_conflicting(statement, other) for other in ranked):
            reasons.add("conflicting_values")
        labels = [normalize_label(row.label) for row in statement.rows if row.matches]
        if file_currency is None and all(map(str.isascii, labels)):
            # Only a statement in Chinese implies the yuan.
            reasons.add("assumed_unit")
        currency = statement.currency or file_currency or DEFAULT_CURRENCY
        end = statement.period.get_end() or file_end
        sources.append(Source(file_index, statement, end, currency, frozenset(reasons)))
    return sources


def merge_sources(sources: list[Source], excluded_files: list[ExcludedFile]) -> Recognition:
    kept, exclusions = _select_compatible(sources)
    multipliers = Counter(
        multiplier
        for source in kept
        for row in source.statement.rows
        for amount in row.amounts
        if row.matches and amount and (multiplier := amount.multiplier or row.multiplier)
    )
    multiplier = multipliers.most_common(1)[0][0] if multipliers else 1
    items: dict[str, tuple[Source, RecognizedItem]] = {}
    for source in sorted(kept, key=lambda item: -SCOPE_RANKS[item.statement.scope]):
        for item in create_line_items(source.statement, multiplier, _list_reasons(source, kept)):
            earlier_source, earlier = items.setdefault(item.code, (source, item))
            if earlier_source.statement.scope == source.statement.scope:
                items[item.code] = (earlier_source, _merge_items(earlier, item))
    line_items = [items[code][1] for code in ACCOUNTS if code in items]
    return Recognition(
        line_items=line_items,
        unit_multiplier=multiplier,
        is_unit_assumed=any("assumed_unit" in item.reasons for item in line_items),
        currency=kept[0].currency,
        period_end=next(filter(None, (source.end for source in kept)), None),
        period_months=next(filter(None, (source.months for source in kept)), None),
        excluded_files=sorted(
            {*excluded_files, *exclusions}, key=lambda file: (file.index, file.code)
        ),
    )


def _has_line_items(statement: PrintedStatement) -> bool:
    rows = filter(None, map(statement.find_row, statement.list_codes() & ACCOUNTS.keys()))
    return any(amount and amount.number != 0 for row in rows for amount in row.amounts)


def _rank_statement(statement: PrintedStatement) -> tuple[bool, int, date, bool, int]:
    account_count = len(statement.list_codes())
    period = statement.period
    return (
        statement.has_title and account_count > 1,
        SCOPE_RANKS[statement.scope],
        period.get_end() or date.min,
        period.months is None or period.months >= (period.month or 12),
        account_count,
    )


def _is_conflicting(statement: PrintedStatement, other: PrintedStatement) -> bool:
    """Return whether nothing but size tells two statements apart, as for a sheet per subsidiary."""
    if other.kind != statement.kind or _rank_statement(other)[:4] != _rank_statement(statement)[:4]:
        return False
    shared_codes = statement.list_codes() & other.list_codes() & ACCOUNTS.keys()
    pairs = [(statement.find_row(code), other.find_row(code)) for code in shared_codes]
    return any(
        row and other_row and row.get_value(CURRENT) != other_row.get_value(CURRENT)
        for row, other_row in pairs
    )


def _select_compatible(sources: list[Source]) -> tuple[list[Source], list[ExcludedFile]]:
    """Keep the period with the most accounts, or of two such periods the later one."""
    codes_by_month: dict[tuple[int, int] | None, set[str]] = {}
    for source in sources:
        codes = codes_by_month.setdefault(_get_month(source), set())
        codes |= source.statement.list_codes() & ACCOUNTS.keys()
    month = max(
        filter(None, codes_by_month), key=lambda key: (len(codes_by_month[key]), key), default=None
    )
    same_month = [source for source in sources if _get_month(source) in (None, month)]
    months = max(filter(None, (source.months for source in same_month)), default=None)
    same_period = [source for source in same_month if source.months in (None, months)]
    kept = [source for source in same_period if source.currency == same_period[0].currency]
    return kept, [
        ExcludedFile(
            source.file_index, "different_currency" if source in same_period else "different_period"
        )
        for source in sources
        if source not in kept
    ]


def _get_month(source: Source) -> tuple[int, int] | None:
    return (source.end.year, source.end.month) if source.end else None


def _list_reasons(source: Source, sources: list[Source]) -> set[ConfirmationReason]:
    reasons = set(source.reasons)
    statement = source.statement
    has_consolidated = any(other.statement.scope == "consolidated" for other in sources)
    # Beside 合并资产负债表, a plain 利润表 is the parent's.
    if statement.scope == "parent" or (
        statement.scope == "unspecified" and statement.has_title and has_consolidated
    ):
        reasons.add("parent_company")
    # Nothing shows that an undated file is of the same period as the others.
    if source.end is None and any(other.file_index != source.file_index for other in sources):
        reasons.add("ambiguous_column")
    return reasons


def _merge_items(first: RecognizedItem, second: RecognizedItem) -> RecognizedItem:
    best = max(first, second, key=lambda item: item.confidence)
    pairs = ((first.value, second.value), (first.prior_value, second.prior_value))
    if all(left is None or right is None or left == right for left, right in pairs):
        return best
    return replace(
        best,
        confidence=round(best.confidence * REASON_FACTORS["conflicting_values"], 2),
        reasons=sort_reasons({*best.reasons, "conflicting_values"}),
    )
