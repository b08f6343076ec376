from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import Base, Entity, JsonObject, define_foreign_key


class MenuItemKind(StrEnum):
    DRINK = "drink"
    BAKERY = "bakery"
    FOOD = "food"
    MERCHANDISE = "merchandise"


class MenuItemBadge(StrEnum):
    BEST = "best"
    NEW = "new"


class MenuItemTint(StrEnum):
    BEIGE = "beige"
    BLUE = "blue"
    PINK = "pink"
    GREEN = "green"
    YELLOW = "yellow"


class MenuItem(Entity, kw_only=True):
    __tablename__ = "menu_items"
    __table_args__ = (CheckConstraint("price >= 0", name="price_not_negative"),)

    name: Mapped[str]
    name_en: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    description_en: Mapped[str] = mapped_column(default="")
    category: Mapped[str]
    category_en: Mapped[str]
    kind: Mapped[MenuItemKind]
    price: Mapped[int]
    earns_reward: Mapped[bool]
    options: Mapped[list[JsonObject]] = mapped_column(default_factory=list)
    badge: Mapped[MenuItemBadge | None] = mapped_column(default=None)
    image_name: Mapped[str | None] = mapped_column(default=None)
    tint: Mapped[MenuItemTint] = mapped_column(default=MenuItemTint.BEIGE)
    allergens: Mapped[list[str]] = mapped_column(default_factory=list)
    calories: Mapped[int | None] = mapped_column(default=None)
    caffeine_mg: Mapped[int | None] = mapped_column(default=None)
    sort_order: Mapped[int] = mapped_column(default=0)
    archived_at: Mapped[datetime | None] = mapped_column(default=None)


class SoldOutItem(Base, kw_only=True):
    __tablename__ = "sold_out_items"

    store_id: Mapped[UUID] = mapped_column(define_foreign_key("stores"), primary_key=True)
    menu_item_id: Mapped[UUID] = mapped_column(define_foreign_key("menu_items"), primary_key=True)
