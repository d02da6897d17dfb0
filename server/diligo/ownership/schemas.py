"""Responses about ownership, persons and connections. Percentages run from 0 to 100."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal

from pydantic import with_config

from diligo.companies.models import CompanyStatus
from diligo.companies.party_kinds import PartyKind
from diligo.companies.schemas import Coverage, Money, RiskLevel
from diligo.schemas import ApiModel

Role = Literal["shareholder", "officer", "representative", "branch"]
OwnershipWarning = Literal["over_100_percent", "unknown_stakes", "cross_holding", "limit_reached"]


# A response has hundreds of parties, and a dataclass is built faster than an ApiModel.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class PersonReference:
    """A person is addressed by a company and a name."""

    credit_code: str
    name: str


@with_config(ApiModel.model_config)
@dataclass(slots=True)
class Party:
    # The same party has the same id in every response.
    id: str
    kind: PartyKind
    name: str
    credit_code: str | None = None
    status: CompanyStatus | None = None
    risk_level: RiskLevel | None = None
    risk_record_count: int | None = None
    person: PersonReference | None = None
    # Persons of this name in several companies of one structure were taken as one.
    is_matched_by_name: bool = False


class Link(ApiModel):
    """The source party holds a stake or a position in the target company."""

    source_id: str
    target_id: str
    role: Role
    share_ratio: Decimal | None = None
    position: str | None = None


class Graph(ApiModel):
    parties: list[Party]
    links: list[Link]


class Neighborhood(Graph):
    """A company's direct holders and investees, largest stake first, and its officers."""

    center_id: str
    # The totals exceed the listed parties when a list is cut.
    holder_count: int
    investee_count: int


class ChainStep(ApiModel):
    party: Party
    # This party's stake in the next step's party. None in the last step, the company itself.
    share_ratio: Decimal | None


class Chain(ApiModel):
    steps: list[ChainStep]
    # The product of the steps' stakes.
    share_ratio: Decimal | None


class Controller(ApiModel):
    state: Literal["determined", "suspected", "not_determined"]
    # The controller; the largest holder, if there is one, when state is not_determined.
    party: Party | None
    voting_ratio: Decimal | None
    total_share_ratio: Decimal | None
    chains: list[Chain]
    # The chain ends at a company whose own holders are unknown.
    is_incomplete: bool


class BeneficialOwner(ApiModel):
    party: Party
    basis: Literal["ownership", "control", "representative"]
    total_share_ratio: Decimal | None
    chains: list[Chain]
    # More chains exist than are listed.
    has_more_chains: bool


class Ownership(ApiModel):
    # Empty when no source has checked the company's shareholders.
    coverage: list[Coverage]
    # The top ten shareholders stand in for the shareholder list.
    is_top_ten: bool
    period_end: date | None
    registered_capital: Money | None
    neighborhood: Neighborhood
    controller: Controller
    # Empty when they are not determined.
    beneficial_owners: list[BeneficialOwner]
    traced_ratio: Decimal
    untraced_ratio: Decimal
    warnings: list[OwnershipWarning]


class PersonRole(ApiModel):
    company: Party
    role: Role
    position: str | None
    share_ratio: Decimal | None
    source: str
    as_of: date


class Namesake(ApiModel):
    """Someone of the same name whom no source identifies as this person."""

    person: PersonReference
    company: Party
    roles: list[Role]


class Person(ApiModel):
    party: Party
    # A source's person identifier joins the roles in other companies.
    is_identified: bool
    roles: list[PersonRole]
    has_more_roles: bool
    namesakes: list[Namesake]
    has_more_namesakes: bool


class ConnectionPath(ApiModel):
    """links[i] joins parties[i] and parties[i + 1], in either direction."""

    parties: list[Party]
    links: list[Link]


class Connection(ApiModel):
    paths: list[ConnectionPath]
    has_more_paths: bool
    max_step_count: int
    # Intermediaries with over 200 links, which the search did not pass through.
    skipped_parties: list[Party]
    has_more_skipped_parties: bool
    # The search stopped at its limit, so a path may exist although none is listed.
    is_limit_reached: bool
