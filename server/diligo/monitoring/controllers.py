"""The actual controller that a watch remembers."""

from collections.abc import Sequence
from hashlib import blake2b
from typing import NamedTuple

from sqlmodel import Session

from diligo.bulk import TableRow
from diligo.companies.models import Company
from diligo.ownership.analysis import find_controllers
from diligo.ownership.control import Control
from diligo.ownership.nodes import get_company_node

CONTROLLER_DIMENSION = "actual_controllers"


class Controller(NamedTuple):
    """key and name are None when the controller is not determined."""

    key: str | None = None
    name: str | None = None
    is_suspected: bool = False
    # The controller is an organization whose own controller is not known.
    is_incomplete: bool = False

    def get_columns(self) -> TableRow:
        return {
            "controller_key": self.key,
            "controller_name": self.name,
            "is_controller_suspected": self.is_suspected,
            "is_controller_incomplete": self.is_incomplete,
        }


def load_controllers(session: Session, companies: Sequence[Company]) -> dict[int, Controller]:
    """Return the current controller of each of companies, by company id."""
    nodes = {company.id: get_company_node(company) for company in companies}
    controls = find_controllers(session, nodes.values())
    return {company_id: _convert_control(controls[node.id]) for company_id, node in nodes.items()}


def _convert_control(control: Control) -> Controller:
    node = control.node
    if node is None or control.state == "not_determined":
        return Controller()
    # A person's node id depends on the chain, and a company's name can change.
    identity = node.id if node.kind == "company" else node.normalized_name
    key = blake2b(identity.encode(), digest_size=16).hexdigest()
    return Controller(key, node.name, control.state == "suspected", control.is_incomplete)
