"""Turns a financial snapshot into a document."""

from diligo.industry_benchmarks.ratios import format_ratio
from diligo.reports.content.translations import Translator
from diligo.reports.document import (
    UNKNOWN_VALUE,
    Block,
    Chapter,
    Column,
    Document,
    Fact,
    FactList,
    Heading,
    ItemList,
    ListItem,
    Paragraph,
    Row,
    Table,
    Text,
    Tone,
)
from diligo.reports.financial.ratios import build_calculations, build_comparison, format_amount
from diligo.reports.financial.snapshot import describe_balance, describe_no_signs
from diligo.reports.schemas import FinancialSnapshot
from diligo.schemas import Language, LocalizedText
from diligo.statements.analysis.phrases import describe_amount, describe_period
from diligo.statements.analysis.schemas import Analysis, TrendPoint
from diligo.statements.recognition.accounts import ACCOUNTS

KEY_RATIO_COUNT = 5
MAX_TREND_PERIOD_COUNT = 5
KEY_FIGURE_CODES = (
    "revenue",
    "total_assets",
    "net_profit",
    "total_liabilities",
    "operating_cash_flow",
    "total_equity",
)
TREND_CODES = ("revenue", "net_profit", "operating_cash_flow", "total_assets")
BALANCE_TONES: dict[str, Tone] = {"balanced": "low", "unbalanced": "high", "unknown": "medium"}


def build_financial_document(
    snapshot: FinancialSnapshot, language: Language, report_id: str
) -> Document:
    translator, analysis = Translator(language), snapshot.analysis
    time = translator.format_time(snapshot.generated_at)
    industry = translator.get_label(analysis.industry) if analysis.industry else UNKNOWN_VALUE
    cover_values = {
        "company.credit_code": analysis.company_code,
        "financial.industry": industry,
        "financial.period": _format_period(analysis.period, translator),
        "cover.generated": time,
        "cover.report_id": report_id.upper(),
    }
    chapters: dict[str, list[Block]] = {
        "signs": _build_warning_signs(analysis, translator),
        "further_ratios": [build_comparison(analysis.ratios[KEY_RATIO_COUNT:], translator)],
        "trend": _build_trend(analysis, translator),
        "calculations": [
            _build_note("financial.calculations.note", analysis, translator),
            build_calculations(analysis.ratios, translator),
        ],
        "items": _build_items(analysis, translator),
    }
    return Document(
        title=translator.get_text("financial.title"),
        company_name=analysis.company_name,
        generated_at=snapshot.generated_at,
        cover_facts=[
            Fact(translator.get_text(key), Text(value)) for key, value in cover_values.items()
        ],
        cover_note=translator.get_text("financial.cover_note"),
        footer=translator.get_text("footer", time=time),
        summary=_build_summary(snapshot, translator),
        contents_title=translator.get_text("contents"),
        chapters=[
            Chapter(translator.get_text(f"financial.{key}.title"), blocks)
            for key, blocks in chapters.items()
        ],
    )


def _build_summary(snapshot: FinancialSnapshot, translator: Translator) -> Chapter:
    analysis = snapshot.analysis
    amounts = {
        item.code: translator.get_label(describe_amount(item.value, analysis.currency))
        for item in analysis.items
        if item.value is not None
    }
    missing_text = Text(translator.get_text("financial.not_provided"), "muted")
    facts = [
        Fact(
            ACCOUNTS[code].label[translator.language],
            Text(amounts[code], is_bold=True) if code in amounts else missing_text,
        )
        for code in KEY_FIGURE_CODES
    ]
    balance_tone = BALANCE_TONES[analysis.balance_check.state]
    blocks: list[Block] = [
        Paragraph(Text(translator.get_label(snapshot.summary))),
        Heading(
            translator.get_text("financial.key_figures"),
            _format_period(analysis.period, translator),
        ),
        FactList(facts, column_count=2, label_ratio=0.52),
        Paragraph(Text(describe_balance(analysis, translator), balance_tone), is_small=True),
        Heading(translator.get_text("financial.key_ratios")),
        build_comparison(analysis.ratios[:KEY_RATIO_COUNT], translator),
    ]
    return Chapter(translator.get_text("summary.title"), blocks)


