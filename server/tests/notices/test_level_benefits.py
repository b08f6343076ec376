from http import HTTPStatus

import pytest

from hanjan.models.audit_log import AuditEntry
from tests.support.database import list_rows

BENEFIT_BODY = {"level": "GOLD", "text": "축하 쿠폰", "textEn": "A welcome coupon"}


@pytest.fixture
def benefit_path(operator_client):
    return f"/admin/level-benefits/{operator_client.post('/admin/level-benefits', BENEFIT_BODY).json['id']}"


def list_benefits(client):
    return client.get("/level-benefits").json["items"]


def test_benefits_are_listed_from_basic_to_vip(operator_client, member_client):
    for level in ("VIP", "BASIC", "GOLD"):
        operator_client.post("/admin/level-benefits", BENEFIT_BODY | {"level": level})

    assert [benefit["level"] for benefit in list_benefits(member_client)] == ["BASIC", "GOLD", "VIP"]


def test_edit_reaches_members(operator_client, member_client, benefit_path):
    operator_client.put(benefit_path, BENEFIT_BODY | {"text": "새 혜택"})

    assert [benefit["text"] for benefit in list_benefits(member_client)] == ["새 혜택"]


def test_deleted_benefit_is_gone(operator_client, benefit_path):
    operator_client.delete(benefit_path)

    assert list_benefits(operator_client) == []


def test_member_cannot_edit_a_benefit(member_client, benefit_path):
    assert member_client.put(benefit_path, BENEFIT_BODY).status_code == HTTPStatus.FORBIDDEN


def test_each_write_is_audited(operator_client, benefit_path):
    operator_client.put(benefit_path, BENEFIT_BODY | {"level": "VIP"})
    operator_client.delete(benefit_path)

    actions = [entry.action for entry in list_rows(AuditEntry)]
    assert actions == ["level_benefit.create", "level_benefit.update", "level_benefit.delete"]
