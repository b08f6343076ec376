def test_order_history_is_paged_newest_first(orders, member_client):
    order_ids = [orders.place_order()["id"] for _ in range(3)]

    first_page = member_client.get("/orders?limit=2").json
    second_page = member_client.get(f"/orders?limit=2&cursor={first_page['nextCursor']}").json

    assert [order["id"] for order in first_page["items"] + second_page["items"]] == order_ids[::-1]
