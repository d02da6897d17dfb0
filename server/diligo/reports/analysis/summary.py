"""The few sentences that open a report."""

from diligo.companies.risk import MIN_HIGH_SCORE, MIN_MEDIUM_SCORE
from diligo.reports.analysis.evidence import Evidence
from diligo.reports.analysis.observations import Observation
from diligo.reports.analysis.phrases import (
    EMPTY_TEXT,
    compose_optional_text,
    compose_text,
    enumerate_values,
    join_texts,
    lowercase_initial,
)
from diligo.schemas import LocalizedText

MAX_CONCERN_COUNT = 3
# These findings appear in full instead of by title.
QUOTED_KEYS = ("enforcement_total", "branch", "unknown_head_office", "coverage_gaps")


def write_summary(evidence: Evidence, observations: list[Observation]) -> LocalizedText:
    texts = {item.key: item.text for item in observations if item.key in QUOTED_KEYS}
    is_clean = all(item.severity in ("low", "favorable") for item in observations)
    sentences = [
        _describe_level(evidence),
        *(texts[key] for key in QUOTED_KEYS if key in texts),
        *(item.text for item in observations if is_clean and item.key == "clean_record"),
        _describe_concerns(observations, has_quoted_debts="enforcement_total" in texts),
        _describe_controller(evidence),
    ]
    return join_texts(sentences, "sentence")


def _describe_level(evidence: Evidence) -> LocalizedText:
    risk = evidence.profile.risk
    claimant_count = risk.litigation_roles.plaintiff_count
    if risk.level == "incomplete":
        return compose_text("summary.incomplete")
    min_score = MIN_HIGH_SCORE if risk.level == "high" else MIN_MEDIUM_SCORE
    if risk.red_flags and risk.score < min_score:
        reason = compose_text("summary.red_flags")
    elif risk.level != "high" and risk.score >= (
        MIN_MEDIUM_SCORE if risk.level == "low" else MIN_HIGH_SCORE
    ):
        reason = compose_optional_text("summary.claimant_points", claimant_count)
    else:
        reason = EMPTY_TEXT
    level = compose_text(f"level.{risk.level}")
    return compose_text("summary.level", level=level, score=risk.score, reason=reason)


def _describe_concerns(observations: list[Observation], has_quoted_debts: bool) -> LocalizedText:
    concerns = [
        item
        for item in observations
        if item.severity in ("high", "medium") and item.key not in QUOTED_KEYS
    ]
    if not concerns:
        minor_count = sum(
            item.severity == "low" and item.key not in QUOTED_KEYS for item in observations
        )
        return compose_optional_text("summary.minor_points", minor_count)
    titles = [lowercase_initial(item.title) for item in concerns[:MAX_CONCERN_COUNT]]
    return compose_text(
        "summary.further_concerns" if has_quoted_debts else "summary.concerns",
        count=len(titles),
        titles=enumerate_values(titles),
        others=compose_optional_text("summary.other_concerns", len(concerns) - len(titles)),
    )


def _describe_controller(evidence: Evidence) -> LocalizedText:
    if evidence.profile.is_branch:
        return EMPTY_TEXT
    controller = evidence.profile.ownership.controller
    if controller.party is None or controller.state == "not_determined":
        return compose_text("summary.controller.not_determined")
    state = "incomplete" if controller.is_incomplete else controller.state
    return compose_text(f"summary.controller.{state}", name=controller.party.name)
