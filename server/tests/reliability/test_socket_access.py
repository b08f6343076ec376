import pytest

from hanjan.models.accounts import Role
from tests.factories.core import CardFactory, MenuItemFactory, StoreFactory, UserFactory
from tests.support.client import list_changes, run_isolated
from tests.support.orders import OrderClient, create_line


@pytest.fixture
def place_order(member, member_client, store):
    card = CardFactory(owner=member, balance=10_000)
    body = {
        "storeId": store.id,
        "mode": "pickup",
        "items": [create_line(MenuItemFactory())],
        "cardId": card.id,
    }
    return OrderClient(member_client, body).place_order


def subscribe_to_store(socket, message):
    return run_isolated(socket.emit, "subscribe_store", message, callback=True)


def list_topics(socket):
    return {change["topic"] for change in list_changes(socket)}


def test_socket_has_no_handler_beyond_those_tested_here(app):
    assert app.extensions["socketio"].server.handlers["/"].keys() == {
        "connect",
        "disconnect",
        "subscribe_store",
    }


def test_anonymous_socket_is_refused(anonymous_client):
    assert not anonymous_client.connect_socket().is_connected()


def test_socket_of_a_revoked_session_is_refused(member_client):
    member_client.post("/auth/sign-out")

    assert not member_client.connect_socket().is_connected()


def test_member_receives_their_own_changes(member_client, place_order):
    socket = member_client.connect_socket()

    place_order()

    assert list_topics(socket) == {"order", "card"}


def test_staff_receive_their_stores_changes(staff_client, place_order):
    socket = staff_client.connect_socket()

    place_order()

    assert list_topics(socket) == {"board"}


@pytest.mark.parametrize("role", [Role.MEMBER, Role.STAFF])
def test_outsider_cannot_subscribe_to_a_store(sign_in, store, place_order, role):
    socket = sign_in(UserFactory(role=role, store_id=StoreFactory().id)).connect_socket()

    is_subscribed = subscribe_to_store(socket, {"storeId": str(store.id)})
    place_order()

    assert (is_subscribed, list_topics(socket)) == (False, set())


def test_operator_receives_the_changes_of_the_chosen_store(operator_client, store, place_order):
    socket = operator_client.connect_socket()
    subscribe_to_store(socket, {"storeId": str(store.id)})

    place_order()

    assert list_topics(socket) == {"board"}


def test_operator_leaves_a_store_by_choosing_another(operator_client, store, place_order):
    socket = operator_client.connect_socket()
    subscribe_to_store(socket, {"storeId": str(store.id)})
    subscribe_to_store(socket, {"storeId": str(StoreFactory().id)})

    place_order()

    assert list_topics(socket) == set()


@pytest.mark.parametrize("message", [None, "text", {"storeId": 1}])
def test_malformed_subscription_is_refused(operator_client, message):
    assert subscribe_to_store(operator_client.connect_socket(), message) is False
