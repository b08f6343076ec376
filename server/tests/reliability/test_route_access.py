"""Every route of the route table, tried by callers who must not get in."""

import re
from dataclasses import dataclass

import pytest

from hanjan.api.common.blueprint import Blueprint
from hanjan.models.accounts import Role
from tests.factories.core import CardFactory, PaymentMethodFactory, StoreFactory, UserFactory
from tests.reliability.conftest import BANK_ACCOUNT

ANONYMOUS_PATHS = {
    "/.well-known/apple-app-site-association",
    "/.well-known/assetlinks.json",
    "/auth/code",
    "/auth/verify",
    "/client-errors",
    "/g/{claim_code}",
    "/health",
    "/media/{name}",
    "/menu",
    "/ready",
    "/stores",
    "/stores/{store_id}",
}
# These name a row that belongs to nobody, or answer whoever opens a gift's link; tests/gifts covers those.
UNOWNED_PATHS = {
    "/notices/{notice_id}",
    "/staff/menu/{menu_item_id}/sold-out",
    "/gifts/{claim_code}",
    "/gifts/{claim_code}/claim",
}


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    declared_role: Role | None

    @property
    def expected_role(self):
        if self.path in ANONYMOUS_PATHS:
            return None
        return {"admin": Role.OPERATOR, "staff": Role.STAFF}.get(self.path.split("/")[1], Role.MEMBER)

    @property
    def names_owned_row(self):
        return "{" in self.path and self.path not in UNOWNED_PATHS


@pytest.fixture
def routes(app):
    return [
        Route(
            method,
            re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule),
            app.view_functions[rule.endpoint].access_rule.minimum_role,
        )
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not rule.rule.startswith("/dev/")
    ]


@pytest.fixture
def find_unexpected_statuses(path_values):
    """Return a function that calls routes with the member's ids, and maps each wrong answer to its status."""

    def call_routes(client, routes, expected_status, *, query=""):
        assert routes
        topup = {
            "amount": 10_000,
            "paymentMethodId": PaymentMethodFactory(user=client.user or UserFactory()).id,
        }
        # A route validates its body before it looks its row up.
        bodies = {
            "/cards/{card_id}": {"nickname": "카드"},
            "/cards/{card_id}/autotopup": {**topup, "mode": "monthly", "enabled": True},
            "/cards/{card_id}/cash-out": {"bankAccount": BANK_ACCOUNT},
            "/cards/{card_id}/topup": topup,
            "/staff/orders/{order_id}/status": {"status": "accepted"},
        }
        statuses = {
            route: client.send_request(
                route.method, route.path.format(**path_values) + query, bodies.get(route.path)
            ).status_code
            for route in routes
        }
        return {route: status for route, status in statuses.items() if status != expected_status}

    return call_routes


@pytest.fixture
def other_client(sign_in):
    return sign_in(UserFactory())


@pytest.fixture
def other_staff_client(sign_in):
    return sign_in(UserFactory(role=Role.STAFF, store_id=StoreFactory().id))


def filter_routes(routes, *roles):
    return [route for route in routes if route.expected_role in roles]


def test_view_without_an_access_rule_cannot_be_registered():
    with pytest.raises(TypeError, match="declares no access rule"):
        Blueprint("unguarded", __name__).get("/unguarded")(lambda: "")


def test_each_route_declares_the_role_that_its_path_implies(routes):
    assert [route for route in routes if route.declared_role != route.expected_role] == []


def test_anonymous_caller_is_unauthenticated(routes, anonymous_client, find_unexpected_statuses):
    assert find_unexpected_statuses(anonymous_client, filter_routes(routes, *Role), 401) == {}


def test_revoked_session_is_unauthenticated(routes, operator_client, find_unexpected_statuses):
    operator_client.post("/auth/sign-out")

    assert find_unexpected_statuses(operator_client, filter_routes(routes, *Role), 401) == {}


def test_member_is_forbidden_the_consoles(routes, other_client, find_unexpected_statuses):
    console_routes = filter_routes(routes, Role.STAFF, Role.OPERATOR)

    assert find_unexpected_statuses(other_client, console_routes, 403) == {}


def test_staff_are_forbidden_the_admin_routes(routes, staff_client, find_unexpected_statuses):
    assert find_unexpected_statuses(staff_client, filter_routes(routes, Role.OPERATOR), 403) == {}


@pytest.mark.parametrize("client_name", ["other_client", "other_staff_client"])
def test_another_members_rows_are_not_found(request, routes, find_unexpected_statuses, client_name):
    owned_routes = [route for route in filter_routes(routes, Role.MEMBER) if route.names_owned_row]

    assert find_unexpected_statuses(request.getfixturevalue(client_name), owned_routes, 404) == {}


def test_owner_finds_the_rows_that_others_do_not(routes, member_client, find_unexpected_statuses):
    read_routes = [route for route in filter_routes(routes, Role.MEMBER) if route.method == "GET"]

    assert find_unexpected_statuses(member_client, read_routes, 200) == {}


def test_another_stores_rows_are_not_found(routes, other_staff_client, find_unexpected_statuses):
    owned_routes = [route for route in filter_routes(routes, Role.STAFF) if route.names_owned_row]

    assert find_unexpected_statuses(other_staff_client, owned_routes, 404) == {}


def test_staff_cannot_name_another_store(routes, store, other_staff_client, find_unexpected_statuses):
    staff_routes = filter_routes(routes, Role.STAFF)

    assert find_unexpected_statuses(other_staff_client, staff_routes, 403, query=f"?storeId={store.id}") == {}


def test_lists_hold_nothing_of_another_member_or_store(routes, path_values, other_staff_client):
    public_names = {"benefit_id", "key", "menu_item_id", "notice_id", "store_id", "template_id"}
    private_values = [value for name, value in path_values.items() if name not in public_names]
    list_routes = [
        route
        for route in filter_routes(routes, Role.MEMBER, Role.STAFF)
        if route.method == "GET" and "{" not in route.path
    ]

    all_text = "".join(other_staff_client.get(route.path).text for route in list_routes)

    assert [value for value in private_values if value in all_text] == []


@pytest.mark.parametrize("field_name", ["cardId", "couponId", "paymentMethodId"])
def test_order_cannot_be_paid_from_another_members_source(money_history, other_client, field_name):
    sources = {
        "cardId": money_history.card.id,
        "couponId": money_history.coupon.id,
        "paymentMethodId": money_history.method.id,
    }
    empty_card = CardFactory(owner=other_client.user)
    body = money_history.order_body | {
        "cardId": empty_card.id,
        "expectedTotal": 5_000,
        field_name: sources[field_name],
    }

    assert other_client.post("/orders", body).status_code == 404


def test_topup_cannot_charge_another_members_payment_method(money_history, other_client):
    path = f"/cards/{CardFactory(owner=other_client.user).id}/topup"

    response = other_client.post(path, {"amount": 10_000, "paymentMethodId": money_history.method.id})

    assert response.status_code == 404


def test_another_members_card_cannot_be_gifted(member, other_client):
    body = {"cardId": CardFactory(owner=member, balance=10_000).id, "recipientPhone": "010-9876-5432"}

    assert other_client.post("/gifts", body).status_code == 404
