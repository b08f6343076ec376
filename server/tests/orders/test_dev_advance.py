def test_dev_route_advances_the_callers_open_order(orders, member_client):
    orders.place_order()

    statuses = [member_client.post("/dev/orders/advance").json.get("status") for _ in range(4)]

    assert statuses == ["accepted", "ready", "completed", None]
