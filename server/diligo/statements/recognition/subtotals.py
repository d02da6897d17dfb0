"""Subtotal checks: which amounts a printed sum confirms, and which it contradicts."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import takewhile
from typing import NamedTuple

from diligo.statements.recognition.cells import compact_text
from diligo.statements.recognition.labels import normalize_label
from diligo.statements.recognition.printed_statements import (
    CURRENT,
    PRIOR,
    PrintedStatement,
    StatementRow,
)

# The factors with which a row may enter a sum.
Signs = tuple[int, ...]
PLUS, MINUS, EITHER, OPTIONAL = (1,), (-1,), (1, -1), (1, 0)

# Each total and its terms. A term ending in "?" may be absent.
IDENTITIES = (
    ("total_assets", "current_assets non_current_assets"),
    ("total_liabilities", "current_liabilities non_current_liabilities"),
    ("total_assets", "total_liabilities total_equity mezzanine_equity?"),
    ("total_assets", "liabilities_and_equity"),
    ("total_equity", "parent_equity minority_interests"),
    ("net_profit", "profit_before_tax ±income_tax"),
    ("net_profit", "parent_profit minority_profit"),
    ("gross_profit", "revenue ±cost_of_sales"),
    ("operating_cash_flow", "operating_inflows ±operating_outflows"),
)
# These hold only when the rows that they omit are blank, so a difference is no contradiction.
PARTIAL_IDENTITIES = (
    ("total_assets", "current_assets"),
    ("total_liabilities", "current_liabilities"),
    ("total_equity", "parent_equity"),
    ("net_profit", "profit_before_tax"),
    ("net_cash_change", "operating_cash_flow investing_cash_flow? financing_cash_flow?"),
)
SECTION_CODES = (
    "current_assets",
    "non_current_assets",
    "current_liabilities",
    "non_current_liabilities",
)
BOUNDARY_CODES = frozenset(
    {*SECTION_CODES, "total_assets", "total_liabilities", "total_equity", "liabilities_and_equity"}
)
# Rows that may repeat a part of another row, or the sum of others.
DETAIL_PATTERN = re.compile(
    r"^$|[合小]计$|^应[收付](?:利息|股利)|票据及|及票据|原材料|在产品|库存商品|产成品|周转材料|数据资源"
    r"|优先股|永续债|原[值价]|净[值额]$|余额|累计折旧|准备$"
)
PROFIT_SIGNS: dict[str, Signs] = {
    "(?:营业|主营业务)收入": PLUS,
    "(?:其他|投资|公允价值变动|资产处置|汇兑|净敞口套期)净?收益": PLUS,
    "(?:营业|主营业务)成本|.*税金及附加|(?:销售|营业|管理|研发|财务)费用": MINUS,
    ".*减值损失": EITHER,
    "利息收入|手续费及佣金收入|其他业务利润": OPTIONAL,
    "利息支出|手续费及佣金支出": (-1, 0),
}
NON_OPERATING_SIGNS: dict[str, Signs] = {"营业外收入|营业外净收支": PLUS, "营业外支出": MINUS}
HELD_FOR_SALE_PATTERN = re.compile("heldforsale|持有待售|持作出售|待出售")
MAX_UNCERTAIN_TERMS = 10


class Equation(NamedTuple):
    total: StatementRow
    terms: list[tuple[StatementRow, Signs]]
    # Whether a total below, and whether one above, every possible sum is a contradiction.
    fails_below: bool = False
    fails_above: bool = False


@dataclass
class SubtotalResults:
    # Pairs of a row and a column. The sum is exact, so no digit of the amount was misread.
    confirmed: set[tuple[StatementRow, int]] = field(default_factory=set)
    contradicted: set[StatementRow] = field(default_factory=set)


def check_subtotals(statement: PrintedStatement) -> SubtotalResults:
    results = SubtotalResults()
    for equation in (*_list_identities(statement), *_list_row_sums(statement)):
        if sum(len(signs) > 1 for _, signs in equation.terms) <= MAX_UNCERTAIN_TERMS:
            for column in (CURRENT, PRIOR):
                _check_equation(equation, column, results)
    return results


def _check_equation(equation: Equation, column: int, results: SubtotalResults) -> None:
    total = equation.total.get_value(column)
    rows = [equation.total, *(row for row, _ in equation.terms)]
    values = [row.get_value(column) for row in rows]
    if total is None or all(value is None for value in values[1:]):
        return
    sums = {Decimal(0)}
    for (_, signs), value in zip(equation.terms, values[1:], strict=True):
        sums = {partial + sign * (value or 0) for partial in sums for sign in signs}
    certain_rows = [equation.total, *(row for row, signs in equation.terms if 0 not in signs)]
    if total in sums:
        results.confirmed.update((row, column) for row in certain_rows)
        return
    tolerance = sum(_get_precision(row, column) for row in rows)
    if min(abs(total - candidate) for candidate in sums) > tolerance and (
        equation.fails_above or (equation.fails_below and total < min(sums))
    ):
        results.contradicted.update(certain_rows)


def _get_precision(row: StatementRow, column: int) -> Decimal:
    """Return the largest rounding error of the amount."""
    amount = row.amounts[column]
    if amount is None or amount.number is None:
        return Decimal(0)
    is_whole = amount.number == amount.number.to_integral_value()
    return Decimal("0.5" if is_whole else "0.05") * (amount.multiplier or row.multiplier or 1)


def _list_identities(statement: PrintedStatement) -> Iterator[Equation]:
    for identity in (*IDENTITIES, *PARTIAL_IDENTITIES):
        total = statement.find_row(identity[0])
        rows = {term: statement.find_row(term.strip("±?")) for term in identity[1].split()}
        if total and all(row or term.endswith("?") for term, row in rows.items()):
            terms: list[tuple[StatementRow, Signs]] = [
                (row, EITHER if "±" in term else PLUS) for term, row in rows.items() if row
            ]
            if identity[1].startswith("current_"):
                terms += [
                    (row, OPTIONAL) for row in _list_unclassified_rows(statement, total, terms)
                ]
            yield Equation(total, terms, identity in IDENTITIES, identity in IDENTITIES)


def _list_unclassified_rows(
    statement: PrintedStatement, total: StatementRow, terms: list[tuple[StatementRow, Signs]]
) -> list[StatementRow]:
    """IFRS forms print amounts held for sale between the last subtotal and the total."""
    start = max(statement.rows.index(row) for row, _ in terms) + 1
    rows = statement.rows[start : statement.rows.index(total)]
    return [row for row in rows if HELD_FOR_SALE_PATTERN.search(compact_text(row.label))]


def _list_row_sums(statement: PrintedStatement) -> Iterator[Equation]:
    rows = statement.rows
    for code in (*SECTION_CODES, "total_equity"):
        if total := statement.find_row(code):
            index = rows.index(total)
            above = list(takewhile(_is_section_member, reversed(rows[:index])))
            below = list(takewhile(_is_section_member, rows[index + 1 :]))
            # A bare heading such as 流动资产 that has amounts stands above its rows.
            is_below_rows = bool(re.search("计|总|total", normalize_label(total.label)))
            members = above if is_below_rows else below
            # A summary lists only some rows, so only a sum above the total contradicts it.
            is_strict = is_below_rows and code in ("current_assets", "current_liabilities")
            is_strict &= all(row.label for row in members) and _is_ordered(statement)
            yield Equation(total, [(row, _get_signs(row)) for row in members], is_strict)
    for first_code, total_code, signs in (
        ("revenue", "operating_profit", PROFIT_SIGNS),
        ("operating_profit", "profit_before_tax", NON_OPERATING_SIGNS),
    ):
        first, total = statement.find_row(first_code), statement.find_row(total_code)
        if first and total:
            between = rows[rows.index(first) + 1 : rows.index(total)]
            yield Equation(total, [(first, PLUS), *_select_terms(between, signs)])
    yield from _list_leading_totals(statement)


def _list_leading_totals(statement: PrintedStatement) -> Iterator[Equation]:
    """营业总收入 and 营业总成本 are each the sum of some number of the rows that follow."""
    for code in ("total_revenue", "total_operating_costs"):
        if total := statement.find_row(code):
            following = statement.rows[statement.rows.index(total) + 1 :]
            terms: list[tuple[StatementRow, Signs]] = [
                (row, OPTIONAL if len(signs) > 1 else PLUS)
                for row, signs in _select_terms(following, PROFIT_SIGNS)
            ]
            yield from (Equation(total, terms[:count]) for count in range(1, len(terms[:12]) + 1))


def _is_ordered(statement: PrintedStatement) -> bool:
    """Return whether assets precede liabilities, so that the rows above a subtotal are its own."""
    rows = filter(
        None, map(statement.find_row, (SECTION_CODES[0], "total_assets", SECTION_CODES[2]))
    )
    indices = [statement.rows.index(row) for row in rows]
    return (
        len(indices) == 3
        and indices == sorted(indices)
        and not any(row.label.isascii() for row in statement.rows if row.matches)
    )


def _is_section_member(row: StatementRow) -> bool:
    return BOUNDARY_CODES.isdisjoint(match.code for match in row.matches)


def _get_signs(row: StatementRow) -> Signs:
    label = compact_text(row.label)
    is_deduction = label.startswith("减")
    if label.startswith("其中") or DETAIL_PATTERN.search(normalize_label(row.label)):
        return (-1, 0) if is_deduction else OPTIONAL
    return EITHER if is_deduction else PLUS


def _select_terms(
    rows: list[StatementRow], signs_by_pattern: dict[str, Signs]
) -> list[tuple[StatementRow, Signs]]:
    return [
        (row, signs)
        for row in rows
        for pattern, signs in signs_by_pattern.items()
        if re.fullmatch(pattern, normalize_label(row.label))
    ]
