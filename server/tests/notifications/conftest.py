from dataclasses import replace
from threading import Thread

import pytest

from diligo.notifications.outbox import PushMessage, enqueue_pushes
from diligo.production import create_push_sender
from diligo.settings import Settings
from tests.notifications.gorush_server import GorushServer


@pytest.fixture
def gorush():
    with GorushServer() as server:
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture
def sender(settings, adapters, gorush):
    values = {**dict(settings), "gorush_url": f"http://127.0.0.1:{gorush.server_port}"}
    return create_push_sender(Settings(**values), adapters.clock)


@pytest.fixture
def gorush_context(context, sender):
    return replace(context, adapters=replace(context.adapters, push=sender))


@pytest.fixture
def register_device(create_client, user):
    """Sign in on a new device, register token, and return the device's client."""

    def register(token, provider="fcm", owner=user):
        client = create_client(owner)
        response = client.put("/me/push-token", json={"provider": provider, "token": token})
        assert response.status_code == 204
        return client

    return register


@pytest.fixture
def enqueue_texts(session, adapters, user):
    def enqueue(*texts):
        messages = [PushMessage(user.id, text, {"type": "alert"}) for text in texts]
        enqueue_pushes(session, messages, adapters.clock.get_time())
        session.commit()

    return enqueue