def _build_warning_signs(analysis: Analysis, translator: Translator) -> list[Block]:
    items = []
    for number, sign in enumerate(analysis.warning_signs, start=1):
        advice = translator.get_text("financial.advice", advice=translator.get_label(sign.advice))
        items.append(
            ListItem(
                str(number),
                Text(translator.get_label(sign.title), is_bold=True),
                translator.describe_severity(sign.severity),
                (Text(translator.get_label(sign.text)), Text(advice, "muted")),
            )
        )
    block = ItemList(items) if items else Paragraph(Text(describe_no_signs(analysis, translator)))
    return [block, *_build_optional_note(analysis.unchecked_note, translator)]


def _build_trend(analysis: Analysis, translator: Translator) -> list[Block]:
    points = _select_points(analysis)
    notes = _build_optional_note(analysis.trend.note, translator)
    if len(points) == 1:
        return [Paragraph(Text(translator.get_text("financial.trend.single"))), *notes]
    values_by_label = {
        ACCOUNTS[code].label[translator.language]: [
            format_amount(getattr(point, code)) for point in points
        ]
        for code in TREND_CODES
    }
    for ratio in analysis.ratios[:KEY_RATIO_COUNT]:
        values = [point.ratios.get(ratio.key) for point in points]
        values_by_label[translator.get_label(ratio.label)] = [
            UNKNOWN_VALUE if value is None else format_ratio(value, ratio.format)
            for value in values
        ]
    columns = [
        Column(translator.get_text("financial.column.item")),
        *(Column(_format_period(point.period, translator), is_numeric=True) for point in points),
    ]
    rows = [Row([Text(label), *map(Text, values)]) for label, values in values_by_label.items()]
    unit_note = _build_note("financial.trend.note", analysis, translator)
    return [Table(columns, rows), unit_note, *notes]


def _select_points(analysis: Analysis) -> list[TrendPoint]:
    """Return the latest points that fit the page and include the report's period."""
    points = analysis.trend.points
    index = [point.statement_id for point in points].index(analysis.statement_id)
    start = min(index, max(0, len(points) - MAX_TREND_PERIOD_COUNT))
    return points[start : start + MAX_TREND_PERIOD_COUNT]


def _build_items(analysis: Analysis, translator: Translator) -> list[Block]:
    columns = [
        Column(translator.get_text(f"financial.column.{key}"), is_numeric=index >= 2)
        for index, key in enumerate(("item", "origin", "value", "prior_value"))
    ]
    rows = [
        Row(
            [
                Text(translator.get_label(item.label)),
                Text(translator.get_text(f"financial.origin.{item.origin}"), "muted"),
                Text(format_amount(item.value)),
                Text(format_amount(item.prior_value)),
            ]
        )
        for item in analysis.items
    ]
    note = _build_note("financial.items.note", analysis, translator)
    return [Table(columns, rows), note]


def _format_period(period: str, translator: Translator) -> str:
    return translator.get_label(describe_period(period))


def _build_note(key: str, analysis: Analysis, translator: Translator) -> Paragraph:
    """Return the note key, after the unit of the amounts that it describes."""
    unit_key = "financial.unit.yuan" if analysis.currency == "CNY" else "financial.unit.other"
    unit = translator.get_text(unit_key, currency=analysis.currency)
    text = translator.join_sentences([unit, translator.get_text(key)])
    return Paragraph(Text(text, "muted"), is_small=True)


def _build_optional_note(note: LocalizedText | None, translator: Translator) -> list[Block]:
    return [Paragraph(Text(translator.get_label(note), "medium"), is_small=True)] if note else []
