from dev.seed import seed_database
from dev.seed.accounts import get_seeded_user
from dev.seed.constants import MEMBER_EMAIL
from hanjan.models.coupons import Coupon
from tests.support.database import list_rows


def test_seeded_member_is_close_to_both_rewards_with_coupons_in_each_state():
    seed_database()

    member = get_seeded_user(MEMBER_EMAIL)
    coupon_statuses = {coupon.current_status for coupon in list_rows(Coupon, user_id=member.id)}
    assert (member.tam_total, member.stamp_count) == (39, 10)
    assert coupon_statuses == {"active", "used", "expired"}
