"""Set-up, the passing of time, and the comparison of the server with the model after each step."""

import re
from collections import Counter
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import ClassVar
from uuid import uuid4

import time_machine
from flask import current_app
from hypothesis import strategies
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule
from sqlalchemy import select

from dev.fakes import create_fake_gateways
from dev.fakes.payment import Behavior
from hanjan.clock import SEOUL
from hanjan.extensions import db
from hanjan.models.accounts import Role, User
from hanjan.models.cards import Card
from hanjan.models.coupons import Coupon
from tests.factories.core import MenuItemFactory, PaymentMethodFactory, StoreFactory, UserFactory
from tests.model.chain import Chain
from tests.model.state import Member
from tests.support.audit import is_ledger_sound
from tests.support.client import ApiClient
from tests.support.database import reset_database
from tests.support.tasks import run_task

START_TIME = datetime(2027, 1, 29, 9, tzinfo=SEOUL)
LATTE_PRICE = 5_000
SANDWICH_PRICE = 6_300

indexes = strategies.integers(0, 99)
amounts = strategies.sampled_from([10_000, 30_000, 100_000, 100_000, 101_000])
behaviors = strategies.sampled_from(["approve"] * 4 + ["decline", "timeout"])
# The odd seconds keep every sum of steps off the exact instant of a deadline.
time_steps = strategies.sampled_from(
    [timedelta(hours=hour_count, seconds=1) for hour_count in (0.1, 0.2, 4, 25, 24 * 8, 24 * 31)]
)


def select_item(items, index):
    """Count from the newest item, so that small indexes pick what recent steps made."""
    return items[-1 - index % len(items)]


class BaseMachine(RuleBasedStateMachine):
    step_count = 0
    # By path, with ids removed.
    accepted_counts: ClassVar = Counter()

    def __init__(self):
        super().__init__()
        self.app = current_app._get_current_object()
        self.state_directory = TemporaryDirectory()
        self.gateways = self.app.extensions["gateways"] = create_fake_gateways(
            Path(self.state_directory.name)
        )
        self.travel = time_machine.travel(START_TIME.timestamp(), tick=False)
        self.clock = self.travel.start()
        db.session.close()
        reset_database()
        self.store_id = StoreFactory().id
        self.latte_id = MenuItemFactory(price=LATTE_PRICE).id
        self.sandwich_id = MenuItemFactory(price=SANDWICH_PRICE, kind="food", earns_reward=False).id
        self.staff = ApiClient(self.app, UserFactory(role=Role.STAFF, store_id=self.store_id))
        self.operator = ApiClient(self.app, UserFactory(role=Role.OPERATOR))
        self.chain = Chain(START_TIME, [self.create_member(), self.create_member()])
        self.repeat_last_request = None

    def teardown(self):
        self.travel.stop()
        self.state_directory.cleanup()

    def create_member(self):
        user = UserFactory()
        payment_method_ids = {
            behavior.value: PaymentMethodFactory(user=user, behavior=behavior).id for behavior in Behavior
        }
        return Member(user.id, user.phone, ApiClient(self.app, user), payment_method_ids)

    def check_request(self, send_request, path, body=None, *, is_allowed=True):
        """Assert that the server accepts the request exactly when the model does, and return the response."""
        response = send_request(path, body)
        expected_statuses = (200, 201, 204) if is_allowed else (409, 422)
        assert response.status_code in expected_statuses, (path, body, response.json)
        if not is_allowed:
            return None
        self.accepted_counts[re.sub(r"/[\w-]{21,}", "/*", path)] += 1
        return response

    def check_money_request(self, client, path, body=None, *, is_allowed):
        key = uuid4().hex

        def send_request(*_arguments):
            return client.post(path, body, key=key)

        response = self.check_request(send_request, path, body, is_allowed=is_allowed)
        if response:
            self.repeat_last_request = lambda: (send_request().json, response.json)
        return response

    @precondition(lambda self: self.repeat_last_request)
    @rule()
    def repeat_money_request(self):
        repeated_result, first_result = self.repeat_last_request()
        assert repeated_result == first_result

    @rule(time_step=time_steps)
    def advance_time(self, time_step):
        self.chain.now += time_step
        self.clock.shift(time_step)
        for task_name, update_model in [
            ("orders.close_timed_out", self.chain.close_timed_out_orders),
            ("gifts.refund_expired", self.chain.refund_expired_gifts),
            ("auto_topups.record_monthly", self.chain.run_monthly_topups),
        ]:
            run_task(self.app, task_name)
            update_model()
        for task_name in ("coupons.expire", "payments.resolve_abandoned", "auto_topups.resolve_unfinished"):
            run_task(self.app, task_name)

    @invariant()
    def check_state(self):
        BaseMachine.step_count += 1
        users, cards, coupons = (
            db.session.scalars(select(model).order_by(model.id)).all() for model in (User, Card, Coupon)
        )
        for member in self.chain.members:
            [user] = [user for user in users if user.id == member.id]
            assert (user.tam_total, user.stamp_count) == (member.tam_total, member.stamp_count)
            assert user.level == member.level
            self.compare_cards(member, [card for card in cards if card.owner_id == member.id])
            self.compare_coupons(member, [coupon for coupon in coupons if coupon.user_id == member.id])
        assert self.gateways.payment.get_net_total() == self.chain.charged_total
        assert is_ledger_sound()

    def compare_cards(self, member, rows):
        assert [(row.balance, row.status, row.is_main) for row in rows] == [
            (card.balance, card.status, card is member.main_card) for card in member.cards
        ]
        for card, row in zip(member.cards, rows, strict=True):
            card.id = row.id

    def compare_coupons(self, member, rows):
        assert [(row.source, row.expires_at, row.status.replace("expired", "active")) for row in rows] == [
            (coupon.source, coupon.expires_at, coupon.status) for coupon in member.coupons
        ]
        for coupon, row in zip(member.coupons, rows, strict=True):
            coupon.id, coupon.barcode = row.id, row.barcode
