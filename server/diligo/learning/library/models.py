"""What the loader has installed, from which it detects later changes by staff."""

from sqlmodel import Field

from diligo.database import Table, create_ascii_type
from diligo.learning.models import ID_TYPE, MAX_SLUG_LENGTH

DIGEST_TYPE = create_ascii_type(64)


class LibraryInstallation(Table, table=True):
    __tablename__ = "library_installations"

    slug: str = Field(max_length=MAX_SLUG_LENGTH, primary_key=True)
    # None after staff have deleted the article.
    article_id: str | None = Field(sa_type=ID_TYPE, foreign_key="articles.id", ondelete="SET NULL")
    # The digests of the source files and of the stored rows at the last installation.
    source_digest: str = Field(sa_type=DIGEST_TYPE)
    article_digest: str = Field(sa_type=DIGEST_TYPE)
