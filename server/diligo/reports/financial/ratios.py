"""The ratios as quartile charts and as calculations."""

from decimal import Decimal

from diligo.industry_benchmarks.ratios import format_ratio
from diligo.industry_benchmarks.schemas import QuartilePosition
from diligo.reports.content.translations import Translator
from diligo.reports.document import (
    UNKNOWN_VALUE,
    Column,
    ItemList,
    ListItem,
    Mark,
    QuartileBand,
    QuartileChart,
    Row,
    Table,
    Text,
    Tone,
)
from diligo.statements.analysis.schemas import Ratio

POSITION_TONES: dict[QuartilePosition, Tone] = {
    "top_quartile": "low",
    "better_than_median": "low",
    "at_median": "muted",
    "worse_than_median": "medium",
    "bottom_quartile": "high",
}
TABLE_COLUMNS = ("ratio", "position", "company", "p25", "median", "p75")


def format_amount(amount: Decimal | None) -> str:
    return UNKNOWN_VALUE if amount is None else f"{amount:z,.2f}"


def build_comparison(ratios: list[Ratio], translator: Translator) -> QuartileChart:
    captions = [
        translator.get_label(ratio.benchmark.caption) if ratio.benchmark else None
        for ratio in ratios
    ]
    markers = {
        caption: f"[{number}]"
        for number, caption in enumerate(dict.fromkeys(filter(None, captions)), start=1)
    }
    no_benchmark = translator.get_text("financial.no_benchmark")
    bands = [
        _build_band(ratio, markers[caption] if caption else no_benchmark, translator)
        for ratio, caption in zip(ratios, captions, strict=True)
    ]
    columns = [
        Column(translator.get_text(f"financial.column.{key}"), is_numeric=index >= 2)
        for index, key in enumerate(TABLE_COLUMNS)
    ]
    company, band, median = (
        translator.get_text(f"financial.column.{key}") for key in ("company", "band", "median")
    )
    table = Table(columns, [_build_row(item) for item in bands])
    footnotes = [f"{marker} {caption}" for caption, marker in markers.items()]
    return QuartileChart(bands, (company, band, median), footnotes, table)


def build_calculations(ratios: list[Ratio], translator: Translator) -> ItemList:
    items = []
    for number, ratio in enumerate(ratios, start=1):
        notes = [Text(_describe_calculation(ratio, translator), "muted")]
        if remarks := translator.join_sentences(map(translator.get_label, ratio.remarks)):
            notes.append(Text(remarks, "medium" if ratio.is_unreliable else "muted"))
        title = translator.get_text(
            "labelled_value",
            label=translator.get_label(ratio.label),
            value=_describe_value(ratio, translator).value,
        )
        items.append(ListItem(str(number), Text(title, is_bold=True), notes=tuple(notes)))
    return ItemList(items)


def _describe_calculation(ratio: Ratio, translator: Translator) -> str:
    formula = translator.get_label(ratio.formula)
    if any(operand.value is None for operand in ratio.operands):
        return formula
    amounts = {operand.key: format_amount(operand.value) for operand in ratio.operands}
    return f"{formula} = {ratio.expression.format(**amounts)}"


def _describe_value(ratio: Ratio, translator: Translator) -> Text:
    if ratio.value is None:
        return Text(translator.get_text("financial.unavailable"), "muted")
    return Text(format_ratio(ratio.value, ratio.format), is_bold=True)


def _describe_position(ratio: Ratio, translator: Translator) -> Text:
    if ratio.is_unreliable:
        return Text(translator.get_text("financial.unreliable"), "medium", is_bold=True)
    if ratio.unavailable_reason:
        return Text(translator.get_text(f"financial.reason.{ratio.unavailable_reason}"), "muted")
    if ratio.position is None:
        return Text("")
    text = translator.get_text(f"financial.position.{ratio.position}")
    return Text(text, POSITION_TONES[ratio.position], is_bold=True)


def _build_band(ratio: Ratio, note: str, translator: Translator) -> QuartileBand:
    benchmark = ratio.benchmark
    quartiles = [benchmark.p25, benchmark.median, benchmark.p75] if benchmark else []
    label = translator.get_label(ratio.label)
    if ratio.notes:
        notes = translator.join_items(
            translator.get_text(f"financial.note.{item}") for item in ratio.notes
        )
        label = translator.get_text("qualified_value", value=label, qualifier=notes)
    return QuartileBand(
        label=label,
        value=_describe_value(ratio, translator),
        position=_describe_position(ratio, translator),
        company_value=float(ratio.value) if ratio.position and ratio.value is not None else None,
        quartiles=[Mark(float(value), format_ratio(value, ratio.format)) for value in quartiles],
        note=note,
    )


def _build_row(band: QuartileBand) -> Row:
    if not band.quartiles:
        position = band.position if band.position.value else Text(band.note, "muted")
        return Row([Text(band.label), position, band.value, *[Text(UNKNOWN_VALUE)] * 3])
    quartiles = [Text(mark.label) for mark in band.quartiles]
    return Row([Text(f"{band.label} {band.note}"), band.position, band.value, *quartiles])
