"""Threshold auto top-up through the production entries: gunicorn, Redis and a Celery worker."""

import pytest

from dev.loopback.deployment import create_deployment
from tests.factories.cards import AutoTopupFactory
from tests.factories.core import CardFactory, MenuItemFactory, PaymentMethodFactory
from tests.support.http_client import sign_in_over_http
from tests.support.waiting import wait_until


@pytest.fixture
def deployment(config, tmp_path):
    """It uses the test's database, so that the factories can prepare its rows."""
    with create_deployment(tmp_path) as deployment:
        deployment.environment["DATABASE_URL"] = config.database_url
        yield deployment


def test_worker_tops_up_after_a_payment(deployment, member, store):
    card, payment_method = CardFactory(owner=member, balance=12_000), PaymentMethodFactory(user=member)
    AutoTopupFactory(card=card, payment_method=payment_method, threshold=10_000, amount=30_000)
    items = [{"menuItemId": str(MenuItemFactory(price=5_000).id), "quantity": 1}]
    order = {"storeId": str(store.id), "mode": "pickup", "items": items, "cardId": str(card.id)}
    card_path = f"/cards/{card.id}"

    with deployment.run_web_server() as server:
        client = sign_in_over_http(server.url, deployment.gateway, member.phone)
        client.post("/orders", order | {"expectedTotal": 5_000})
        balance_before_worker = client.get(card_path)["balance"]
        with deployment.run_worker():
            wait_until(lambda: client.get(card_path)["balance"] != balance_before_worker)
        latest_transaction = client.get(f"{card_path}/transactions")["items"][0]

    assert balance_before_worker == 7_000
    assert (latest_transaction["type"], latest_transaction["balanceAfter"]) == ("autotopup", 37_000)
    assert deployment.gateway.payment.get_net_total() == 30_000
