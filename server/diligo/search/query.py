"""Parses a search query and chooses the index tokens to scan for it."""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import combinations

import sqlalchemy as sa
from sqlmodel import Session, col

from diligo.companies.normalization import normalize_text
from diligo.search.models import SearchTokenFrequency
from diligo.search.tokens import ALIAS_PREFIX, get_bigrams, get_brand_token

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 100
WORD_SEPARATOR_PATTERN = re.compile(r"[\s,，、;；+]+")
# A normalized stock code with its exchange, as in sh600519 or 00700hk.
QUALIFIED_STOCK_CODE_PATTERN = re.compile(r"(?:s[hz]|bj|hk)?(\d{5,6})(?:s[hsz]|bj|hk|nq)?")

MAX_ABBREVIATION_TOKEN_COUNT = 4
MAX_OPTIONAL_TOKEN_FREQUENCY = 10_000

SELECT_FREQUENCIES = sa.select(
    col(SearchTokenFrequency.token), col(SearchTokenFrequency.company_count)
).where(col(SearchTokenFrequency.token).in_(sa.bindparam("tokens")))


@dataclass(frozen=True)
class ParsedQuery:
    """A normalized query. It has letters and digits only, so it holds no LIKE wildcard."""

    text: str
    words: list[str]
    # The number of companies that have each of the query's tokens.
    frequencies: Counter[str]

    def get_alias_values(self) -> list[str]:
        stock_code = QUALIFIED_STOCK_CODE_PATTERN.fullmatch(self.text)
        return [self.text, stock_code[1]] if stock_code else [self.text]

    def get_rarest_tokens(self, token_count: int, prefix: str = "") -> list[str]:
        """Return no token if the words have no indexed bigram, as with 有限公司."""
        tokens = sorted(get_bigrams(self.words, prefix))
        return sorted(tokens, key=self.frequencies.__getitem__)[:token_count]

    def get_abbreviation_tokens(self) -> list[str]:
        """A gap breaks one bigram, so n tokens find every name with fewer than n gaps."""
        tokens = self.get_rarest_tokens(MAX_ABBREVIATION_TOKEN_COUNT)
        return tokens[:2] + [
            token for token in tokens[2:] if self.frequencies[token] <= MAX_OPTIONAL_TOKEN_FREQUENCY
        ]

    def get_typo_tokens(self) -> list[str]:
        """Return the rarest two bigrams that do not overlap: a typo leaves one of them intact."""
        indexed_tokens = get_bigrams([self.text])
        tokens = [self.text[index : index + 2] for index in range(len(self.text) - 1)]
        pairs = [
            [first, second]
            for (first_index, first), (second_index, second) in combinations(enumerate(tokens), 2)
            if second_index - first_index > 1 and {first, second} <= indexed_tokens
        ]
        return min(pairs, key=lambda pair: sum(map(self.frequencies.__getitem__, pair)), default=[])


def parse_query(session: Session, query: str) -> ParsedQuery | None:
    """Return None if query has fewer than MIN_QUERY_LENGTH letters and digits."""
    text = normalize_text(query)[:MAX_QUERY_LENGTH]
    if len(text) < MIN_QUERY_LENGTH:
        return None
    words = [word for word in map(normalize_text, WORD_SEPARATOR_PATTERN.split(query)) if word]
    if all(len(word) == 1 for word in words):
        # Spaces between all characters, as in 王 磊, are typography and not word boundaries.
        words = [text]
    tokens = {
        get_brand_token(text),
        *get_bigrams([text, *words]),
        *get_bigrams(words, ALIAS_PREFIX),
    }
    rows = session.connection().execute(SELECT_FREQUENCIES, {"tokens": list(tokens)})
    return ParsedQuery(text, words, Counter(dict(rows.all())))
