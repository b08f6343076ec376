import unicodedata

import pytest

from hanjan.models.audit_log import AuditEntry
from hanjan.models.stores import WEEKDAYS
from tests.factories.core import StoreFactory
from tests.support.client import list_changes
from tests.support.database import list_rows

HOURS = {weekday: {"open": "07:00", "close": "22:00"} for weekday in WEEKDAYS} | {"sun": None}
STORE_BODY = {
    "name": "망원 한강점",
    "region": "서울",
    "address": "서울 마포구 망원로 10",
    "phone": "02-333-0100",
    "lat": 37.5556,
    "lng": 126.9018,
    "hours": HOURS,
}


def search_names(client, **query):
    return [store["name"] for store in client.get("/admin/stores", query_string=query).json["items"]]


def test_created_store_reaches_members(operator_client, anonymous_client):
    anonymous_client.get("/stores")

    operator_client.post("/admin/stores", STORE_BODY)

    assert anonymous_client.get("/stores").json["items"][0].items() >= STORE_BODY.items()


def test_edit_tells_phones_that_the_list_changed(operator_client, member_client, store):
    socket = member_client.connect_socket()

    operator_client.put(f"/admin/stores/{store.id}", STORE_BODY)

    assert list_changes(socket) == [{"topic": "store"}]


def test_edit_is_audited_with_the_old_and_new_value(operator_client):
    store_id = operator_client.post("/admin/stores", STORE_BODY).json["id"]

    operator_client.put(f"/admin/stores/{store_id}", STORE_BODY | {"deliveryRadiusM": 2_000})

    assert list_rows(AuditEntry)[-1].changes == {"deliveryRadiusM": {"from": 0, "to": 2_000}}


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"phone": "1234"}, "phone"),
        ({"lat": 126.9018}, "lat"),
        ({"deliveryRadiusM": 3}, "deliveryRadiusM"),
        ({"hours": HOURS | {"mon": {"open": "25:00", "close": "22:00"}}}, "hours.mon.open"),
    ],
)
def test_invalid_value_is_reported_under_its_field(operator_client, changes, expected_field):
    response = operator_client.post("/admin/stores", STORE_BODY | changes)

    assert list(response.json["details"]["fields"]) == [expected_field]


@pytest.mark.parametrize("phone", ["023330100", "02) 333 0100", "+82 2-333-0100", "０２－３３３－０１００"])
def test_phone_number_is_stored_in_one_spelling(operator_client, phone):
    assert operator_client.post("/admin/stores", STORE_BODY | {"phone": phone}).json["phone"] == "02-333-0100"


def test_second_store_with_the_same_name_is_refused(operator_client, store):
    response = operator_client.post("/admin/stores", STORE_BODY | {"name": store.name})

    assert response.json["code"] == "STORE_NAME_IN_USE"


def test_store_named_in_decomposed_hangul_is_found_by_a_composed_search(operator_client):
    operator_client.post("/admin/stores", STORE_BODY | {"name": unicodedata.normalize("NFD", "망원 한강점")})

    assert search_names(operator_client, query="한강점") == ["망원 한강점"]


def test_search_in_decomposed_hangul_finds_a_store(operator_client):
    StoreFactory(name="망원 한강점")

    assert search_names(operator_client, query=unicodedata.normalize("NFD", "한강")) == ["망원 한강점"]


def test_each_search_word_must_match_the_name_region_or_address(operator_client):
    StoreFactory(name="중앙 DT점", region="부산")
    StoreFactory(name="시청 DT점", region="대전")

    assert search_names(operator_client, query="dt 부산") == ["중앙 DT점"]


def test_search_treats_wildcards_as_text(operator_client, store):
    assert search_names(operator_client, query="%") == []


def test_archived_store_moves_to_the_archived_list(operator_client, store):
    operator_client.post(f"/admin/stores/{store.id}/archive")

    assert (search_names(operator_client), search_names(operator_client, isArchived=True)) == (
        [],
        [store.name],
    )


def test_restored_store_reaches_members(operator_client, anonymous_client, store):
    operator_client.post(f"/admin/stores/{store.id}/archive")

    operator_client.post(f"/admin/stores/{store.id}/restore")

    assert len(anonymous_client.get("/stores").json["items"]) == 1


def test_staff_cannot_create_a_store(staff_client):
    assert staff_client.post("/admin/stores", STORE_BODY).status_code == 403
