"""Add the summary of an import run"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("import_runs", sa.Column("summary", mysql.MEDIUMTEXT(), nullable=True))
