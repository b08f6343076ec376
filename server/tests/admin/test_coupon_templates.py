import pytest

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.accounts import Level
from hanjan.models.audit_log import AuditEntry
from hanjan.models.coupons import STAMP_TEMPLATE_ID, CouponSource
from hanjan.services.rewards.coupons import issue_coupon
from tests.factories.coupons import CouponTemplateFactory
from tests.support.database import list_rows

TEMPLATES_PATH = "/admin/coupon-templates"
TERMS = {
    "name": "봄 쿠폰",
    "nameEn": "Spring coupon",
    "kind": "amount_off",
    "value": 1_500,
    "validDayCount": 7,
}


def test_coupon_keeps_the_terms_that_it_was_issued_with(member, operator_client):
    template = CouponTemplateFactory(value=2_000)
    coupon = issue_coupon(template, member.id, CouponSource.EVENT)
    db.session.commit()

    operator_client.put(f"{TEMPLATES_PATH}/{template.id}", TERMS)

    assert (template.value, coupon.value) == (1_500, 2_000)


def test_created_template_is_found_by_name(operator_client):
    template = operator_client.post(TEMPLATES_PATH, TERMS).json

    assert operator_client.get(f"{TEMPLATES_PATH}?query=spring").json["items"] == [template]


def test_template_creation_is_audited(operator_client):
    operator_client.post(TEMPLATES_PATH, TERMS)

    assert [entry.action for entry in list_rows(AuditEntry)] == ["coupon_template.create"]


def test_search_reads_wildcards_as_text(operator_client):
    assert operator_client.get(f"{TEMPLATES_PATH}?query=%25").json["items"] == []


@pytest.mark.parametrize(
    "invalid_terms", [{"value": 0}, {"validDayCount": 0}, {"level": "BASIC"}, {"name": " "}]
)
def test_invalid_term_is_reported_on_its_field(operator_client, invalid_terms):
    response = operator_client.post(TEMPLATES_PATH, TERMS | invalid_terms)

    assert list(response.json["details"]["fields"]) == list(invalid_terms)


def test_level_has_at_most_one_template(operator_client):
    CouponTemplateFactory(level=Level.GOLD)

    response = operator_client.post(TEMPLATES_PATH, TERMS | {"level": "GOLD"})

    assert list(response.json["details"]["fields"]) == ["level"]


def test_archived_template_is_listed_separately(operator_client):
    template_id = str(CouponTemplateFactory().id)

    operator_client.delete(f"{TEMPLATES_PATH}/{template_id}")

    pages = [operator_client.get(f"{TEMPLATES_PATH}?isArchived={flag}").json for flag in ("false", "true")]
    assert [[row["id"] for row in page["items"]] for page in pages] == [
        [str(STAMP_TEMPLATE_ID)],
        [template_id],
    ]


def test_archived_template_can_be_restored(operator_client):
    template = CouponTemplateFactory(archived_at=get_current_time())

    assert operator_client.post(f"{TEMPLATES_PATH}/{template.id}/restore").json["archivedAt"] is None


def test_stamp_template_cannot_be_archived(operator_client):
    response = operator_client.delete(f"{TEMPLATES_PATH}/{STAMP_TEMPLATE_ID}")

    assert response.json["code"] == "STAMP_TEMPLATE_PROTECTED"


def test_stamp_template_stays_a_free_drink(operator_client):
    response = operator_client.put(f"{TEMPLATES_PATH}/{STAMP_TEMPLATE_ID}", TERMS)

    assert list(response.json["details"]["fields"]) == ["kind"]


def test_staff_cannot_create_templates(staff_client):
    assert staff_client.post(TEMPLATES_PATH, TERMS).status_code == 403
