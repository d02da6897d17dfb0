"""Rules about the registration, capital, filings, licences and coverage."""

from datetime import date, timedelta

from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import CompanyStatus
from diligo.companies.normalization import normalize_text
from diligo.companies.risk_counts import subtract_years
from diligo.companies.status import is_in_liquidation
from diligo.reports.analysis.amounts import sum_amounts
from diligo.reports.analysis.evidence import Evidence, Fact, remove_duplicates
from diligo.reports.analysis.observations import Observation, Observations, cite_facts
from diligo.reports.analysis.phrases import enumerate_values, format_percentage, lowercase_initial
from diligo.reports.schemas import FindingSeverity
from diligo.schemas import LocalizedText

REGISTRATION = "business_registration"
LOW_PAID_IN_PERCENTAGE = 50
VERY_LOW_PAID_IN_PERCENTAGE = 20
ANNUAL_REPORT_YEAR_COUNT = 3
EXPIRY_NOTICE_PERIOD = timedelta(days=90)
EXPIRY_FIELDS = {"qualification_certificates": "expires_on", "administrative_licenses": "valid_to"}
CLEAN_RECORD_DIMENSIONS = (
    "dishonest_debtors",
    "enforcements",
    "abnormal_operations",
    "serious_violations",
)


def find_registration_status(evidence: Evidence) -> Observations:
    profile = evidence.profile
    severity: FindingSeverity = "high"
    if is_in_liquidation(profile.status_text):
        key = "in_liquidation"
    elif profile.status in (CompanyStatus.REVOKED, CompanyStatus.CANCELLED):
        key = profile.status.value
    elif profile.status != CompanyStatus.ACTIVE or profile.has_status_warning:
        key, severity = "irregular_status" if profile.status_text else "unknown_status", "medium"
    else:
        return
    values: dict[str, object] = {"status": profile.status_text, "as_of": profile.as_of}
    yield Observation(key, severity, REGISTRATION, evidence.get_facts(REGISTRATION), values)


def find_short_history(evidence: Evidence) -> Observations:
    founded_on = evidence.profile.founded_on
    if founded_on and founded_on > subtract_years(evidence.today, 1):
        yield Observation(
            "short_history",
            "low",
            REGISTRATION,
            evidence.get_facts(REGISTRATION),
            {"day": founded_on},
        )


def find_paid_in_capital(evidence: Evidence) -> Observations:
    facts = evidence.get_facts(REGISTRATION)[:1]
    capital = evidence.registered_capital
    total = sum_amounts(facts, "paid_in_capital")
    percentage = total.get_percentage(capital)
    if percentage is None:
        return
    if percentage < LOW_PAID_IN_PERCENTAGE:
        yield from cite_facts(
            "low_paid_in_capital",
            "medium" if percentage < VERY_LOW_PAID_IN_PERCENTAGE else "low",
            facts,
            paid=total.sums[0],
            capital=capital,
            percentage=format_percentage(percentage),
        )
    elif percentage >= 100 and evidence.is_checked(REGISTRATION):
        yield from cite_facts("fully_paid_capital", "favorable", facts, capital=capital)


def find_missing_annual_reports(evidence: Evidence) -> Observations:
    """A year's report is due on the next 30 June, and is missing only if checked after that."""
    key, profile = "annual_reports", evidence.profile
    if profile.status != CompanyStatus.ACTIVE or not evidence.is_checked(key):
        return
    checked_on = max(check.as_of for check in evidence.dimensions[key].coverage)
    due_year = checked_on.year - (1 if checked_on > date(checked_on.year, 6, 30) else 2)
    filed_years = {fact.payload.get("report_year", 0) for fact in evidence.get_facts(key)}
    # Years before the first report on record may be outside the source's range.
    first_year = min(filed_years, default=profile.founded_on.year if profile.founded_on else None)
    if first_year is None:
        return
    years = range(max(first_year, due_year - ANNUAL_REPORT_YEAR_COUNT + 1), due_year + 1)
    if missing_years := [str(year) for year in years if year not in filed_years]:
        yield Observation(
            "missing_annual_reports",
            "medium",
            key,
            [],
            {"years": enumerate_values(missing_years), "day": checked_on},
        )


def find_expiring_qualifications(evidence: Evidence) -> Observations:
    facts = [
        fact
        for key in EXPIRY_FIELDS
        if evidence.is_checked(key)
        for fact in evidence.get_facts(key)
    ]
    # A later certificate of the same name is the renewal.
    latest_facts = remove_duplicates(
        sorted(facts, key=_get_expiry_date, reverse=True), lambda fact: normalize_text(fact.title)
    )
    today = evidence.today
    periods: list[tuple[str, FindingSeverity, date, date]] = [
        ("expired_qualifications", "medium", subtract_years(today, 1), today - timedelta(days=1)),
        ("expiring_qualifications", "low", today, today + EXPIRY_NOTICE_PERIOD),
    ]
    for key, severity, start, end in periods:
        if matches := [
            fact for fact in reversed(latest_facts) if start <= _get_expiry_date(fact) <= end
        ]:
            yield from cite_facts(
                key, severity, matches, name=matches[0].title, day=_get_expiry_date(matches[0])
            )


def find_coverage_gaps(evidence: Evidence) -> Observations:
    if keys := evidence.profile.unchecked_dimensions:
        yield Observation(
            "coverage_gaps",
            "medium",
            keys[0],
            [],
            {"labels": _list_labels(keys, "and"), "count": len(keys)},
        )


def find_clean_record(evidence: Evidence) -> Observations:
    """A branch gets no such finding, because its debts may be enforced against its head office."""
    keys = [
        key
        for key in CLEAN_RECORD_DIMENSIONS
        if evidence.is_checked(key) and not evidence.get_facts(key)
    ]
    if keys and not evidence.profile.is_branch:
        day = min(max(check.as_of for check in evidence.dimensions[key].coverage) for key in keys)
        # The title of clean_record denies every adverse listing, not only those in keys.
        is_complete = (
            len(keys) == len(CLEAN_RECORD_DIMENSIONS) and not evidence.profile.risk.red_flags
        )
        yield Observation(
            "clean_record" if is_complete else "partly_clean_record",
            "favorable",
            keys[0],
            [],
            {"labels": _list_labels(keys, "or"), "day": day},
        )


def _list_labels(keys: list[str], conjunction_key: str) -> LocalizedText:
    return enumerate_values(
        [lowercase_initial(get_catalogue()[key].label) for key in keys], conjunction_key
    )


def _get_expiry_date(fact: Fact) -> date:
    return fact.get_date(EXPIRY_FIELDS[fact.dimension]) or date.max
