"""Add stored overviews. `diligo registry reindex` stores those of existing companies."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "stored_overviews",
        sa.Column("company_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "format_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("has_links", sa.Boolean(), nullable=False),
        sa.Column("content", mysql.MEDIUMBLOB(), nullable=False),
        sa.PrimaryKeyConstraint("company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
