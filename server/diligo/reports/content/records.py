"""One dimension's records as a table, laid out from the catalogue's fields."""

from collections import Counter
from statistics import fmean

from diligo.companies.schemas import FieldDescription, Money, Record
from diligo.reports.content.translations import Translator
from diligo.reports.document import (
    UNKNOWN_VALUE,
    Block,
    Column,
    Fact,
    FactList,
    Paragraph,
    Row,
    Table,
    Text,
)
from diligo.reports.schemas import ReportDimension
from diligo.schemas import LocalizedText

MAX_COLUMN_COUNT = 6
# A field whose values are longer on average goes below the row, where it has the full width.
MAX_CELL_LENGTH = 28
MAX_ROW_LENGTH = 72
# A single record with values no longer than this is shown in two columns.
MAX_PAIRED_VALUE_LENGTH = 13
NUMERIC_TYPES = ("money", "integer", "percent")


def build_record_blocks(dimension: ReportDimension, translator: Translator) -> list[Block]:
    """A note names the most frequent source; a record from another source names its own."""
    records = dimension.records
    [(main_source, _)] = Counter(
        _describe_source(record, translator) for record in records
    ).most_common(1)
    source_note = translator.get_text(
        "labelled_value", label=translator.get_text("records.source"), value=main_source
    )
    if dimension.coverage_state == "stale":
        qualifier = translator.get_text("coverage.stale")
        source_note = translator.get_text("qualified_value", value=source_note, qualifier=qualifier)
    content = (
        _build_fact_list(_list_facts(records[0], dimension.fields, main_source, translator))
        if len(records) == 1
        else _build_table(dimension, main_source, translator)
    )
    return [Paragraph(Text(source_note, "muted"), is_small=True), content]


def _build_fact_list(facts: list[Fact]) -> FactList:
    if all(len(fact.value.value) <= MAX_PAIRED_VALUE_LENGTH for fact in facts):
        return FactList(facts, column_count=2, label_ratio=0.48)
    return FactList(facts)


def _build_table(dimension: ReportDimension, main_source: str, translator: Translator) -> Table:
    column_fields = _select_column_fields(dimension, translator)
    detail_fields = [field for field in dimension.fields if field not in column_fields]
    columns = [Column(translator.get_text("records.number"))] + [
        Column(
            translator.get_label(field.label),
            is_numeric=field.type in NUMERIC_TYPES and field.key != dimension.title_field,
        )
        for field in column_fields
    ]
    rows = []
    for number, record in enumerate(dimension.records, start=1):
        cells = [Text(_format_value(record, field, translator)) for field in column_fields]
        details = tuple(
            translator.get_text("labelled_value", label=fact.label, value=fact.value.value)
            for fact in _list_facts(record, detail_fields, main_source, translator)
        )
        rows.append(Row([Text(str(number), "muted"), *cells], details))
    return Table(columns, rows)


def _select_column_fields(
    dimension: ReportDimension, translator: Translator
) -> list[FieldDescription]:
    """Prefer the title, then amounts, dates, status and preview fields, then short fields."""
    lengths = {}
    for field in dimension.fields:
        records = [record for record in dimension.records if field.key in record.payload]
        if records:
            lengths[field.key] = fmean(
                len(_format_value(record, field, translator)) for record in records
            )
    money_keys = [field.key for field in dimension.fields if field.type == "money"]
    preferred_keys = {
        dimension.date_field,
        dimension.status_field,
        *dimension.preview_fields,
        *money_keys,
    }
    selected_keys = [dimension.title_field]
    row_length = min(lengths.pop(dimension.title_field, 0), MAX_CELL_LENGTH)
    for key in sorted(lengths, key=lambda key: (key not in preferred_keys, lengths[key])):
        if lengths[key] <= min(MAX_CELL_LENGTH, MAX_ROW_LENGTH - row_length):
            selected_keys.append(key)
            row_length += lengths[key]
    return [field for field in dimension.fields if field.key in selected_keys[:MAX_COLUMN_COUNT]]


def _list_facts(
    record: Record, fields: list[FieldDescription], main_source: str, translator: Translator
) -> list[Fact]:
    facts = [
        Fact(translator.get_label(field.label), Text(_format_value(record, field, translator)))
        for field in fields
        if field.key in record.payload
    ]
    if record.removal_reason is not None:
        removal = translator.get_text(f"removal.{record.removal_reason}")
        facts.append(Fact(translator.get_text("records.removal"), Text(removal)))
    if (source := _describe_source(record, translator)) != main_source:
        facts.append(Fact(translator.get_text("records.source"), Text(source)))
    return facts


def _describe_source(record: Record, translator: Translator) -> str:
    return translator.get_text("records.source_as_of", source=record.source, as_of=record.as_of)


def _format_value(record: Record, field: FieldDescription, translator: Translator) -> str:
    value = record.payload.get(field.key)
    if value is None:
        return UNKNOWN_VALUE
    if isinstance(value, Money):
        return translator.format_money(value)
    if isinstance(value, LocalizedText):
        return translator.get_label(value)
    if field.type == "percent":
        return f"{value}%"
    # Four-digit integers stay ungrouped, since they include years.
    return f"{value:,}" if isinstance(value, int) and value >= 10_000 else str(value)
