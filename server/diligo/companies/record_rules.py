"""Applies the catalogue's resolution and role rules to a record's payload."""

import re
from collections.abc import Collection, Mapping
from datetime import date
from typing import Any

from diligo.companies.catalogue import Dimension
from diligo.companies.models import CompanyRole
from diligo.companies.normalization import normalize_text

# A counterclaimant (反诉原告) is the defendant of the original claim. Terms that map to UNKNOWN
# name a stage or a side in an appeal, which does not tell who brought the case.
TERMS_BY_ROLE = {
    CompanyRole.RESPONDENT: [
        *("被告", "被告人", "被告单位", "被申请人", "被执行人", "被申请执行人", "被起诉人"),
        *("反诉原告", "反诉被告", "债务人", "defendant", "respondent"),
    ],
    CompanyRole.CLAIMANT: [
        *("原告", "申请人", "申请执行人", "起诉人", "自诉人", "债权人", "plaintiff", "claimant"),
    ],
    CompanyRole.THIRD_PARTY: ["第三人", "案外人", "thirdparty"],
    CompanyRole.UNKNOWN: [
        *("上诉人", "被上诉人", "再审申请人", "再审被申请人", "申请再审人", "申诉人", "被申诉人"),
        *("原审", "一审", "二审", "本诉"),
    ],
}
ROLES_BY_TERM = {term: role for role, terms in TERMS_BY_ROLE.items() for term in terms}
ROLE_TERM_PATTERN = re.compile("|".join(sorted(ROLES_BY_TERM, key=len, reverse=True)))
PARTY_SEPARATOR_PATTERN = re.compile(r"[、,，;；/\n]")


def is_resolved(dimension: Dimension, payload: Mapping[str, Any], today: date) -> bool:
    rule = dimension.resolution
    if rule is None:
        return False
    resolution_date = get_resolution_date(dimension, payload)
    if resolution_date and resolution_date <= today:
        return True
    return _get_normalized_value(payload, dimension.status_field) in rule.wordings


def get_resolution_date(dimension: Dimension, payload: Mapping[str, Any]) -> date | None:
    """Return the removal date that the source states, which may lie in the future."""
    field = dimension.resolution.date_field if dimension.resolution else None
    return date.fromisoformat(payload[field]) if field and field in payload else None


def classify_company_role(
    dimension: Dimension, payload: Mapping[str, Any], normalized_company_names: Collection[str]
) -> CompanyRole:
    """Return the company's side. normalized_company_names has its current and former names."""
    rule = dimension.role
    if rule is None:
        return CompanyRole.UNKNOWN
    if rule.wording_field:
        return _classify_role_wording(_get_normalized_value(payload, rule.wording_field))

    respondents = _get_normalized_value(payload, rule.respondent_field)
    if not respondents:
        # An applicant without a named respondent may have filed for its own bankruptcy.
        return CompanyRole.UNKNOWN
    if any(name in respondents for name in normalized_company_names):
        return CompanyRole.RESPONDENT
    for role, field in [
        (CompanyRole.CLAIMANT, rule.claimant_field),
        (CompanyRole.THIRD_PARTY, rule.third_party_field),
    ]:
        value = payload.get(field or "", "")
        parties = [value, *PARTY_SEPARATOR_PATTERN.split(value)]
        if any(normalize_text(party) in normalized_company_names for party in parties):
            return role
    return CompanyRole.UNKNOWN


def _classify_role_wording(wording: str) -> CompanyRole:
    """Return the most adverse role in wording, or UNKNOWN unless all of it is recognized."""
    terms = ROLE_TERM_PATTERN.findall(wording)
    if "".join(terms) != wording:
        return CompanyRole.UNKNOWN
    roles = {ROLES_BY_TERM[term] for term in terms}
    return next((role for role in TERMS_BY_ROLE if role in roles), CompanyRole.UNKNOWN)


def _get_normalized_value(payload: Mapping[str, Any], field: str | None) -> str:
    return normalize_text(payload.get(field or "", ""))
