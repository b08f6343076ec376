from hanjan.extensions import db
from hanjan.models.coupons import STAMP_TEMPLATE_ID, CouponKind, CouponTemplate


def add_migration_rows() -> None:
    """Add the rows that the migrations insert, for a database that they did not build."""
    db.session.add(
        CouponTemplate(
            id=STAMP_TEMPLATE_ID,
            name="스탬프 무료 음료",
            name_en="Stamp reward drink",
            kind=CouponKind.FREE_DRINK,
            value=0,
            valid_day_count=30,
        )
    )
    db.session.commit()
