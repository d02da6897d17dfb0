"""Registration statuses, classified from a source's whole wording."""

import re
from functools import lru_cache

from diligo.companies.models import CompanyStatus
from diligo.companies.normalization import normalize_text

# All wordings are normalized. A company with a warning wording is active but not trading normally.
LIQUIDATION_WORDINGS = frozenset(["清算", "清算中", "正在清算", "破产清算", "inliquidation"])
WARNING_WORDINGS = LIQUIDATION_WORDINGS | {
    *("停业", "歇业", "停业中", "歇业中", "已停业", "已歇业", "suspended"),
    *("拟注销", "注销中", "注销登记中", "正在注销", "注销备案", "简易注销公告中", "拟吊销"),
}
WORDINGS_BY_STATUS = {
    CompanyStatus.ACTIVE: {
        *("存续", "在业", "开业", "正常", "在营", "在册", "登记成立", "迁入", "已迁入", "active"),
        *("在营企业", "在营开业", "在营开业企业", "存续在营开业在册", "正常经营", "仍注册"),
        *WARNING_WORDINGS,
    },
    CompanyStatus.REVOKED: {
        *("吊销", "已吊销", "吊销企业", "吊销未注销", "已吊销未注销", "revoked"),
    },
    CompanyStatus.CANCELLED: {
        *("注销", "已注销", "注销企业", "撤销", "已撤销", "撤销登记", "cancelled"),
        *("吊销后注销", "吊销已注销", "吊销并注销"),
    },
    CompanyStatus.MOVED: {"迁出", "已迁出", "迁出企业", "迁移异地", "迁往市外", "moved"},
}
STATUS_BY_WORDING = {
    wording: status for status, wordings in WORDINGS_BY_STATUS.items() for wording in wordings
}
# Vendors append the date, as in 注销（2023-05-06）.
DATE_SUFFIX_PATTERN = re.compile(r"\d[\d年月日]{5,}$")


def classify_status(wording: str | None) -> CompanyStatus:
    """Return UNKNOWN, never ACTIVE, for a missing or unrecognized wording."""
    return STATUS_BY_WORDING.get(_normalize_wording(wording), CompanyStatus.UNKNOWN)


def has_status_warning(wording: str | None) -> bool:
    return _normalize_wording(wording) in WARNING_WORDINGS


def is_in_liquidation(wording: str | None) -> bool:
    return _normalize_wording(wording) in LIQUIDATION_WORDINGS


@lru_cache(maxsize=256)
def _normalize_wording(wording: str | None) -> str:
    return DATE_SUFFIX_PATTERN.sub("", normalize_text(wording or ""))
