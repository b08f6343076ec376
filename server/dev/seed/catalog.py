from dev.seed import constants
from dev.seed.menu import get_seeded_item, seed_menu
from dev.seed.stores import seed_stores
from hanjan.extensions import db
from hanjan.models.menu import SoldOutItem


def seed_catalog() -> None:
    seed_stores()
    seed_menu()
    pretzel = get_seeded_item("Butter pretzel")
    db.session.add(SoldOutItem(store_id=constants.STAFF_STORE_ID, menu_item_id=pretzel.id))
