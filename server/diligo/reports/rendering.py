"""The functions that run in the process pool."""

from diligo.companies.catalogue import get_catalogue
from diligo.reports.content.outline import build_document
from diligo.reports.content.translations import load_texts
from diligo.reports.document import Document
from diligo.reports.financial.outline import build_financial_document
from diligo.reports.pdf.renderer import render_pdf
from diligo.reports.pdf.typography import register_fonts
from diligo.reports.schemas import FinancialSnapshot, ReportKind, ReportSnapshot
from diligo.reports.word.renderer import render_word
from diligo.schemas import Language


def warm_up_renderer() -> None:
    register_fonts()
    load_texts()
    get_catalogue()


def render_report_pdf(
    snapshot_json: str, language: Language, report_id: str, kind: ReportKind
) -> bytes:
    return render_pdf(_build_report(snapshot_json, language, report_id, kind))


def render_report_word(
    snapshot_json: str, language: Language, report_id: str, kind: ReportKind
) -> bytes:
    return render_word(_build_report(snapshot_json, language, report_id, kind), language)


def _build_report(
    snapshot_json: str, language: Language, report_id: str, kind: ReportKind
) -> Document:
    if kind == ReportKind.FINANCIAL:
        snapshot = FinancialSnapshot.model_validate_json(snapshot_json)
        return build_financial_document(snapshot, language, report_id)
    return build_document(ReportSnapshot.model_validate_json(snapshot_json), language, report_id)
