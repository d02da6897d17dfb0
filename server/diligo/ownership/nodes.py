"""The parties and links of the ownership graph."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from hashlib import blake2b

from diligo.companies.models import Company, Relationship
from diligo.companies.party_kinds import PartyKind, classify_company
from diligo.ownership.schemas import Role


@dataclass(slots=True)
class Node:
    """A party. Compare nodes by id: the other fields depend on the record that named it."""

    id: str
    kind: PartyKind
    name: str
    normalized_name: str
    # Set for a party in the registry.
    company_id: int | None = None
    credit_code: str | None = None
    # A person's identifier hash, or the credit code of an organization outside the registry.
    identifier: str | None = None
    # The credit code of the company under which a person is addressed.
    person_credit_code: str | None = None


@dataclass(slots=True)
class Edge:
    """party holds a stake or a position in company, or is its branch."""

    party: Node
    company: Node
    # A value of Relationship.
    relationship: str
    share_ratio: Decimal | None
    position: str | None
    record_id: int
    source_id: int
    as_of: date
    # The company's stakes total over 100%, so nothing may be inferred from share_ratio.
    is_over_100_percent: bool = False

    @property
    def role(self) -> Role:
        return ROLE_BY_RELATIONSHIP[self.relationship]

    @property
    def is_top_ten(self) -> bool:
        return self.relationship == Relationship.TOP_SHAREHOLDER


ROLE_BY_RELATIONSHIP: dict[str, Role] = {
    Relationship.SHAREHOLDER: "shareholder",
    Relationship.TOP_SHAREHOLDER: "shareholder",
    Relationship.OFFICER: "officer",
    Relationship.REPRESENTATIVE: "representative",
    Relationship.BRANCH: "branch",
}


def get_company_node(company: Company) -> Node:
    return build_company_node(
        company.id, company.credit_code, company.name, company.normalized_name
    )


def build_company_node(company_id: int, credit_code: str, name: str, normalized_name: str) -> Node:
    """A government body or a nominee keeps its kind when it is in the registry."""
    kind = classify_company(name, normalized_name)
    return Node(f"company:{credit_code}", kind, name, normalized_name, company_id, credit_code)


def build_person_node(
    company: Node, name: str, normalized_name: str, identifier: str | None = None
) -> Node:
    """The id includes the name, because two sources can give one identifier to two persons."""
    key = f"{identifier or company.credit_code}:{normalized_name}"
    node_id = f"person:{blake2b(key.encode(), digest_size=12).hexdigest()}"
    return Node(
        node_id, "person", name, normalized_name, None, None, identifier, company.credit_code
    )


def build_outside_node(
    kind: PartyKind, name: str, normalized_name: str, credit_code: str | None
) -> Node:
    """Return the node of an organization, government body or nominee outside the registry."""
    node_id = f"{kind}:{credit_code or normalized_name}"
    return Node(node_id, kind, name, normalized_name, identifier=credit_code)


def get_edge_order(edge: Edge) -> tuple[Decimal, int]:
    """Sort key: the largest stake first, and unknown stakes last."""
    return Decimal(1) if edge.share_ratio is None else -edge.share_ratio, edge.record_id
