"""Compares a company with the baseline that the user's previous report stored."""

from collections import Counter, defaultdict
from datetime import datetime

from pydantic import BaseModel

from diligo.adapters.clock import get_calendar_date
from diligo.companies.catalogue import Dimension, Tab, get_catalogue
from diligo.companies.models import RemovalReason
from diligo.companies.schemas import CompanySummary, Money, RiskLevel
from diligo.ownership.schemas import Ownership
from diligo.reports.analysis.evidence import Evidence, Fact
from diligo.reports.analysis.phrases import compose_optional_text, compose_text, enumerate_values
from diligo.reports.content.translations import Translator
from diligo.reports.schemas import DimensionChange, FactChange, ReportComparison
from diligo.schemas import LocalizedText

MAX_CITATION_COUNT = 3


class Baseline(BaseModel):
    """The state of every current record, whichever groups and records a report lists."""

    report_id: str
    generated_at: datetime
    score: int
    level: RiskLevel
    key_facts: dict[str, LocalizedText]
    # By dimension key and item id.
    fingerprints: dict[str, dict[str, str]]


def collect_fingerprints(facts: list[Fact]) -> dict[str, dict[str, str]]:
    fingerprints: dict[str, dict[str, str]] = defaultdict(dict)
    for fact in facts:
        if fact.removal_reason is None:
            fingerprints[fact.dimension][fact.item_id] = fact.fingerprint
    return fingerprints


def describe_key_facts(
    company: CompanySummary, ownership: Ownership | None
) -> dict[str, LocalizedText]:
    capital = None
    if company.registered_capital is not None and company.capital_currency:
        money = Money(amount=company.registered_capital, currency=company.capital_currency)
        capital = LocalizedText(
            en=Translator("en").format_money(money), zh=Translator("zh").format_compact_money(money)
        )
    controller = ownership.controller if ownership else None
    is_determined = controller and controller.state != "not_determined"
    values = {
        "name": company.name,
        "status": company.status_text,
        "representative": company.legal_rep,
        "capital": capital,
        "controller": controller.party.name
        if controller and controller.party and is_determined
        else None,
    }
    return {
        key: compose_text("value", value=value or compose_text("unknown_value"))
        for key, value in values.items()
    }


def compare_with_baseline(evidence: Evidence, baseline: Baseline) -> ReportComparison:
    reasons = {(fact.dimension, fact.item_id): fact.removal_reason for fact in evidence.facts}
    dimensions = sorted(get_catalogue().values(), key=lambda item: item.tab != Tab.RISK)
    changes = [
        change
        for dimension in dimensions
        if (change := _compare_dimension(dimension, evidence, baseline, reasons))
    ]
    facts = [
        FactChange(label=compose_text(f"key_fact.{key}"), before=before, after=after)
        for key, after in describe_key_facts(evidence.profile, evidence.profile.ownership).items()
        if (before := baseline.key_facts.get(key, after)) != after
    ]
    return ReportComparison(
        previous_report_id=baseline.report_id,
        previous_generated_at=baseline.generated_at,
        previous_score=baseline.score,
        previous_level=baseline.level,
        summary=_write_summary(evidence, baseline, changes),
        facts=facts,
        dimensions=changes,
    )


def _compare_dimension(
    dimension: Dimension,
    evidence: Evidence,
    baseline: Baseline,
    reasons: dict[tuple[str, str], RemovalReason | None],
) -> DimensionChange | None:
    previous = baseline.fingerprints.get(dimension.key, {})
    facts = evidence.get_facts(dimension.key)
    added = [fact for fact in facts if fact.item_id not in previous]
    changed = [
        fact for fact in facts if previous.get(fact.item_id, fact.fingerprint) != fact.fingerprint
    ]
    removed_ids = previous.keys() - {fact.item_id for fact in facts}
    if not (added or changed or removed_ids):
        return None
    removals = Counter(
        _classify_removal(dimension, reasons.get((dimension.key, item_id)))
        for item_id in removed_ids
    )
    counts = {"added": len(added), "changed": len(changed)} | {
        reason.value: removals[reason] for reason in RemovalReason
    }
    return DimensionChange(
        key=dimension.key,
        label=dimension.label,
        group=dimension.tab,
        added_count=len(added),
        changed_count=len(changed),
        removed_count=len(removed_ids),
        text=_describe_counts(counts),
        citations=[fact.citation for fact in [*added, *changed][:MAX_CITATION_COUNT]],
    )


def _classify_removal(dimension: Dimension, reason: RemovalReason | None) -> RemovalReason:
    if reason is None or (dimension.resolution and dimension.resolution.ends_publication_only):
        return RemovalReason.UNPUBLISHED
    return reason


def _describe_counts(counts: dict[str, int]) -> LocalizedText:
    return enumerate_values(
        [compose_optional_text(f"change.{key}", count) for key, count in counts.items() if count],
        "item",
    )


def _write_summary(
    evidence: Evidence, baseline: Baseline, changes: list[DimensionChange]
) -> LocalizedText:
    risk = evidence.profile.risk
    counts = _describe_counts(
        {
            "added": sum(change.added_count for change in changes),
            "changed": sum(change.changed_count for change in changes),
            "removed": sum(change.removed_count for change in changes),
        }
    )
    return compose_text(
        "comparison.summary",
        day=get_calendar_date(baseline.generated_at),
        score=_describe_transition("score", baseline.score, risk.score),
        level=_describe_transition(
            "level", compose_text(f"level.{baseline.level}"), compose_text(f"level.{risk.level}")
        ),
        records=compose_text(
            "comparison.records" if changes else "comparison.no_records", counts=counts
        ),
    )


def _describe_transition(subject: str, before: object, after: object) -> LocalizedText:
    state = "same" if before == after else "changed"
    return compose_text(f"comparison.{subject}.{state}", before=before, after=after)
