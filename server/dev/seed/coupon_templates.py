from sqlalchemy import select

from hanjan.extensions import db
from hanjan.models.accounts import Level
from hanjan.models.coupons import CouponKind, CouponTemplate

WELCOME_COUPON = "Welcome coupon"
THANK_YOU_COUPON = "Thank-you coupon"

# Name, English name, kind, value, days of validity, level.
TEMPLATES = (
    ("GOLD 달성 축하 쿠폰", "GOLD level coupon", CouponKind.AMOUNT_OFF, 2_000, 30, Level.GOLD),
    ("VIP 달성 무료 음료", "VIP level drink", CouponKind.FREE_DRINK, 0, 60, Level.VIP),
    ("첫 만남 할인 쿠폰", WELCOME_COUPON, CouponKind.AMOUNT_OFF, 1_000, 14, None),
    ("단골 감사 쿠폰", THANK_YOU_COUPON, CouponKind.AMOUNT_OFF, 2_000, 21, None),
)


def seed_coupon_templates() -> None:
    db.session.add_all(
        CouponTemplate(name=name, name_en=name_en, kind=kind, value=value, valid_day_count=days, level=level)
        for name, name_en, kind, value, days, level in TEMPLATES
    )


def get_seeded_template(name_en: str) -> CouponTemplate:
    return db.session.scalars(select(CouponTemplate).where(CouponTemplate.name_en == name_en)).one()
