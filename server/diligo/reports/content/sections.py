"""The chapter of one dimension group: an overview, then each dimension's records."""

from diligo.companies.catalogue import Tab
from diligo.reports.content.records import build_record_blocks
from diligo.reports.content.translations import Translator
from diligo.reports.document import Block, Chapter, Fact, FactList, Heading, Paragraph, Text, Tone
from diligo.reports.schemas import ReportDimension, ReportSection

SEVERITY_TONES: dict[str, Tone] = {"high": "high", "medium": "medium"}


def build_section_chapter(section: ReportSection, translator: Translator) -> Chapter:
    overview = [
        Fact(translator.get_label(dimension.label), _describe_result(dimension, translator))
        for dimension in section.dimensions
    ]
    blocks: list[Block] = [FactList(overview, column_count=2, label_ratio=0.62)]
    for dimension in section.dimensions:
        if dimension.records:
            blocks += _build_dimension_blocks(dimension, translator)
    return Chapter(translator.get_text(f"group.{section.group}"), blocks)


def _describe_result(dimension: ReportDimension, translator: Translator) -> Text:
    if dimension.total_count:
        severity = dimension.severity if dimension.tab == Tab.RISK else "info"
        tone = SEVERITY_TONES.get(severity, "default")
        return Text(_describe_count(dimension, translator), tone, is_bold=True)
    if dimension.is_undetermined:
        return Text(translator.get_text("records.undetermined"), "muted")
    if dimension.is_truncated:
        return Text(translator.get_text("records.partial"), "muted")
    if dimension.coverage_state == "current":
        return Text(translator.get_text("records.none"))
    return Text(translator.get_text(f"coverage.{dimension.coverage_state}"), "muted")


def _describe_count(dimension: ReportDimension, translator: Translator) -> str:
    if dimension.is_partial:
        return translator.get_text("records.minimum", count=dimension.total_count)
    key = "records.one" if dimension.total_count == 1 else "records.many"
    return translator.get_text(key, count=dimension.total_count)


def _build_dimension_blocks(dimension: ReportDimension, translator: Translator) -> list[Block]:
    heading = Heading(
        translator.get_label(dimension.label),
        _describe_count(dimension, translator),
        is_in_contents=True,
    )
    blocks: list[Block] = [heading]
    if len(dimension.records) < dimension.total_count:
        notice = translator.get_text(
            "records.truncated",
            listed_count=len(dimension.records),
            total_count=dimension.total_count,
        )
        blocks.append(Paragraph(Text(notice, "medium"), is_small=True))
    return blocks + build_record_blocks(dimension, translator)
