"""Rules about the head office, the controller, the parents and the subsidiaries."""

from diligo.companies.catalogue import get_catalogue
from diligo.ownership.schemas import Party
from diligo.reports.analysis.evidence import Evidence, Fact, remove_duplicates
from diligo.reports.analysis.observations import Observation, Observations, cite_facts
from diligo.reports.analysis.phrases import (
    compose_optional_text,
    compose_text,
    enumerate_values,
    lowercase_initial,
)
from diligo.reports.analysis.rules.changes import MAJORITY_PERCENTAGE
from diligo.reports.schemas import FindingSeverity
from diligo.schemas import LocalizedText

RELATED_RISKS = "related_party_risks"
MAX_NAMED_PARTY_COUNT = 3
MAX_NAMED_RISK_COUNT = 2
RISKY_LEVELS = ("high", "medium")


def find_head_office_risk(evidence: Evidence) -> Observations:
    if not evidence.profile.is_branch:
        return
    head_office = evidence.profile.head_office
    facts = evidence.get_listed_facts("head_office")
    if head_office is None or head_office.risk_level is None:
        name = compose_optional_text("aside", head_office and head_office.name)
        yield Observation("unknown_head_office", "medium", "head_office", facts, {"name": name})
        return
    severities: dict[str, FindingSeverity] = {"high": "high", "low": "low"}
    level = head_office.risk_level
    yield Observation(
        "branch",
        severities.get(level, "medium"),
        "head_office",
        facts,
        {"name": head_office.name, "level": compose_text(f"level.{level}")},
    )


def find_related_party_risks(evidence: Evidence) -> Observations:
    """Report each party once: as a controlling party, as a subsidiary or as another party."""
    controlling_parties = _select_risky_parties(_list_controlling_parties(evidence))
    subsidiaries = [
        party
        for party in _select_risky_parties(_list_subsidiaries(evidence))
        if party not in controlling_parties
    ]
    facts = evidence.get_listed_facts(RELATED_RISKS)
    groups: list[tuple[str, FindingSeverity, list[Party]]] = [
        ("controller_risk", "high", controlling_parties),
        ("subsidiary_risk", "medium", subsidiaries),
    ]
    reported_names = {evidence.profile.head_office.name} if evidence.profile.head_office else set()
    for key, highest_severity, parties in groups:
        if not parties:
            continue
        names = {party.name for party in parties}
        reported_names |= names
        descriptions: list[object] = [_describe_rated_party(party, facts) for party in parties]
        yield Observation(
            key,
            highest_severity if parties[0].risk_level == "high" else "medium",
            RELATED_RISKS,
            [fact for fact in facts if fact.title in names],
            _name_parties(descriptions),
        )
    yield from _report_red_flags([fact for fact in facts if fact.title not in reported_names])


def find_untraced_control(evidence: Evidence) -> Observations:
    ownership = evidence.profile.ownership
    if evidence.profile.is_branch:
        return
    facts = evidence.get_facts("top_shareholders" if ownership.is_top_ten else "shareholders")
    controller = ownership.controller
    if "over_100_percent" in ownership.warnings:
        yield from cite_facts("inconsistent_stakes", "medium", facts)
    elif controller.state == "not_determined" or controller.is_incomplete:
        party_name = controller.party.name if controller.party else None
        largest_first = sorted(facts, key=lambda fact: fact.title != party_name)
        yield from cite_facts("untraced_control", "low", largest_first)


def _describe_rated_party(party: Party, facts: list[Fact]) -> LocalizedText:
    """facts lists red flags first, so the first labels are the ones behind the level."""
    labels = [
        lowercase_initial(fact.payload["risk_dimension"])
        for fact in facts
        if fact.title == party.name
    ]
    return compose_text(
        "rated_party",
        name=party.name,
        level=compose_text(f"level.{party.risk_level}"),
        records=compose_optional_text(
            "party_records", labels and enumerate_values(labels[:MAX_NAMED_RISK_COUNT], "item")
        ),
    )


def _report_red_flags(facts: list[Fact]) -> Observations:
    """Ordinary lawsuits and penalties of a party outside the chain of control are omitted."""
    levels = {item.label.en: item.red_flag_level for item in get_catalogue().values()}
    high_flags, medium_flags = (
        [fact for fact in facts if levels[fact.payload["risk_dimension"].en] == level]
        for level in ("high", "medium")
    )
    flags = high_flags + medium_flags
    descriptions: list[object] = [
        compose_text(
            "flagged_party",
            name=fact.title,
            relationship=lowercase_initial(fact.payload["relationship"]),
            label=lowercase_initial(fact.payload["risk_dimension"]),
        )
        for fact in remove_duplicates(flags, lambda fact: fact.title)
    ]
    severity: FindingSeverity = "medium" if high_flags else "low"
    yield from cite_facts("related_party_risk", severity, flags, **_name_parties(descriptions))


def _list_controlling_parties(evidence: Evidence) -> list[Party]:
    if evidence.profile.ownership.controller.state == "not_determined":
        return []
    return [
        step.party
        for chain in evidence.profile.ownership.controller.chains
        for step in chain.steps[:-1]
    ]


def _list_subsidiaries(evidence: Evidence) -> list[Party]:
    graph = evidence.profile.ownership.neighborhood
    party_ids = {
        link.target_id
        for link in graph.links
        if link.source_id == graph.center_id and (link.share_ratio or 0) > MAJORITY_PERCENTAGE
    }
    return [party for party in graph.parties if party.id in party_ids]


def _select_risky_parties(parties: list[Party]) -> list[Party]:
    risky_parties = {party.id: party for party in parties if party.risk_level in RISKY_LEVELS}
    return sorted(risky_parties.values(), key=lambda party: party.risk_level != "high")


def _name_parties(descriptions: list[object]) -> dict[str, object]:
    names = descriptions[:MAX_NAMED_PARTY_COUNT]
    if len(descriptions) > len(names):
        names.append(compose_text("others"))
    return {"parties": enumerate_values(names)}
