from datetime import timedelta

import pytest
import time_machine

from hanjan.clock import get_current_time
from hanjan.models.audit_log import AuditEntry
from tests.factories.core import StoreFactory
from tests.support.client import list_changes
from tests.support.database import count_queries, count_rows, update_row


def list_names(response):
    return [store["name"] for store in response.json["items"]]


def test_stores_are_sorted_by_region_without_coordinates(anonymous_client):
    StoreFactory(name="강남점", region="서울")
    StoreFactory(name="해운대점", region="부산")

    assert list_names(anonymous_client.get("/stores")) == ["해운대점", "강남점"]


def test_coordinates_sort_stores_by_distance(anonymous_client):
    StoreFactory(name="강남점", lat=37.5, lng=127.03)
    StoreFactory(name="해운대점", lat=35.16, lng=129.16)

    assert list_names(anonymous_client.get("/stores?lat=35.1&lng=129")) == ["해운대점", "강남점"]


@pytest.mark.parametrize("query", ["lat=37.5", "lng=127", "lat=91&lng=127", "lat=nan&lng=127"])
def test_incomplete_or_impossible_coordinates_are_refused(anonymous_client, query):
    assert anonymous_client.get(f"/stores?{query}").status_code == 422


def test_archived_store_is_not_listed(anonymous_client):
    StoreFactory(archived_at=get_current_time())

    assert anonymous_client.get("/stores").json == {"items": []}


def test_current_etag_gets_304(anonymous_client, store):
    etag = anonymous_client.get("/stores").headers["ETag"]

    assert anonymous_client.get("/stores", headers={"If-None-Match": etag}).status_code == 304


def test_write_by_another_process_replaces_the_cached_list(anonymous_client, store):
    etag = anonymous_client.get("/stores").headers["ETag"]

    update_row(store, name="새 이름점")

    assert list_names(anonymous_client.get("/stores", headers={"If-None-Match": etag})) == ["새 이름점"]


@pytest.mark.parametrize("store_count", [2, 20])
def test_cached_list_costs_one_query(anonymous_client, store_count):
    StoreFactory.create_batch(store_count)
    anonymous_client.get("/stores")

    assert count_queries(lambda: anonymous_client.get("/stores")) == 1


def test_pause_stops_new_orders(anonymous_client, staff_client, store):
    staff_client.put("/staff/store/pause", {"minutes": 15})

    assert anonymous_client.get(f"/stores/{store.id}").json["isTakingOrders"] is False


def test_pause_ends_by_itself(staff_client):
    staff_client.put("/staff/store/pause", {"minutes": 15})

    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        state = staff_client.get("/staff/store").json

    assert (state["isTakingOrders"], state["pausedUntil"]) == (True, None)


def test_staff_end_a_pause_early(staff_client):
    staff_client.put("/staff/store/pause", {"minutes": 15})

    assert staff_client.delete("/staff/store/pause").json["isTakingOrders"] is True


def test_pause_keeps_the_cached_list(anonymous_client, staff_client):
    anonymous_client.get("/stores")

    staff_client.put("/staff/store/pause", {"minutes": 15})

    assert count_queries(lambda: anonymous_client.get("/stores")) == 1


def test_pause_event_names_the_store(member_client, staff_client, store):
    socket = member_client.connect_socket()

    staff_client.put("/staff/store/pause", {"minutes": 15})

    assert list_changes(socket) == [{"topic": "store", "storeId": str(store.id)}]


def test_card_exclusion_reaches_the_store_list(anonymous_client, staff_client):
    anonymous_client.get("/stores")

    staff_client.put("/staff/store/card-acceptance", {"cardExcluded": True})

    assert anonymous_client.get("/stores").json["items"][0]["cardExcluded"] is True


def test_card_exclusion_is_audited(staff_client, store):
    staff_client.put("/staff/store/card-acceptance", {"cardExcluded": True})

    assert count_rows(AuditEntry, actor_id=staff_client.user.id, target_id=store.id) == 1


def test_staff_cannot_pause_another_store(staff_client):
    response = staff_client.put(f"/staff/store/pause?storeId={StoreFactory().id}", {"minutes": 15})

    assert response.status_code == 403
