"""Lays out a review as three sheets: the companies, their changes and the notes."""

from pathlib import Path

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import get_catalogue, get_score_rules
from diligo.companies.risk import get_coverage_state
from diligo.companies.schemas import RiskLevel
from diligo.monitoring.export.review import Review, ReviewedCompany
from diligo.monitoring.export.workbook import CellValue, FilledText, Sheet
from diligo.monitoring.schemas import AlertPublic
from diligo.reports.content.translations import Translator
from diligo.schemas import Language
from diligo.texts import load_text_files

TEXTS_PATH = Path(__file__).with_name("texts.yaml")
LEVEL_COLORS: dict[RiskLevel, str] = {
    "high": "FAD9D6",
    "medium": "FFE6C7",
    "incomplete": "E4E6EA",
    "low": "D9F0E3",
}
IDENTITY_WIDTHS = {"company": 36, "credit_code": 23}
COMPANY_WIDTHS = IDENTITY_WIDTHS | {
    "status": 14,
    "level": 17,
    "score": 12,
    "red_flags": 46,
    "unchecked": 46,
    "stale": 36,
    "change_count": 14,
    "high_count": 14,
    "period": 23,
    "watched_on": 16,
    "registration_as_of": 16,
}
AS_OF_WIDTH = 18
CHANGE_WIDTHS = IDENTITY_WIDTHS | {
    "detected_at": 18,
    "event_date": 13,
    "dimension": 26,
    "severity": 12,
    "summary": 60,
    "values": 50,
    "remark": 32,
}
NOTE_WIDTHS = {"item": 26, "detail": 100}


class ExportTranslator(Translator):
    """Adds the export's texts to those that it shares with reports."""

    def get_text(self, key: str, **values: object) -> str:
        if text := load_text_files(TEXTS_PATH).get(key):
            return self.get_label(text).format(**values)
        return super().get_text(key, **values)

    def get_columns(self, widths: dict[str, int]) -> list[tuple[str, int]]:
        return [(self.get_text(f"column.{key}"), width) for key, width in widths.items()]

    def get_dimension_label(self, key: str) -> str:
        return self.get_label(get_catalogue()[key].label)


def build_sheets(review: Review, language: Language) -> list[Sheet]:
    translator = ExportTranslator(language)
    as_of_columns = [
        (translator.get_text("column.dimension_as_of", label=label), AS_OF_WIDTH)
        for label in map(translator.get_dimension_label, get_score_rules())
    ]
    alerts = [alert for item in review.companies for alert in item.alerts]
    return [
        Sheet(
            translator.get_text("companies.title"),
            translator.get_columns(COMPANY_WIDTHS) + as_of_columns,
            [_build_company_row(translator, review, item) for item in review.companies],
        ),
        Sheet(
            translator.get_text("changes.title"),
            translator.get_columns(CHANGE_WIDTHS),
            [_build_change_row(translator, alert) for alert in alerts],
        ),
        Sheet(
            translator.get_text("notes.title"),
            translator.get_columns(NOTE_WIDTHS),
            _build_note_rows(translator, review),
        ),
    ]


def _build_company_row(
    translator: ExportTranslator, review: Review, item: ReviewedCompany
) -> list[CellValue]:
    company, risk = item.company, item.risk
    states = {
        translator.get_dimension_label(key): get_coverage_state(item.coverage[key])
        for key, dimension in get_catalogue().items()
        if key in get_score_rules() or dimension.red_flag_level
    }
    is_fully_checked = all(state == "current" for state in states.values())
    has_score = risk.score > 0 or any(item.coverage[key] for key in get_score_rules())
    unchecked_text = translator.get_text("unchecked")
    watched_on = get_calendar_date(item.watched_at)
    period_key = "period.whole" if watched_on < review.first_day else "period.partial"
    status = translator.get_text(f"status.{company.status}")
    if company.status_text and company.status_text != status:
        status = translator.get_text("qualified_value", value=status, qualifier=company.status_text)
    return [
        company.name,
        company.credit_code,
        status,
        FilledText(translator.get_text(f"level.{risk.level}"), LEVEL_COLORS[risk.level]),
        risk.score if has_score else unchecked_text,
        "\n".join(translator.get_label(flag.text) for flag in risk.red_flags)
        or translator.get_text("red_flags.none" if is_fully_checked else "red_flags.unknown"),
        translator.join_items(label for label, state in states.items() if state == "unchecked"),
        translator.join_items(label for label, state in states.items() if state == "stale"),
        len(item.alerts),
        sum(alert.severity == "high" for alert in item.alerts),
        translator.get_text(period_key, date=watched_on),
        watched_on,
        company.as_of,
        *(
            max((check.as_of for check in item.coverage[key]), default=None) or unchecked_text
            for key in get_score_rules()
        ),
    ]


def _build_change_row(translator: ExportTranslator, alert: AlertPublic) -> list[CellValue]:
    not_stated_text = translator.get_text("not_stated")
    value_changes = [
        translator.get_text(
            "value_change",
            label=translator.get_label(change.label),
            before=translator.get_label(change.before) if change.before else not_stated_text,
            after=translator.get_label(change.after),
        )
        for change in alert.changes
    ]
    return [
        alert.company_name,
        alert.company_code,
        alert.occurred_at,
        alert.event_date or not_stated_text,
        translator.get_label(alert.dimension_label),
        translator.get_text(f"severity.{alert.severity}"),
        translator.get_label(alert.summary),
        "\n".join(value_changes),
        translator.get_text("historical") if alert.is_historical else None,
    ]


def _build_note_rows(translator: ExportTranslator, review: Review) -> list[list[CellValue]]:
    last_day = get_calendar_date(review.created_at)
    period = translator.get_text("date_range", start=review.first_day, end=last_day)
    return [
        [translator.get_text("notes.period"), period],
        [translator.get_text("notes.created"), review.created_at],
        [translator.get_text("column.level"), translator.get_text("notes.levels")],
        [translator.get_text("column.unchecked"), translator.get_text("notes.coverage")],
        [translator.get_text("column.change_count"), translator.get_text("notes.changes")],
    ]
