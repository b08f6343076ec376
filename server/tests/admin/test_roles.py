import pytest

from hanjan.clock import get_current_time
from hanjan.models.accounts import Role, User
from hanjan.models.audit_log import AuditEntry
from tests.factories.core import StoreFactory, UserFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows


def assign_role(client, user_id, role, **body):
    return client.put(f"/admin/members/{user_id}/role", {"role": role, **body})


def test_new_staff_role_takes_effect_on_the_next_request(operator_client, member_client, store):
    assign_role(operator_client, member_client.user.id, "staff", storeId=store.id)

    assert member_client.get("/staff/orders").status_code == 200


def test_demotion_takes_effect_on_the_next_request(operator_client, staff_client):
    assign_role(operator_client, staff_client.user.id, "member")

    assert staff_client.get("/staff/orders").status_code == 403


def test_role_change_closes_the_members_sockets(operator_client, staff_client):
    socket = staff_client.connect_socket()

    assign_role(operator_client, staff_client.user.id, "staff", storeId=StoreFactory().id)

    assert not socket.is_connected()


def test_unchanged_role_is_not_recorded(operator_client, member):
    assign_role(operator_client, member.id, "member")

    assert count_rows(AuditEntry) == 0


@pytest.mark.parametrize(("role", "has_store"), [("staff", False), ("operator", True)])
def test_exactly_staff_have_a_store(operator_client, member, store, role, has_store):
    response = assign_role(operator_client, member.id, role, storeId=store.id if has_store else None)

    assert list(response.json["details"]["fields"]) == ["storeId"]


def test_archived_store_takes_no_staff(operator_client, member):
    archived_store = StoreFactory(archived_at=get_current_time())

    assert assign_role(operator_client, member.id, "staff", storeId=archived_store.id).status_code == 422


def test_last_operator_cannot_be_demoted(operator_client):
    assert assign_role(operator_client, operator_client.user.id, "member").json["code"] == "LAST_OPERATOR"


def test_two_operators_who_demote_each_other_leave_one(sign_in):
    first_client, second_client = (sign_in(UserFactory(role=Role.OPERATOR)) for _ in range(2))

    run_concurrently(
        lambda: assign_role(first_client, second_client.user.id, "member"),
        lambda: assign_role(second_client, first_client.user.id, "member"),
    )

    assert count_rows(User, role=Role.OPERATOR) == 1


def test_employee_search_finds_staff_by_store_name(operator_client, member):
    staff = UserFactory(role=Role.STAFF, store_id=StoreFactory(name="왕십리점").id)

    employees = operator_client.get("/admin/employees?query=왕십리").json["items"]

    assert [(item["id"], item["storeName"]) for item in employees] == [(str(staff.id), "왕십리점")]


def test_employee_list_leaves_out_plain_members(operator_client, member):
    employees = operator_client.get("/admin/employees").json["items"]

    assert [item["id"] for item in employees] == [str(operator_client.user.id)]
