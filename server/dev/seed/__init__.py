"""Sample data: a chain's stores and menu, and the test logins with their history."""

from sqlalchemy import select

from dev.seed.accounts import seed_accounts
from dev.seed.cards import seed_cards
from dev.seed.catalog import seed_catalog
from dev.seed.chain_activity import seed_chain_activity
from dev.seed.gifts import seed_gifts
from dev.seed.history import seed_history
from dev.seed.notices import seed_notices
from dev.seed.timeline import HISTORY_DAY_COUNT, travel_to_past_day
from hanjan.extensions import db
from hanjan.models.accounts import User


def is_database_empty() -> bool:
    return db.session.scalar(select(User.id).limit(1)) is None


def seed_database() -> None:
    seed_catalog()
    with travel_to_past_day(HISTORY_DAY_COUNT):
        seed_accounts()
        seed_cards()
    seed_history()
    seed_chain_activity()
    seed_gifts()
    seed_notices()
    db.session.commit()
