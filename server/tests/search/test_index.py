from collections import Counter

import pytest
from sqlmodel import select

from diligo.companies.models import CompanyStatus
from diligo.registry.reindexing import reindex_companies
from diligo.search.index import index_companies
from diligo.search.models import SearchPosting, SearchTokenFrequency
from diligo.search.regions import get_core_name
from tests.factories import insert_company


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("杭州澄川科技", "澄川科技"),
        ("浙江省诸暨市澄川科技", "澄川科技"),
        ("宁夏回族自治区盐池县澄川科技", "澄川科技"),
        ("诸暨澄川科技", "澄川科技"),
        ("杭州永康科技", "永康科技"),
        ("阿坝州澄川科技", "澄川科技"),
        ("那曲县澄川科技", "澄川科技"),
        ("墨竹工卡县澄川科技", "澄川科技"),
        ("锡林郭勒盟苏尼特右旗澄川科技", "澄川科技"),
        ("苏州经济技术开发区澄川科技", "澄川科技"),
        ("杭州市政工程", "市政工程"),
        ("澄川红旗商贸", "澄川红旗商贸"),
        ("上海澄川超市", "澄川超市"),
        ("澄川市场管理", "澄川市场管理"),
        ("澄川上海贸易", "澄川上海贸易"),
    ],
)
def test_core_name_drops_the_leading_region(name, expected):
    assert get_core_name(name) == expected


def reindex_company(session, company):
    session.flush()
    index_companies(session.connection(), [company.id])
    return session.exec(select(SearchPosting).where(SearchPosting.company_id == company.id)).all()


def test_renaming_replaces_the_postings(session):
    company = insert_company(session, "澄川科技有限公司")
    company.normalized_name = "北岸科技有限公司"
    tokens = {posting.token for posting in reindex_company(session, company)}
    assert tokens == {"^北岸", "北岸", "岸科", "科技", "技有"}


def test_status_change_moves_all_postings_to_a_worse_rank(session):
    company = insert_company(session)
    [active_rank] = {posting.static_rank for posting in reindex_company(session, company)}
    company.status = CompanyStatus.REVOKED
    [revoked_rank] = {posting.static_rank for posting in reindex_company(session, company)}
    assert revoked_rank > active_rank


def test_frequencies_equal_the_posting_counts_after_a_change(session):
    insert_company(session, "澄川物流有限公司")
    company = insert_company(session, "澄川科技有限公司")
    company.normalized_name = "北岸物流有限公司"
    reindex_company(session, company)
    rows = session.exec(select(SearchTokenFrequency))
    frequencies = Counter({row.token: row.company_count for row in rows})
    assert frequencies == Counter(session.exec(select(SearchPosting.token)))


@pytest.fixture
def outdated_companies(session):
    """Three companies, of which the first and the last have an outdated entry."""
    companies = [
        insert_company(session, f"澄川{trade}有限公司") for trade in ("科技", "物流", "商贸")
    ]
    companies[0].normalized_name = "北岸科技有限公司"
    companies[2].normalized_name = "北岸商贸有限公司"
    session.commit()
    return companies


def test_reindex_updates_only_outdated_entries(engine, outdated_companies, search):
    batches = list(reindex_companies(engine, batch_size=2))
    assert [(batch.company_count, batch.changed_count) for batch in batches] == [(2, 1), (1, 1)]
    assert len(search("北岸")) == 2


def test_reindex_resumes_after_a_company_id(engine, outdated_companies):
    last_id = outdated_companies[2].id
    assert list(reindex_companies(engine, after_id=last_id - 1)) == [(last_id, 1, 1)]
