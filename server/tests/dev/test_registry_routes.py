from tests.responses import get_error

CLEAN_COMPANY_CODE = "91330212MA5NQ72J6J"


def test_changed_rows_reach_the_api(dev_client):
    rows = [{"case_number": "（2026）浙0212执1号", "filed_on": "2026-01-05"}]
    token = dev_client.post("/dev/tokens", json={"identifier": "a@example.com"}).json()[
        "accessToken"
    ]

    dev_client.put(
        f"/dev/registry/{CLEAN_COMPANY_CODE}/enforcements", json={"rows": rows}
    ).raise_for_status()

    response = dev_client.get(
        f"/companies/{CLEAN_COMPANY_CODE}", headers={"Authorization": f"Bearer {token}"}
    )
    assert response.json()["riskCounts"]["enforcements"] == 1


def test_unknown_dimension_is_refused(dev_client):
    response = dev_client.put(f"/dev/registry/{CLEAN_COMPANY_CODE}/unknown", json={"rows": []})

    assert get_error(response) == (404, "dimension_not_found")
