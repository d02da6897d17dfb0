"""A company's role in a case depends on its names, so a change of names can change the role."""

from collections import defaultdict
from collections.abc import Collection

import sqlalchemy as sa
from sqlmodel import col

from diligo.bulk import match_ids
from diligo.companies.catalogue import get_catalogue
from diligo.companies.models import Company, DimensionRecord
from diligo.companies.record_rules import classify_company_role
from diligo.registry.state import load_former_names


def update_company_roles(connection: sa.Connection, company_ids: Collection[int]) -> None:
    """Classify the companies' records again, under their stored names."""
    dimensions = {key: item for key, item in get_catalogue().items() if item.role}
    records = connection.execute(
        sa.select(DimensionRecord, col(Company.normalized_name))
        .join(Company, col(Company.id) == DimensionRecord.company_id)
        .where(match_ids(Company.id, company_ids), col(DimensionRecord.dimension).in_(dimensions))
    ).all()
    former_names = load_former_names(connection, company_ids)
    record_ids_by_role = defaultdict(list)
    for record in records:
        names = {record.normalized_name, *former_names[record.company_id]}
        role = classify_company_role(dimensions[record.dimension], record.payload, names)
        if role != record.company_role:
            record_ids_by_role[role].append(record.id)
    for role, record_ids in record_ids_by_role.items():
        statement = sa.update(DimensionRecord).where(match_ids(DimensionRecord.id, record_ids))
        connection.execute(statement.values(company_role=role))
