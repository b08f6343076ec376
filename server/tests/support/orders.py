from hanjan.extensions import db
from hanjan.models.rewards import RewardEntry, RewardEntryType

DRIVE_DETAILS = {"mode": "drive", "plate": "152가 3018"}
DELIVERY_DETAILS = {"mode": "delivery", "deliveryAddress": "왕십리로 83", "lat": 37.5462, "lng": 127.0453}


def create_line(item, quantity=1, **options):
    return {"menuItemId": item.id, "quantity": quantity, "options": options}


def give_rewards(user, *, tam_total=0, stamp_count=0):
    """Set a new member's tam and stamps, with the entry that the audit expects."""
    user.tam_total, user.stamp_count = tam_total, stamp_count
    db.session.add(
        RewardEntry(
            user_id=user.id, type=RewardEntryType.ADJUSTMENT, tam_change=tam_total, stamp_change=stamp_count
        )
    )
    db.session.commit()


class OrderClient:
    """Quotes and places a member's orders. Keyword arguments override `default_body`."""

    def __init__(self, client, default_body):
        self.client = client
        self.default_body = default_body

    def get_quote(self, **overrides):
        return self.client.post("/orders/quote", self.default_body | overrides)

    def send_order(self, *, key=None, **overrides):
        """`expectedTotal` defaults to the quoted total."""
        body = self.default_body | overrides
        if "expectedTotal" not in body:
            body["expectedTotal"] = self.get_quote(**overrides).json.get("total", 0)
        return self.client.post("/orders", body, key=key)

    def place_order(self, **overrides):
        response = self.send_order(**overrides)
        assert response.status_code == 201, response.json
        return response.json

    def get_order(self, order):
        return self.client.get(f"/orders/{order['id']}").json

    def cancel_order(self, order):
        return self.client.post(f"/orders/{order['id']}/cancel")


class BoardClient:
    def __init__(self, client):
        self.client = client

    def list_orders(self):
        return self.client.get("/staff/orders").json["items"]

    def send_status(self, order, status, **body):
        return self.client.post(f"/staff/orders/{order['id']}/status", {"status": status, **body})

    def advance_order(self, order, *statuses):
        for status in statuses:
            response = self.send_status(order, status)
            assert response.status_code == 200, response.json

    def complete_order(self, order):
        self.advance_order(order, "accepted", "ready", "completed")

    def reject_order(self, order):
        return self.send_status(order, "rejected", reason="재료 소진")

    def refund_order(self, order):
        return self.client.post(f"/staff/orders/{order['id']}/refund")
