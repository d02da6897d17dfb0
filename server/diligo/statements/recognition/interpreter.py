"""From the tables of one file to the statements that it prints."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field, replace

from diligo.statements.recognition.accounts import ALL_ACCOUNTS, StatementKind
from diligo.statements.recognition.blocks import Block, split_blocks
from diligo.statements.recognition.cells import compact_text, fold_text, has_decimal_comma
from diligo.statements.recognition.column_choice import ColumnChoice, choose_columns
from diligo.statements.recognition.columns import (
    Column,
    list_columns,
    list_unassigned_indices,
)
from diligo.statements.recognition.headers import Header, parse_header
from diligo.statements.recognition.periods import Period, parse_period
from diligo.statements.recognition.printed_statements import PrintedStatement, StatementRow
from diligo.statements.recognition.results import ConfirmationReason
from diligo.statements.recognition.sections import Section, read_sections
from diligo.statements.recognition.tables import CellTable
from diligo.statements.recognition.titles import Title, find_scope, parse_title
from diligo.statements.recognition.units import find_currency, find_unit

MIN_ACCOUNT_COUNT = 2
MAX_STATEMENT_PAGES = 5
MAX_HEADING_LENGTH = 80
CUMULATIVE_REPORT_PATTERN = re.compile("半年|中期|一季|季度?报")
# A name may contain a number that looks like a year. Text that dates the statement is kept.
COMPANY_NAME_PATTERN = re.compile(r"(?<![\d./-])[^\s:：年月日./-]*(?:有限|股份|责任|責任)公司")
FORECAST_PATTERN = re.compile("预算|预测|预计.*表|budget|forecast|projected")


@dataclass
class Context:
    """What a statement's first page states and its continuation pages omit."""

    title: Title | None
    first_page_number: int
    last_page_number: int
    multiplier: int | None = None
    currency: str | None = None
    period: Period = field(default_factory=Period)
    headers: list[Header] = field(default_factory=list)
    is_finished: bool = False
    is_forecast: bool = False


def interpret_tables(tables: list[CellTable]) -> list[PrintedStatement]:
    statements: list[PrintedStatement] = []
    context = None
    for table in tables:
        for index, block in enumerate(split_blocks(table)):
            if context is None or not _is_continuation(context, block, table, index):
                context = Context(_get_title(block, table), table.page_number, table.page_number)
                _read_headings(context, [table.title])
            context.last_page_number = table.page_number
            for section in read_sections(block.rows, table.reader):
                _update_context(context, section, table)
                for statement in _interpret_section(section, context, table):
                    _add_statement(statements, statement)
    return [item for item in statements if item.has_title or _is_statement(item, statements)]


def _get_title(block: Block, table: CellTable) -> Title | None:
    title = block.title or parse_title(table.title)
    if title and title.scope == "unspecified":
        return title._replace(scope=find_scope(compact_text(table.title)))
    return title


def _is_continuation(context: Context, block: Block, table: CellTable, block_index: int) -> bool:
    if block.is_right_side:
        return block.title is None
    if table.reader == "spreadsheet" or block.title or block_index or context.is_finished:
        return False
    return (
        table.page_number <= context.last_page_number + 1
        and table.page_number < context.first_page_number + MAX_STATEMENT_PAGES
    )


def _update_context(context: Context, section: Section, table: CellTable) -> None:
    # The text above a continuation is the page header, which may name the report's year only.
    is_first_page = table.page_number == context.first_page_number
    period = context.period
    _read_headings(context, section.headings)
    if period.year and not is_first_page:
        context.period = period
    texts = [fold_text(text) for texts in section.header_texts.values() for text in texts]
    units = {unit for unit in map(find_unit, texts) if unit}
    # A unit in one header cell is the whole table's.
    if len(units) == 1:
        context.multiplier = units.pop()
    if context.currency is None:
        texts += [cell.text.lower() for row in table.rows for cell in row if "$" in cell.text]
        texts.append(table.currency_sign.lower())
        context.currency = next(filter(None, map(find_currency, texts)), None)


def _read_headings(context: Context, headings: list[str]) -> None:
    """Of several headings, the one nearest to the table wins."""
    for text in headings:
        folded_text = fold_text(text)
        multiplier = find_unit(folded_text)
        context.multiplier = multiplier or context.multiplier
        if multiplier or len(folded_text) <= MAX_HEADING_LENGTH:
            context.currency = find_currency(folded_text) or context.currency
            unnamed_text = COMPANY_NAME_PATTERN.sub("", text)
            context.is_forecast |= bool(FORECAST_PATTERN.search(fold_text(unnamed_text)))
            period = parse_period(unnamed_text)
            if _is_event_date(period, context.period):
                continue
            if CUMULATIVE_REPORT_PATTERN.search(folded_text):
                period = period._replace(months=period.months or period.month)
            if None in (period.year, context.period.year) or period.year == context.period.year:
                period = period.fill_missing_parts(context.period)
            context.period = period


