"""Resolution of company references to the registry's companies."""

from collections import defaultdict
from collections.abc import Collection, Iterable

import sqlalchemy as sa
from sqlmodel import col

from diligo.companies.models import AliasKind, Company, CompanyAlias
from diligo.registry.references import CompanyReference

CodeIndex = dict[str | None, set[str]]


def match_companies(
    connection: sa.Connection, references: Collection[CompanyReference]
) -> dict[CompanyReference, set[str]]:
    """Return the credit codes that fit each reference: none, one, or several if it is ambiguous.

    A reference's own credit code is returned whether or not that company exists.
    """
    matches = {item: {item.credit_code} for item in references if item.credit_code}
    uncoded_references = [item for item in references if not item.credit_code]
    names = [item.normalized_name for item in uncoded_references]
    by_name = _index_companies(connection, col(Company.normalized_name), names)
    by_former_name = _index_aliases(connection, AliasKind.FORMER_NAME, names)
    by_stock_code = _index_aliases(
        connection, AliasKind.STOCK_CODE, [item.stock_code for item in uncoded_references]
    )
    by_organization_code = _index_companies(
        connection,
        col(Company.organization_code),
        [item.organization_code for item in uncoded_references],
    )
    for reference in uncoded_references:
        candidate_sets = (
            by_organization_code[reference.organization_code],
            by_stock_code[reference.stock_code],
            by_name[reference.normalized_name] | by_former_name[reference.normalized_name],
        )
        matches[reference] = _narrow_candidates(reference, candidate_sets)
    return matches


def get_identifiers(reference: CompanyReference) -> list[str]:
    """Return the values under which the reference's company would be found."""
    if code := reference.credit_code or reference.organization_code:
        return [code]
    return list(filter(None, (reference.stock_code, reference.normalized_name)))


def build_reference(row: object) -> CompanyReference:
    """Return the reference in a row of pending_rows."""
    return CompanyReference(*(getattr(row, key) for key in CompanyReference._fields))


def _narrow_candidates(reference: CompanyReference, candidate_sets: Iterable[set[str]]) -> set[str]:
    """Take the strongest identifier's candidates. A weaker identifier only breaks a tie."""
    credit_codes: set[str] = set()
    for candidates in candidate_sets:
        permitted_codes = set(filter(reference.permits_credit_code, candidates))
        credit_codes = (credit_codes & permitted_codes) or credit_codes or permitted_codes
    return credit_codes


def _index_companies(
    connection: sa.Connection, column: sa.orm.Mapped[str], values: Iterable[str | None]
) -> CodeIndex:
    return _build_index(connection, sa.select(column, col(Company.credit_code)), column, values)


def _index_aliases(
    connection: sa.Connection, kind: AliasKind, values: Iterable[str | None]
) -> CodeIndex:
    column = col(CompanyAlias.normalized_value)
    query = (
        sa.select(column, col(Company.credit_code))
        .join(Company, col(Company.id) == CompanyAlias.company_id)
        .where(col(CompanyAlias.kind) == kind)
    )
    return _build_index(connection, query, column, values)


def _build_index(
    connection: sa.Connection,
    query: sa.Select[str, str],
    column: sa.orm.Mapped[str],
    values: Iterable[str | None],
) -> CodeIndex:
    index: CodeIndex = defaultdict(set)
    if known_values := set(filter(None, values)):
        for value, credit_code in connection.execute(query.where(column.in_(known_values))):
            index[value].add(credit_code)
    return index
