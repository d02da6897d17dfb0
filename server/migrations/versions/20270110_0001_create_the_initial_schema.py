"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "code_usage",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "subject_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column("code_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("day", "subject_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "credit_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=18),
            nullable=False,
        ),
        sa.Column(
            "organization_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=9),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("normalized_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "revoked",
                "cancelled",
                "moved",
                "unknown",
                name="companystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_text", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=True),
        sa.Column("company_type", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=True),
        sa.Column("legal_rep", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("registered_capital", sa.Numeric(precision=24, scale=2), nullable=True),
        sa.Column(
            "capital_currency",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=3),
            nullable=True,
        ),
        sa.Column("founded_on", sa.Date(), nullable=True),
        sa.Column(
            "industry_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=5),
            nullable=True,
        ),
        sa.Column("province", sqlmodel.sql.sqltypes.AutoString(length=10), nullable=True),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("credit_code", name=op.f("uq_companies_credit_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_companies_normalized_name"), "companies", ["normalized_name"], unique=False
    )
    op.create_index(
        op.f("ix_companies_organization_code"), "companies", ["organization_code"], unique=False
    )
    op.create_table(
        "company_aliases",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "former_name",
                "stock_name",
                "stock_code",
                name="aliaskind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("normalized_value", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("value", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "kind", "normalized_value"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_company_aliases_normalized_value"),
        "company_aliases",
        ["normalized_value"],
        unique=False,
    )
    op.create_table(
        "company_coverage",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "dimension", "source_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "complete_coverage",
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("dimension", "source_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "dimension_records",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column(
            "item_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("event_date", sa.Date(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=300), nullable=False),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column(
            "fingerprint",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "company_role",
            sa.Enum(
                "claimant",
                "respondent",
                "third_party",
                "unknown",
                name="companyrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.Column("removed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "removal_reason",
            sa.Enum(
                "resolved",
                "unpublished",
                "replaced",
                name="removalreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id",
            "dimension",
            "item_id",
            name=op.f("uq_dimension_records_company_id_dimension_item_id"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_dimension_records_listing",
        "dimension_records",
        ["company_id", "dimension", "removed_at", "event_date", "id", "company_role"],
        unique=False,
    )
    op.create_table(
        "party_links",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("record_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "relationship",
            sa.Enum(
                "shareholder",
                "top_shareholder",
                "officer",
                "representative",
                "branch",
                name="relationship",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("party_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "normalized_party_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False
        ),
        sa.Column(
            "party_identifier",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column("party_type", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=True),
        sa.Column("position", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=True),
        sa.Column("share_ratio", sa.Numeric(precision=11, scale=8), nullable=True),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "record_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_party_links_normalized_party_name"),
        "party_links",
        ["normalized_party_name"],
        unique=False,
    )
    op.create_index(
        op.f("ix_party_links_party_identifier"), "party_links", ["party_identifier"], unique=False
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column(
            "identifier_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column("requested_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("resend_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "code_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=True,
        ),
        sa.Column("code_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("identifier_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_sign_in_challenges_code_expires_at"),
        "sign_in_challenges",
        ["code_expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_challenges_requested_at"),
        "sign_in_challenges",
        ["requested_at"],
        unique=False,
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column("overdue_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("name", name=op.f("uq_sources_name")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "users",
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(length=254), nullable=True),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(length=16), nullable=True),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(length=50), nullable=True),
        sa.Column("report_email", sqlmodel.sql.sqltypes.AutoString(length=254), nullable=True),
        sa.Column(
            "language",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=2),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "access_tokens",
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_access_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_access_tokens_expires_at"), "access_tokens", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_access_tokens_user_id"), "access_tokens", ["user_id"], unique=False)
