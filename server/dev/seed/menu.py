import tomllib
from pathlib import Path

from sqlalchemy import select

from dev.seed.options import GRIND, ICE, SHOT, SIZE, WARMING, create_hot_or_iced_options
from hanjan.extensions import db
from hanjan.gateways import get_gateways
from hanjan.models.base import JsonObject
from hanjan.models.menu import (
    SORT_ORDER_STEP,
    MenuItem,
    MenuItemBadge,
    MenuItemKind,
    MenuItemTint,
    OptionGroup,
)

MENU_FILE = Path(__file__).with_name("menu.toml")
IMAGES_DIRECTORY = Path(__file__).with_name("images")
GROUPS_BY_ID = {group["id"]: group for group in (SIZE, ICE, SHOT, WARMING, GRIND)}


def seed_menu() -> None:
    for path in IMAGES_DIRECTORY.glob("*.webp"):
        get_gateways().files.save(path.name, path.read_bytes())
    entries = tomllib.loads(MENU_FILE.read_text(encoding="utf-8"))["items"]
    db.session.add_all(create_item(entry, position) for position, entry in enumerate(entries, start=1))


def create_item(entry: JsonObject, position: int) -> MenuItem:
    kind = MenuItemKind(entry["kind"])
    return MenuItem(
        name=entry["name"],
        name_en=entry["name_en"],
        description=entry["description"],
        description_en=entry["description_en"],
        category=entry["category"],
        category_en=entry["category_en"],
        kind=kind,
        price=entry["price"],
        earns_reward=kind in (MenuItemKind.DRINK, MenuItemKind.BAKERY),
        options=create_options(entry),
        badge=MenuItemBadge(entry["badge"]) if "badge" in entry else None,
        image_name=entry["image"],
        tint=MenuItemTint(entry["tint"]),
        allergens=entry["allergens"],
        calories=entry.get("calories"),
        caffeine_mg=entry.get("caffeine_mg"),
        sort_order=position * SORT_ORDER_STEP,
    )


def create_options(entry: JsonObject) -> list[OptionGroup]:
    groups = [GROUPS_BY_ID[group_id] for group_id in entry["options"]]
    hot_image, iced_image = entry.get("hot_image"), entry.get("iced_image")
    if hot_image or iced_image:
        return create_hot_or_iced_options(hot_image, iced_image, is_iced_default=not iced_image) + groups
    return groups


def get_seeded_item(name_en: str) -> MenuItem:
    return db.session.scalars(select(MenuItem).where(MenuItem.name_en == name_en)).one()
