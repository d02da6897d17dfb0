"""Parses a search query and chooses the index tokens to scan for it."""

from dataclasses import dataclass

from sqlmodel import Session, col, select

from diligo.companies.normalization import normalize_text
from diligo.search.models import SearchTokenFrequency
from diligo.search.tokens import ALIAS_PREFIX, get_bigrams, get_brand_token

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100


@dataclass(frozen=True)
class ParsedQuery:
    """A normalized query. It has letters and digits only, so it holds no LIKE wildcard."""

    text: str
    words: list[str]
    # The number of companies that have each of the query's tokens.
    frequencies: dict[str, int]

    def get_rarest_token(self, prefix: str = "") -> str | None:
        """Return None if the words have no indexed bigram, as with 有限公司."""
        tokens = sorted(get_bigrams(self.words, prefix))
        return min(tokens, key=lambda token: self.frequencies.get(token, 0), default=None)


def parse_query(session: Session, query: str) -> ParsedQuery | None:
    """Return None if query has fewer than MIN_QUERY_LENGTH letters and digits."""
    text = normalize_text(query)
    if len(text) < MIN_QUERY_LENGTH:
        return None
    words = [word for word in map(normalize_text, query.split()) if word]
    if all(len(word) == 1 for word in words):
        # Spaces between all characters, as in 王 磊, are typography and not word boundaries.
        words = [text]
    tokens = {get_brand_token(text), *get_bigrams(words), *get_bigrams(words, ALIAS_PREFIX)}
    rows = session.exec(
        select(SearchTokenFrequency.token, SearchTokenFrequency.company_count).where(
            col(SearchTokenFrequency.token).in_(tokens)
        )
    )
    return ParsedQuery(text, words, dict(rows.all()))
