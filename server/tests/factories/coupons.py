from datetime import timedelta

import factory

from hanjan.clock import get_current_time
from hanjan.models.coupons import STAMP_TEMPLATE_ID, Coupon, CouponKind, CouponSource, CouponTemplate
from tests.factories.core import ModelFactory, UserFactory


class CouponTemplateFactory(ModelFactory):
    class Meta:
        model = CouponTemplate

    name = "2,000원 할인"
    name_en = "2,000 won off"
    kind = CouponKind.AMOUNT_OFF
    value = 2_000
    valid_day_count = 30


class CouponFactory(ModelFactory):
    """`CouponFactory(user=member, value=2_000)`, valid for 30 days."""

    class Meta:
        model = Coupon

    class Params:
        user = factory.SubFactory(UserFactory)

    user_id = factory.SelfAttribute("user.id")
    template_id = STAMP_TEMPLATE_ID
    name = "할인 쿠폰"
    name_en = "Discount coupon"
    kind = CouponKind.AMOUNT_OFF
    value = 2_000
    source = CouponSource.EVENT
    barcode = factory.Sequence(lambda index: f"99{index:018d}")
    expires_at = factory.LazyFunction(lambda: get_current_time() + timedelta(days=30))