def _is_event_date(period: Period, known_period: Period) -> bool:
    """A day within a month, such as a date of signing, yields to a period that is already known."""
    end, known_end = period.get_end(), known_period.get_end()
    if end is None or known_end is None or end == period._replace(day=None).get_end():
        return False
    return known_period.month is not None or end > known_end


def _interpret_section(
    section: Section, context: Context, table: CellTable
) -> Iterator[PrintedStatement]:
    columns = list_columns(section, context.headers)
    if section.header_texts or not context.headers:
        context.headers = [column.header for column in columns]
    codes = {match.code for entry in section.entries for match in entry.matches}
    title = context.title
    context.is_finished |= "liabilities_and_equity" in codes
    # Under a heading such as 盈利预测, only the years that are marked may be forecasts.
    has_forecast_years = any(
        column.header.role == "ignored" and column.header.period.year for column in columns
    )
    for kind in sorted(_list_kinds(codes, title, table)) if columns else ():
        choice = choose_columns(columns, section.entries, context.period, kind == "balance_sheet")
        header = choice.current.header if choice.current else parse_header([])
        scope = title.scope if title and header.scope == "unspecified" else header.scope
        is_single_quarter = title is not None and title.is_single_quarter
        yield PrintedStatement(
            kind=kind,
            scope=scope,
            has_title=title is not None and title.kind == kind,
            period=choice.period._replace(months=3) if is_single_quarter else choice.period,
            currency=header.currency or context.currency,
            last_page_number=table.page_number,
            rows=list(_create_rows(section, columns, choice, context, table)),
            is_forecast=context.is_forecast and not has_forecast_years,
        )


def _list_kinds(codes: set[str], title: Title | None, table: CellTable) -> set[StatementKind]:
    kinds = {ALL_ACCOUNTS[code].statement for code in codes}
    if title is None:
        # A cash flow statement lists changes in receivables and inventory under their labels.
        is_cash_flow = "investing_cash_flow" in codes and "total_assets" not in codes
        return {"cash_flow_statement"} if is_cash_flow and "revenue" not in codes else kinds
    if title.kind == "other":
        return set()
    # A sheet that is named after one statement may hold the others below it.
    may_hold_others = table.reader == "spreadsheet" and title.kind != "cash_flow_statement"
    return kinds | {title.kind} if may_hold_others else {title.kind}


def _create_rows(
    section: Section,
    columns: list[Column],
    choice: ColumnChoice,
    context: Context,
    table: CellTable,
) -> Iterator[StatementRow]:
    is_ocr = table.reader == "ocr"
    unassigned_indices = list_unassigned_indices(section, columns)
    has_foreign_format = not is_ocr and any(
        amount.number is None and has_decimal_comma(amount.text)
        for entry in section.entries
        for amount in entry.amounts.values()
    )
    for entry in section.entries:
        amounts = []
        for column in (choice.current, choice.prior):
            amount = column.get_amount(entry) if column else None
            if amount and column and not (amount.multiplier or entry.multiplier):
                amount = replace(amount, multiplier=column.header.multiplier)
            amounts.append(
                replace(amount, number=None) if amount and has_foreign_format else amount
            )
        reasons: list[ConfirmationReason] = []
        if choice.is_ambiguous or not unassigned_indices.isdisjoint(entry.amounts):
            reasons.append("ambiguous_column")
        if any(amount and amount.number is None for amount in amounts):
            reasons.append("unreadable_amount")
        yield StatementRow(
            label=entry.label,
            matches=entry.matches,
            amounts=(amounts[0], amounts[1]),
            multiplier=entry.multiplier or context.multiplier,
            ocr_confidence=entry.confidence if is_ocr else None,
            reasons=tuple(reasons),
        )


def _add_statement(statements: list[PrintedStatement], part: PrintedStatement) -> None:
    """Append part to the statement that it continues: the other side, page or sheet."""
    previous = next((item for item in reversed(statements) if item.kind == part.kind), None)
    if previous is None or not _continues_statement(previous, part):
        statements.append(part)
        return
    previous.rows += part.rows
    previous.last_page_number = part.last_page_number
    previous.currency = previous.currency or part.currency
    if not previous.period.year:
        previous.period = part.period


def _continues_statement(previous: PrintedStatement, part: PrintedStatement) -> bool:
    ends = {item.period.get_end() for item in (previous, part)} - {None}
    return (
        (previous.scope, previous.has_title) == (part.scope, part.has_title)
        and previous.is_forecast == part.is_forecast
        and part.last_page_number <= previous.last_page_number + 1
        and len(ends) <= 1
        and len(previous.list_codes() & part.list_codes()) < MIN_ACCOUNT_COUNT
    )


def _is_statement(statement: PrintedStatement, statements: list[PrintedStatement]) -> bool:
    """Without a title, one account's label could be a row of any table."""
    neighbors = [item for item in statements if item.last_page_number == statement.last_page_number]
    labels = {
        row.label for item in neighbors for row in item.rows if row.matches and any(row.amounts)
    }
    return len(labels) >= MIN_ACCOUNT_COUNT
