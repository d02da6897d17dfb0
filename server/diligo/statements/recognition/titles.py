"""Statement titles: which statement follows, and whose."""

import re
from typing import Literal, NamedTuple

from diligo.statements.recognition.accounts import StatementKind
from diligo.statements.recognition.cells import compact_text

Scope = Literal["consolidated", "unspecified", "parent"]
# "other" is a table whose labels look like accounts but whose amounts are not theirs.
TitleKind = StatementKind | Literal["other"]

MAX_TITLE_LENGTH = 70
KIND_PATTERNS: dict[TitleKind, str] = {
    "balance_sheet": "资产负债表|财务状况表|balancesheets?|statements?offinancialposition",
    "income_statement": "利润表|损益表|利润及利润分配表|损益及其他[综全][合面]收益表"
    "|综合收益表|全面收益表"
    "|incomestatements?|statements?of(?:operations|income|earnings|comprehensiveincome"
    "|profit(?:and|or)loss(?:andothercomprehensiveincome)?)|profitandloss(?:account|statement)",
    "cash_flow_statement": "现金流量表|cashflows?statements?|statements?ofcashflows?",
    "other": "权益变动表|科目余额表|试算平衡表|明细表|财务报表附注|报表项目注释|估值指标"
    "|statements?of(?:changesin)?(?:s[a-z]+holders'?)?equity",
}
TITLE_PATTERNS = {
    kind: re.compile(rf"(?:{pattern})(?:\([^()]*\)?|[-_—]?续表?|[-_\d年月日度期]+|主表)*$")
    for kind, pattern in KIND_PATTERNS.items()
}
SENTENCE_PATTERN = re.compile(r"[,。;]|详见|参见|计入|列示|调整|inthe|tothe")


class Title(NamedTuple):
    kind: TitleKind
    scope: Scope
    # Older quarterly reports print the quarter's statement before the year to date's.
    is_single_quarter: bool = False


def parse_title(text: str) -> Title | None:
    title = compact_text(text)
    if len(title) > MAX_TITLE_LENGTH:
        return None
    for kind, pattern in TITLE_PATTERNS.items():
        match = pattern.search(title)
        if match and not SENTENCE_PATTERN.search(prefix := title[: match.start()]):
            return Title(kind, find_scope(title), "本报告期" in prefix)
    return None


def find_scope(text: str) -> Scope:
    """text is compact. A company's name, which ends in 有限公司, says nothing about the scope."""
    if re.search("合并|本集团|consolidated|^综合(?!收益)", text):
        return "consolidated"
    if re.search(r"母公司|本公司|单体|本部|^[\W\d]*公司|standalone|parent|separate", text):
        return "parent"
    return "unspecified"
