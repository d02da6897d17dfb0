"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "alert_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("change_id", sa.BigInteger(), nullable=True),
        sa.Column("first_report_id", sa.BigInteger(), nullable=False),
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column(
            "severity",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=8),
            nullable=False,
        ),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("change_id", name=op.f("uq_alert_events_change_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_alert_events_created_at"), "alert_events", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_alert_events_is_push_pending"), "alert_events", ["is_push_pending"], unique=False
    )
    op.create_table(
        "articles",
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column("slug", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column(
            "track",
            sa.Enum(
                "news", "newcomer", "expert", "picture", name="track", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("published_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("title_en", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("title_zh", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("summary_en", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=True),
        sa.Column("summary_zh", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=True),
        sa.Column("body_en", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("body_zh", mysql.MEDIUMTEXT(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("slug", name=op.f("uq_articles_slug")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_articles_track_published_at"), "articles", ["track", "published_at"], unique=False
    )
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
        "controller_checks",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "coverage_gaps",
        sa.Column("identifier", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("identifier", "dimension", "source_id"),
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
        "import_runs",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.Column("is_snapshot", sa.Boolean(), nullable=False),
        sa.Column(
            "input_digest",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "running",
                "applied",
                "refused",
                "failed",
                name="runstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_company_id", sa.Integer(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("counts", sa.JSON(), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_import_runs_source_id_dimension_as_of"),
        "import_runs",
        ["source_id", "dimension", "as_of"],
        unique=False,
    )
    op.create_index(op.f("ix_import_runs_status"), "import_runs", ["status"], unique=False)
    op.create_table(
        "industry_benchmarks",
        sa.Column(
            "industry_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=3),
            nullable=False,
        ),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column(
            "ratio",
            sa.Enum(
                "current_ratio",
                "debt_ratio",
                "roe",
                "gross_margin",
                "receivable_turnover",
                "quick_ratio",
                "inventory_turnover",
                "net_margin",
                "roa",
                "interest_cover",
                "cash_flow_cover",
                "revenue_growth",
                "profit_growth",
                "asset_growth",
                name="ratiokey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "origin",
            sa.Enum("imported", "computed", name="benchmarkorigin", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("p25", sa.Numeric(precision=20, scale=8), nullable=False),
        sa.Column("median", sa.Numeric(precision=20, scale=8), nullable=False),
        sa.Column("p75", sa.Numeric(precision=20, scale=8), nullable=False),
        sa.Column("population", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=True),
        sa.Column("sample_size", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("industry_code", "year", "ratio", "origin"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "live_sessions",
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column("title_en", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("title_zh", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("speaker", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("scheduled", "live", "ended", name="livestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("stream_url", sqlmodel.sql.sqltypes.AutoString(length=2000), nullable=True),
        sa.Column("replay_url", sqlmodel.sql.sqltypes.AutoString(length=2000), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_live_sessions_starts_at"), "live_sessions", ["starts_at"], unique=False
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
        "pending_rows",
        sa.Column(
            "digest",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.Column(
            "company_key",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "credit_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=18),
            nullable=True,
        ),
        sa.Column(
            "organization_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=9),
            nullable=True,
        ),
        sa.Column(
            "masked_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=37),
            nullable=True,
        ),
        sa.Column("stock_code", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("normalized_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("rows", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("digest"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_pending_rows_run_id"), "pending_rows", ["run_id"], unique=False)
    op.create_table(
        "record_keys",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("record_id", sa.BigInteger(), nullable=False),
        sa.Column("match_key", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "record_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_record_keys_match_key"), "record_keys", ["match_key"], unique=False)
    op.create_table(
        "record_sources",
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "item_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.Column("first_run_id", sa.Integer(), nullable=False),
        sa.Column(
            "party_identifier",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("dimension", "company_id", "item_id", "source_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "refresh_runs",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(length=255), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "running",
                "applied",
                "unchanged",
                "refused",
                "failed",
                name="refreshstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("finished_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("as_of", sa.Date(), nullable=True),
        sa.Column("counts", sa.JSON(), nullable=False),
        sa.Column("summary", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("error", mysql.MEDIUMTEXT(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_refresh_runs_source_id"), "refresh_runs", ["source_id"], unique=False)
    op.create_index(
        op.f("ix_refresh_runs_started_at"), "refresh_runs", ["started_at"], unique=False
    )
    op.create_index(op.f("ix_refresh_runs_status"), "refresh_runs", ["status"], unique=False)
    op.create_table(
        "registry_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("run_id", sa.Integer(), nullable=False),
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
        sa.Column(
            "kind",
            sa.Enum("added", "changed", "removed", name="changekind", native_enum=False, length=32),
            nullable=False,
        ),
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
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=300), nullable=False),
        sa.Column("event_date", sa.Date(), nullable=True),
        sa.Column("values_before", sa.JSON(), nullable=False),
        sa.Column("values_after", sa.JSON(), nullable=False),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("processed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_registry_changes_company_id"), "registry_changes", ["company_id"], unique=False
    )
    op.create_index(
        op.f("ix_registry_changes_processed_at"), "registry_changes", ["processed_at"], unique=False
    )
    op.create_table(
        "row_digests",
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "digest",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("dimension", "company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "search_entries",
        sa.Column("company_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("static_rank", sa.SmallInteger(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("core_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("legal_rep", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("aliases", sa.Text(), nullable=False),
        sa.Column(
            "pinyin",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=100),
            nullable=False,
        ),
        sa.Column(
            "core_pinyin",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=100),
            nullable=False,
        ),
        sa.Column(
            "initials",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=100),
            nullable=False,
        ),
        sa.Column(
            "core_initials",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=100),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_search_entries_core_initials",
        "search_entries",
        ["core_initials", "static_rank"],
        unique=False,
    )
    op.create_index(
        "ix_search_entries_core_pinyin",
        "search_entries",
        ["core_pinyin", "static_rank"],
        unique=False,
    )
    op.create_index(
        "ix_search_entries_initials", "search_entries", ["initials", "static_rank"], unique=False
    )
    op.create_index(
        "ix_search_entries_legal_rep", "search_entries", ["legal_rep", "static_rank"], unique=False
    )
    op.create_index(
        "ix_search_entries_pinyin", "search_entries", ["pinyin", "static_rank"], unique=False
    )
    op.create_index(
        op.f("ix_search_entries_static_rank"), "search_entries", ["static_rank"], unique=False
    )
    op.create_table(
        "search_postings",
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=False),
        sa.Column("static_rank", sa.SmallInteger(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("signature", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("token", "static_rank", "company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "search_token_frequencies",
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=False),
        sa.Column("company_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("token"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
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
        "source_files",
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column(
            "signature",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "version_digest",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "running",
                "applied",
                "unchanged",
                "refused",
                "failed",
                name="refreshstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("source_id", "signature"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_source_files_version_digest"), "source_files", ["version_digest"], unique=False
    )
    op.create_table(
        "source_states",
        sa.Column("source_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("refreshed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("modified_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "configuration_digest",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column(
            "content_digest",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=True,
        ),
        sa.Column("conditional_headers", sa.JSON(), nullable=False),
        sa.Column("confirmable_dimensions", sa.JSON(), nullable=False),
        sa.Column("confirmed_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("source_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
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
        "staff_accounts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("username", sqlmodel.sql.sqltypes.AutoString(length=50), nullable=False),
        sa.Column(
            "password_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=255),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("username", name=op.f("uq_staff_accounts_username")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "staff_changes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("username", sqlmodel.sql.sqltypes.AutoString(length=50), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "update",
                "delete",
                "export",
                name="staffaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("table_name", sqlmodel.sql.sqltypes.AutoString(length=64), nullable=False),
        sa.Column("row_id", sqlmodel.sql.sqltypes.AutoString(length=50), nullable=True),
        sa.Column("changes", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "staff_sign_in_counters",
        sa.Column(
            "subject_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash"),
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
    op.create_table(
        "alerts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("event_id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.Column(
            "severity",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=8),
            nullable=False,
        ),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["alert_events.id"], name=op.f("fk_alerts_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("event_id", "user_id", name=op.f("uq_alerts_event_id_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_alerts_feed",
        "alerts",
        ["user_id", "id", "company_id", "dimension", "severity"],
        unique=False,
    )
    op.create_index(
        "ix_alerts_unread", "alerts", ["user_id", "is_read", "company_id"], unique=False
    )
    op.create_table(
        "article_images",
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column(
            "article_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=2),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("alt_text", sqlmodel.sql.sqltypes.AutoString(length=1000), nullable=False),
        sa.Column(
            "media_type",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["article_id"],
            ["articles.id"],
            name=op.f("fk_article_images_article_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "article_id",
            "language",
            "name",
            name=op.f("uq_article_images_article_id_language_name"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "article_progress",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "article_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("bookmarked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["article_id"],
            ["articles.id"],
            name=op.f("fk_article_progress_article_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_article_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "article_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "event_counters",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "topic",
            sa.Enum(
                "alerts",
                "referrals",
                "reports",
                "statements",
                name="eventtopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "topic"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "feedback",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "idempotency_key",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=255),
            nullable=True,
        ),
        sa.Column(
            "request_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column(
            "category",
            sa.Enum(
                "suggestion",
                "bug",
                "complaint",
                "idea",
                name="feedbackcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(length=2000), nullable=False),
        sa.Column(
            "screenshot_key",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=True,
        ),
        sa.Column("gift_note", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feedback_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_feedback_user_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "library_installations",
        sa.Column("slug", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column(
            "article_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column(
            "source_digest",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column(
            "article_digest",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["article_id"],
            ["articles.id"],
            name=op.f("fk_library_installations_article_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("slug"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "live_reminders",
        sa.Column(
            "live_session_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("announced_starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["live_session_id"],
            ["live_sessions.id"],
            name=op.f("fk_live_reminders_live_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_live_reminders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("live_session_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "muted_dimensions",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "dimension",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=48),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_muted_dimensions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "dimension"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "pending_pushes",
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column("claimable_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "lease_token",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column("expired_lease_count", sa.Integer(), nullable=False),
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("data_json", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("settled_device_ids", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_pushes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_pending_pushes_claimable_at"), "pending_pushes", ["claimable_at"], unique=False
    )
    op.create_index(op.f("ix_pending_pushes_user_id"), "pending_pushes", ["user_id"], unique=False)
    op.create_table(
        "referrals",
        sa.Column(
            "idempotency_key",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=255),
            nullable=True,
        ),
        sa.Column(
            "request_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column("project_name", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column("company_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "company_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=18),
            nullable=True,
        ),
        sa.Column("industry", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column("amount_cny", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "seed",
                "growth",
                "mature",
                "other",
                name="referralstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(length=2000), nullable=True),
        sa.Column(
            "contact_phone",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=11),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "reviewing",
                "matched",
                "closed_success",
                "closed_declined",
                name="referralstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("assignee", sqlmodel.sql.sqltypes.AutoString(length=50), nullable=True),
        sa.Column("reward", sa.Numeric(precision=13, scale=2), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_referrals_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_referrals_user_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_referrals_status"), "referrals", ["status"], unique=False)
    op.create_table(
        "rejected_rows",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.Column("sheet_name", sa.Text(), nullable=False),
        sa.Column("line_number", sa.Integer(), nullable=False),
        sa.Column("reason", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("cells", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["refresh_runs.id"],
            name=op.f("fk_rejected_rows_run_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_rejected_rows_run_id"), "rejected_rows", ["run_id"], unique=False)
    op.create_table(
        "report_usage",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("mail_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_report_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "day"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "reports",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "idempotency_key",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=255),
            nullable=True,
        ),
        sa.Column(
            "request_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column("claimable_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "lease_token",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column("expired_lease_count", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("full", "financial", name="reportkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "company_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=18),
            nullable=False,
        ),
        sa.Column("company_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "period",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=16),
            nullable=True,
        ),
        sa.Column("groups", sa.JSON(), nullable=False),
        sa.Column(
            "language",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=2),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "generating",
                "ready",
                "emailed",
                "failed",
                name="reportstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "mail_state",
            sa.Enum("pending", "sent", "failed", name="mailstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("email_to", sqlmodel.sql.sqltypes.AutoString(length=254), nullable=False),
        sa.Column("risk_score", sa.Integer(), nullable=True),
        sa.Column(
            "risk_level",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=16),
            nullable=True,
        ),
        sa.Column(
            "file_key",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=100),
            nullable=True,
        ),
        sa.Column("error", sqlmodel.sql.sqltypes.AutoString(length=255), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("queued_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ready_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_reports_user_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_reports_claimable_at"), "reports", ["claimable_at"], unique=False)
    op.create_index(op.f("ix_reports_file_key"), "reports", ["file_key"], unique=False)
    op.create_table(
        "staff_sessions",
        sa.Column(
            "token_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column("account_id", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["staff_accounts.id"],
            name=op.f("fk_staff_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_staff_sessions_account_id"), "staff_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "statement_upload_usage",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("upload_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_statement_upload_usage_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "day"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "statements",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "idempotency_key",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=255),
            nullable=True,
        ),
        sa.Column(
            "request_hash",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32), nullable=False
        ),
        sa.Column("claimable_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "lease_token",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column("expired_lease_count", sa.Integer(), nullable=False),
        sa.Column(
            "company_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=18),
            nullable=False,
        ),
        sa.Column("company_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "period",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=16),
            nullable=True,
        ),
        sa.Column(
            "source",
            sa.Enum("upload", "manual", name="statementsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "uploaded",
                "recognising",
                "review",
                "analysed",
                "failed",
                name="statementstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("unit", sa.BigInteger(), nullable=False),
        sa.Column("is_unit_assumed", sa.Boolean(), nullable=False),
        sa.Column(
            "currency",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=3),
            nullable=False,
        ),
        sa.Column("file_names", sa.JSON(), nullable=False),
        sa.Column("excluded_files", sa.JSON(), nullable=False),
        sa.Column(
            "error_code",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column("error_detail", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_statements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_statements_user_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_statements_claimable_at"), "statements", ["claimable_at"], unique=False
    )
    op.create_table(
        "watches",
        sa.Column(
            "user_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_change_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "controller_key",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=True,
        ),
        sa.Column("controller_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("is_controller_suspected", sa.Boolean(), nullable=False),
        sa.Column("is_controller_incomplete", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_watches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_watches_company_id"), "watches", ["company_id"], unique=False)
    op.create_table(
        "line_items",
        sa.Column(
            "statement_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "code", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64), nullable=False
        ),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=False),
        sa.Column("value", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("prior_value", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column("source_text", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=True),
        sa.Column("reasons", sa.JSON(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("confirmed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["statement_id"],
            ["statements.id"],
            name=op.f("fk_line_items_statement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("statement_id", "code"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "push_tokens",
        sa.Column(
            "access_token_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "token",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=512),
            nullable=False,
        ),
        sa.Column(
            "provider",
            sa.Enum("apns", "fcm", "huawei", name="pushprovider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["access_token_id"],
            ["access_tokens.id"],
            name=op.f("fk_push_tokens_access_token_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("access_token_id"),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "recognized_line_items",
        sa.Column(
            "statement_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "code", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=64), nullable=False
        ),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=False),
        sa.Column("value", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("prior_value", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column("source_text", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=True),
        sa.Column("reasons", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["statement_id"],
            ["statements.id"],
            name=op.f("fk_recognized_line_items_statement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("statement_id", "code"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "referral_status_changes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "referral_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "reviewing",
                "matched",
                "closed_success",
                "closed_declined",
                name="referralstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("changed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["referral_id"],
            ["referrals.id"],
            name=op.f("fk_referral_status_changes_referral_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_referral_status_changes_referral_id"),
        "referral_status_changes",
        ["referral_id"],
        unique=False,
    )
    op.create_table(
        "report_baselines",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "report_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("content", mysql.LONGTEXT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_report_baselines_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("report_id", name=op.f("uq_report_baselines_report_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "report_snapshots",
        sa.Column(
            "report_id",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=32),
            nullable=False,
        ),
        sa.Column("content", mysql.LONGTEXT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_report_snapshots_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
