from datetime import datetime
from uuid import uuid4

import pytest
import time_machine

from hanjan.clock import SEOUL
from hanjan.extensions import db
from hanjan.services.audit_log.recording import record_audit_entry
from tests.factories.admin import ReportedOrderFactory, ReportedStorePaymentFactory
from tests.factories.core import CardFactory, MenuItemFactory, StoreFactory, UserFactory


def record_entry(actor, action="store.resume", target_id=None):
    record_audit_entry(actor.id, action, target_id)
    db.session.commit()


def list_entries(client, **query):
    return client.get("/admin/audit-log", query_string=query).json["items"]


def test_entry_names_its_actor_target_and_changes(operator_client, member, store):
    operator_client.put(f"/admin/members/{member.id}/role", {"role": "staff", "storeId": store.id})

    [entry] = list_entries(operator_client)

    assert entry["actorNickname"] == operator_client.user.nickname
    assert (entry["action"], entry["target"]["name"]) == ("user.assign_role", member.nickname)
    assert entry["changes"] == [
        {"name": "role", "isUpdate": True, "oldValue": "member", "value": "staff"},
        {"name": "storeId", "isUpdate": True, "oldValue": None, "value": store.name},
    ]


@pytest.mark.parametrize(
    ("create_target", "expected_name"),
    [
        (lambda: CardFactory(number="8812345678901234"), "•••• 1234"),
        (lambda: ReportedOrderFactory(store=StoreFactory(name="왕십리점"), pickup_no=129), "왕십리점 #129"),
        (lambda: ReportedStorePaymentFactory(store=StoreFactory(name="왕십리점")), "왕십리점"),
        (MenuItemFactory, "Caffè latte"),
    ],
)
def test_target_has_a_readable_name(operator_client, member, create_target, expected_name):
    record_entry(member, target_id=create_target().id)

    assert list_entries(operator_client)[0]["target"]["nameEn"] == expected_name


def test_entry_outlives_its_deleted_target(operator_client, member):
    record_entry(member, "notice.delete", uuid4())

    assert list_entries(operator_client)[0]["target"] is None


def test_filter_by_actor(operator_client, member):
    record_entry(member)
    record_entry(UserFactory())

    assert [entry["actorId"] for entry in list_entries(operator_client, actorId=member.id)] == [
        str(member.id)
    ]


def test_filter_by_target(operator_client, member, store):
    record_entry(member, "store.pause", store.id)
    record_entry(member, "store.resume", StoreFactory().id)

    assert [entry["action"] for entry in list_entries(operator_client, targetId=store.id)] == ["store.pause"]


def test_filter_by_resource_matches_the_whole_name(operator_client, member):
    record_entry(member, "store.pause")
    record_entry(member, "store_payment.create")

    assert [entry["action"] for entry in list_entries(operator_client, resource="store")] == ["store.pause"]


def test_filter_by_date_uses_seoul_days(operator_client, member):
    for day, hour, action in ((8, 23, "card.freeze"), (9, 0, "store.pause"), (10, 0, "card.unfreeze")):
        with time_machine.travel(datetime(2027, 1, day, hour, tzinfo=SEOUL)):
            record_entry(member, action)

    entries = list_entries(operator_client, startDate="2027-01-09", endDate="2027-01-09")

    assert [entry["action"] for entry in entries] == ["store.pause"]


def test_next_page_continues_after_the_cursor(operator_client, member):
    for action in ("card.freeze", "card.unfreeze"):
        record_entry(member, action)
    cursor = operator_client.get("/admin/audit-log?limit=1").json["nextCursor"]

    assert [entry["action"] for entry in list_entries(operator_client, cursor=cursor)] == ["card.freeze"]
