"""Add irregular holder lists"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "irregular_holder_lists",
        sa.Column("company_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.execute("""
        INSERT INTO irregular_holder_lists (company_id)
        SELECT company_id FROM party_links WHERE relationship IN ('shareholder', 'top_shareholder')
        GROUP BY company_id
        HAVING MIN(source_id) <> MAX(source_id) OR MIN(relationship) <> MAX(relationship)
        OR SUM(share_ratio) > 100
    """)
