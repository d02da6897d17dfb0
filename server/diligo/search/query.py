"""Parses a search query and chooses the index tokens to scan for it."""

import re
from collections import Counter, defaultdict
from dataclasses import dataclass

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
# A token that more companies have is common: scanning it takes tens of milliseconds.
MAX_RARE_TOKEN_FREQUENCY = 10_000

TOKEN, COMPANY_COUNT = col(SearchTokenFrequency.token), col(SearchTokenFrequency.company_count)
SELECT_FREQUENCIES: sa.CompoundSelect[str, int] = sa.union_all(
    sa.select(TOKEN, COMPANY_COUNT).where(TOKEN.in_(sa.bindparam("tokens"))),
    sa.select(sa.bindparam("character"), sa.func.sum(COMPANY_COUNT)).where(
        TOKEN.like(sa.bindparam("pattern"))
    ),
)


@dataclass(frozen=True)
class ParsedQuery:
    """A normalized query. It has letters and digits only, so it holds no LIKE wildcard."""

    text: str
    words: list[str]
    # The number of companies that have each of the query's tokens. The query's first character
    # stands for all the bigrams that start with it.
    frequencies: Counter[str]

    def get_alias_values(self) -> list[str]:
        stock_code = QUALIFIED_STOCK_CODE_PATTERN.fullmatch(self.text)
        return [self.text, stock_code[1]] if stock_code else [self.text]

    def get_rarest_tokens(self, token_count: int, prefix: str = "") -> list[str]:
        """Return no token if the words have no indexed bigram, as with 有限公司."""
        tokens = sorted(get_bigrams(self.words, prefix))
        return sorted(tokens, key=self.frequencies.__getitem__)[:token_count]

    def is_list_of_common_words(self) -> bool:
        """Return whether there are several words, each a common token, as in 科技 管理."""
        return len(self.words) > 1 and all(
            self.frequencies[word] > MAX_RARE_TOKEN_FREQUENCY for word in self.words
        )

    def get_abbreviation_tokens(self) -> list[str]:
        """A gap breaks one bigram, so n tokens find every name with fewer than n gaps."""
        tokens = self.get_rarest_tokens(MAX_ABBREVIATION_TOKEN_COUNT)
        return tokens[:2] + [
            token for token in tokens[2:] if self.frequencies[token] <= MAX_RARE_TOKEN_FREQUENCY
        ]

    def get_typo_tokens(self) -> dict[str, set[int]]:
        """Return tokens to scan, each with the indexes in text of the typos that it is to find.

        A typo is found through the rarest token that it leaves intact.
        """
        indexed_tokens = get_bigrams([self.text])
        spans = [
            (self.text[start : start + 2], range(start, start + 2))
            for start in range(len(self.text) - 1)
            if self.text[start : start + 2] in indexed_tokens
        ]
        # Otherwise a typo in a brand's second character leaves only a common trade, such as 科技.
        spans.append((self.text[0], range(1)))
        spans.sort(key=lambda span: self.frequencies[span[0]])
        indexes_by_token = defaultdict(set)
        for index in range(len(self.text)):
            if token := next((token for token, span in spans if index not in span), None):
                indexes_by_token[token].add(index)
        return indexes_by_token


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
    values = {"tokens": list(tokens), "character": text[0], "pattern": f"{text[0]}%"}
    rows = session.connection().execute(SELECT_FREQUENCIES, values)
    return ParsedQuery(text, words, Counter({token: int(count or 0) for token, count in rows}))
