def test_json_responses_are_not_stored(client):
    assert client.get("/me").headers["Cache-Control"] == "no-store"
