"""Takes the snapshot of a company that a report shows."""

from collections import defaultdict
from datetime import date, datetime

from sqlmodel import Session

from diligo.companies.catalogue import Tab, get_catalogue
from diligo.companies.risk import get_coverage_state
from diligo.companies.schemas import DimensionSummary
from diligo.companies.service import begin_snapshot, describe_dimension, get_company
from diligo.ownership.profiles import build_profile
from diligo.reports.analysis.citations import load_cited_records
from diligo.reports.analysis.comparison import (
    Baseline,
    collect_fingerprints,
    compare_with_baseline,
    describe_key_facts,
)
from diligo.reports.analysis.evidence import Evidence, list_payload_dimensions, load_facts
from diligo.reports.analysis.findings import apply_rules, build_finding, list_questions
from diligo.reports.analysis.phrases import compose_text
from diligo.reports.analysis.summary import write_summary
from diligo.reports.analysis.timeline import build_timeline
from diligo.reports.schemas import (
    CoverageGap,
    ReportCompany,
    ReportDimension,
    ReportSection,
    ReportSnapshot,
    ReportSource,
)

MAX_RECORDS_PER_DIMENSION = 100
MAX_RECORD_COUNT = 800
SEVERITY_ORDER = ("high", "medium", "low", "info")


def build_snapshot(
    session: Session,
    credit_code: str,
    groups: list[Tab],
    now: datetime,
    baseline: Baseline | None = None,
) -> ReportSnapshot:
    """baseline is that of the user's previous report on the company."""
    begin_snapshot(session)
    registry_company = get_company(session, credit_code)
    profile = build_profile(session, registry_company, now, MAX_RECORDS_PER_DIMENSION)
    facts = load_facts(session, registry_company.id, list_payload_dimensions())
    evidence = Evidence(profile, facts)
    observations = apply_rules(evidence)
    findings = list(map(build_finding, observations))
    timeline = build_timeline(evidence, observations)
    comparison = compare_with_baseline(evidence, baseline) if baseline else None
    citations = [
        *(citation for finding in findings for citation in finding.citations),
        *(event.citation for event in timeline.events),
    ]
    if comparison:
        citations += [citation for change in comparison.dimensions for citation in change.citations]
    cited_dimensions = [
        _describe_dimension(evidence.dimensions[key].model_copy(update={"records": records}))
        for key, records in load_cited_records(session, evidence, citations).items()
    ]
    company = ReportCompany.model_validate(profile)
    dimensions = [_describe_dimension(summary) for summary in profile.dimensions]
    included_dimensions = [item for item in dimensions if item.tab in groups]
    # The level rests on the risk dimensions, so their sources and gaps are always stated.
    relevant_dimensions = [item for item in dimensions if item.tab in (*groups, Tab.RISK)]
    labels = {
        component.dimension: get_catalogue()[component.dimension].label
        for component in profile.risk.components
    }
    _limit_records(included_dimensions)
    return ReportSnapshot(
        generated_at=now,
        company=company,
        summary=write_summary(evidence, observations),
        risk=profile.risk,
        component_labels=labels,
        sections=[_build_section(Tab(group), included_dimensions) for group in groups],
        sources=_list_sources(company, [*relevant_dimensions, *cited_dimensions]),
        coverage_gaps=[
            _describe_gap(item, is_score_input=item.key in labels)
            for item in relevant_dimensions
            if item.coverage_state != "current" or item.is_truncated
        ],
        findings=findings,
        questions=list_questions(observations),
        timeline=timeline,
        comparison=comparison,
        ownership=profile.ownership,
        cited_records=cited_dimensions,
    )


def build_baseline(session: Session, report_id: str, snapshot: ReportSnapshot) -> Baseline:
    """Call this in the transaction that build_snapshot began."""
    facts = load_facts(session, get_company(session, snapshot.company.credit_code).id)
    return Baseline(
        report_id=report_id,
        generated_at=snapshot.generated_at,
        score=snapshot.risk.score,
        level=snapshot.risk.level,
        key_facts=describe_key_facts(snapshot.company, snapshot.ownership),
        fingerprints=collect_fingerprints(facts),
    )


def _describe_dimension(summary: DimensionSummary) -> ReportDimension:
    return ReportDimension(
        **dict(describe_dimension(get_catalogue()[summary.key])),
        total_count=summary.count,
        is_truncated=summary.is_truncated,
        is_undetermined=summary.is_undetermined,
        coverage=summary.coverage,
        coverage_state=get_coverage_state(summary.coverage),
        records=summary.records,
    )


def _describe_gap(dimension: ReportDimension, is_score_input: bool) -> CoverageGap:
    label = dimension.label
    return CoverageGap(
        key=dimension.key,
        group=dimension.tab,
        label=compose_text("partly_checked", label=label) if dimension.is_partial else label,
        state="stale" if dimension.coverage_state == "stale" else "unchecked",
        is_score_input=is_score_input,
    )


def _limit_records(dimensions: list[ReportDimension]) -> None:
    """Keep each dimension's first record, then fill up to MAX_RECORD_COUNT, risk first."""
    listed_dimensions = sorted(
        (item for item in dimensions if item.records),
        key=lambda item: (item.tab != Tab.RISK, SEVERITY_ORDER.index(item.severity)),
    )
    remaining_count = MAX_RECORD_COUNT - len(listed_dimensions)
    for dimension in listed_dimensions:
        dimension.records = dimension.records[: 1 + remaining_count]
        remaining_count -= len(dimension.records) - 1


def _build_section(group: Tab, dimensions: list[ReportDimension]) -> ReportSection:
    group_dimensions = [item for item in dimensions if item.tab == group]
    total_count = sum(item.total_count for item in group_dimensions)
    return ReportSection(group=group, total_count=total_count, dimensions=group_dimensions)


def _list_sources(company: ReportCompany, dimensions: list[ReportDimension]) -> list[ReportSource]:
    dates: dict[str, set[date]] = defaultdict(set, {company.source: {company.as_of}})
    keys: dict[str, set[str]] = defaultdict(set, {company.source: {"business_registration"}})
    for dimension in dimensions:
        citations = [(check.source, check.as_of) for check in dimension.coverage]
        citations += [(record.source, record.as_of) for record in dimension.records]
        for source, as_of in citations:
            dates[source].add(as_of)
            keys[source].add(dimension.key)
    return [
        ReportSource(
            name=source,
            earliest_as_of=min(source_dates),
            latest_as_of=max(source_dates),
            dimension_count=len(keys[source]),
        )
        for source, source_dates in dates.items()
    ]
