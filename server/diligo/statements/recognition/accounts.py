"""The chart of accounts, loaded from accounts.yaml."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any, Literal

import yaml

StatementKind = Literal["balance_sheet", "income_statement", "cash_flow_statement"]


@dataclass(frozen=True)
class Account:
    code: str
    statement: StatementKind
    # Keyed by "en" and "zh". Empty for an account that serves only the subtotal checks.
    label: dict[str, str]
    # The code of the account that contains this one.
    subtotal: str | None
    variants: tuple[str, ...]
    fallbacks: tuple[str, ...]
    is_cost: bool

    @property
    def kind(self) -> Literal["balance", "flow"]:
        return "balance" if self.statement == "balance_sheet" else "flow"


def _load_accounts() -> dict[str, Account]:
    text = Path(__file__).with_suffix(".yaml").read_text(encoding="utf-8")
    statements: dict[StatementKind, dict[str, Any]] = yaml.load(text, yaml.CSafeLoader)
    return {
        code: Account(
            code=code,
            statement=statement,
            label=entry.get("label", {}),
            subtotal=entry.get("subtotal"),
            variants=tuple(entry["variants"]),
            fallbacks=tuple(entry.get("fallbacks", ())),
            is_cost=entry.get("is_cost", False),
        )
        for statement, entries in statements.items()
        for code, entry in entries.items()
    }


ALL_ACCOUNTS = _load_accounts()
# The accounts that a line item can have, by code and in statement order.
ACCOUNTS = {code: account for code, account in ALL_ACCOUNTS.items() if account.label}
