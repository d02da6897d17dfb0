"""The risk timeline: records by year and severity, then the main events."""

from diligo.reports.content.translations import Translator
from diligo.reports.document import (
    UNKNOWN_VALUE,
    Block,
    Column,
    Heading,
    Paragraph,
    Row,
    Table,
    Text,
    TimelineChart,
    TimelineLane,
)
from diligo.reports.schemas import FindingSeverity, Timeline


def build_timeline_blocks(timeline: Timeline, translator: Translator) -> list[Block]:
    if timeline.total_count == 0:
        return []
    title, caption = translator.get_text("timeline.title"), translator.get_text("timeline.caption")
    blocks: list[Block] = [Heading(title, caption, is_in_contents=True)]
    if timeline.years:
        blocks.append(_build_chart(timeline, translator))
    counts = {
        "total": timeline.total_count,
        "earlier": timeline.earlier_count,
        "undated": timeline.undated_count,
        "events": len(timeline.events),
    }
    note = translator.join_sentences(
        translator.get_text(f"timeline.{key}", count=count)
        for key, count in counts.items()
        if count
    )
    blocks.append(Paragraph(Text(note, "muted"), is_small=True))
    if timeline.events:
        blocks.append(_build_event_table(timeline, translator))
    return blocks


def _build_chart(timeline: Timeline, translator: Translator) -> TimelineChart:
    counts_by_severity: dict[FindingSeverity, list[int]] = {
        "high": [year.high_count for year in timeline.years],
        "medium": [year.medium_count for year in timeline.years],
        "low": [year.low_count for year in timeline.years],
    }
    lanes = [
        TimelineLane(
            translator.describe_severity(severity).value,
            translator.describe_severity(severity).tone,
            counts,
        )
        for severity, counts in counts_by_severity.items()
    ]
    periods = [str(year.year) for year in timeline.years]
    table = Table(
        [Column(translator.get_text("timeline.severity"))]
        + [Column(period, is_numeric=True) for period in periods],
        [Row([Text(lane.label), *(Text(str(count)) for count in lane.counts)]) for lane in lanes],
    )
    return TimelineChart(periods, lanes, table)


def _build_event_table(timeline: Timeline, translator: Translator) -> Table:
    columns = [
        Column(translator.get_text(f"timeline.{key}"), is_numeric=key == "amount")
        for key in ("date", "severity", "event", "record", "amount")
    ]
    rows = [
        Row(
            [
                Text(str(event.date)),
                translator.describe_severity(event.severity),
                Text(translator.get_label(event.label)),
                Text(event.title),
                Text(translator.format_money(event.amount) if event.amount else UNKNOWN_VALUE),
            ]
        )
        for event in timeline.events
    ]
    return Table(columns, rows)
