import asyncio

import httpx

# Several times the connections and FastAPI's 40 threads together.
BURST_REQUEST_COUNT = 200


def test_burst_of_requests_does_not_deadlock(app, create_client, user):
    headers = dict(create_client(user).headers)

    async def send_requests():
        async with httpx.AsyncClient(transport=httpx.ASGITransport(app), headers=headers) as client:
            url = "http://testserver/alerts/unread-count"
            return await asyncio.gather(*(client.get(url) for _ in range(BURST_REQUEST_COUNT)))

    assert {response.status_code for response in asyncio.run(send_requests())} == {200}


def test_refused_request_returns_its_connection(client, context):
    response = client.get("/referrals/unknown")

    assert (response.status_code, context.engine.pool.checkedout()) == (404, 0)
