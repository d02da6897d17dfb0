"""The search index. It is derived from companies and their aliases by search.index."""

import sqlalchemy as sa
from sqlmodel import Field

from diligo.companies.models import MAX_NAME_LENGTH
from diligo.database import Table, create_ascii_type

MAX_PINYIN_LENGTH = 100
PINYIN_COLUMNS = ("core_pinyin", "pinyin", "core_initials", "initials")


class SearchEntry(Table, table=True):
    """A company's indexed values, all normalized. Its postings are a function of this row."""

    __tablename__ = "search_entries"
    __table_args__ = tuple(
        sa.Index(f"ix_search_entries_{column}", column, "static_rank")
        for column in ("legal_rep", *PINYIN_COLUMNS)
    )

    company_id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    # Lower is better.
    static_rank: int = Field(sa_type=sa.SmallInteger, index=True)
    name: str = Field(max_length=MAX_NAME_LENGTH)
    # The name without its leading region, so it starts with the brand.
    core_name: str = Field(max_length=MAX_NAME_LENGTH)
    legal_rep: str = Field(max_length=MAX_NAME_LENGTH)
    # Former names and stock names, separated by spaces.
    aliases: str = Field(sa_type=sa.Text)
    pinyin: str = Field(sa_type=create_ascii_type(MAX_PINYIN_LENGTH))
    core_pinyin: str = Field(sa_type=create_ascii_type(MAX_PINYIN_LENGTH))
    initials: str = Field(sa_type=create_ascii_type(MAX_PINYIN_LENGTH))
    core_initials: str = Field(sa_type=create_ascii_type(MAX_PINYIN_LENGTH))


class SearchPosting(Table, table=True):
    """The key orders a token's companies best first, so a LIMIT ends the scan early."""

    __tablename__ = "search_postings"

    token: str = Field(max_length=3, primary_key=True)
    static_rank: int = Field(sa_type=sa.SmallInteger, primary_key=True)
    company_id: int = Field(primary_key=True)
    # A Bloom filter of the indexed text, which rejects most candidates before their entry is read.
    signature: int = Field(sa_type=sa.BigInteger)


class SearchTokenFrequency(Table, table=True):
    __tablename__ = "search_token_frequencies"

    token: str = Field(max_length=3, primary_key=True)
    company_count: int
