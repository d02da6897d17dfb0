"""The risk score, red flags and level. docs/risk.md states the rules."""

from diligo.companies.catalogue import get_catalogue, get_score_rules
from diligo.companies.coverage import CoverageByDimension
from diligo.companies.models import Company, CompanyRole, CompanyStatus
from diligo.companies.risk_counts import RiskCounts
from diligo.companies.schemas import (
    Coverage,
    CoverageState,
    LitigationRoles,
    RedFlag,
    RiskAssessment,
    RiskLevel,
    ScoreComponent,
)
from diligo.companies.status import is_in_liquidation
from diligo.schemas import LocalizedText

MAX_SCORE = 100
MIN_HIGH_SCORE = 60
MIN_MEDIUM_SCORE = 30

STATUS_FLAG_TEXTS = {
    CompanyStatus.REVOKED: LocalizedText(en="Business licence revoked", zh="营业执照已被吊销"),
    CompanyStatus.CANCELLED: LocalizedText(en="Registration cancelled", zh="登记已注销或撤销"),
}
LIQUIDATION_FLAG_TEXT = LocalizedText(en="Registered as in liquidation", zh="登记状态为清算中")


def assess_risk(
    company: Company, counts: RiskCounts, coverage: CoverageByDimension
) -> RiskAssessment:
    components = []
    claimant_points = 0
    for key, rule in get_score_rules().items():
        record_count = counts.count_scored_records(key)
        claimant_points += counts.count_scored_records(key, CompanyRole.CLAIMANT) * rule.weight
        components.append(
            ScoreComponent(
                dimension=key,
                record_count=record_count,
                weight=rule.weight,
                points=record_count * rule.weight,
                coverage_state=get_coverage_state(coverage[key]),
            )
        )
    points = sum(component.points for component in components)
    red_flags = _find_red_flags(company, counts)
    return RiskAssessment(
        score=min(points, MAX_SCORE),
        level=_classify_level(points - claimant_points, red_flags, components),
        components=components,
        litigation_roles=_count_litigation_roles(counts),
        red_flags=red_flags,
    )


def _count_litigation_roles(counts: RiskCounts) -> LitigationRoles:
    plaintiff_count = counts.count_scored_records("litigation", CompanyRole.CLAIMANT)
    defendant_count = counts.count_scored_records("litigation", CompanyRole.RESPONDENT)
    return LitigationRoles(
        plaintiff_count=plaintiff_count,
        defendant_count=defendant_count,
        other_count=counts.count_scored_records("litigation") - plaintiff_count - defendant_count,
    )


def _classify_level(
    points: int, red_flags: list[RedFlag], components: list[ScoreComponent]
) -> RiskLevel:
    if points >= MIN_HIGH_SCORE or any(flag.level == "high" for flag in red_flags):
        return "high"
    if points >= MIN_MEDIUM_SCORE or red_flags:
        return "medium"
    if any(component.coverage_state != "current" for component in components):
        return "incomplete"
    return "low"


def get_coverage_state(checks: list[Coverage]) -> CoverageState:
    if not checks:
        return "unchecked"
    return "stale" if all(check.is_stale for check in checks) else "current"


def _find_red_flags(company: Company, counts: RiskCounts) -> list[RedFlag]:
    """Return the red flags, high before medium, and otherwise in the catalogue's order."""
    red_flags = []
    status_text = STATUS_FLAG_TEXTS.get(company.status)
    if is_in_liquidation(company.status_text):
        status_text = LIQUIDATION_FLAG_TEXT
    if status_text:
        red_flags.append(
            RedFlag(
                dimension="business_registration", level="high", record_count=1, text=status_text
            )
        )
    for key, dimension in get_catalogue().items():
        if key not in counts.current or dimension.red_flag_level is None:
            continue
        roles = counts.current[key]
        if record_count := roles[CompanyRole.RESPONDENT] + roles[CompanyRole.UNKNOWN]:
            noun = "record" if record_count == 1 else "records"
            text = LocalizedText(
                en=f"{dimension.label.en}: {record_count:,} current {noun}",
                zh=f"{dimension.label.zh}：当前有{record_count:,}条记录",
            )
            level = dimension.red_flag_level
            red_flags.append(
                RedFlag(dimension=key, level=level, record_count=record_count, text=text)
            )
    return sorted(red_flags, key=lambda flag: flag.level != "high")
