from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import JSON_TYPE, Base, Entity, define_foreign_key
from hanjan.models.revisions import RevisionMixin

# Leaves room to insert an item between two others.
SORT_ORDER_STEP = 10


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


class Allergen(StrEnum):
    """The allergens that Korean food labels must declare."""

    MILK = "milk"
    EGG = "egg"
    WHEAT = "wheat"
    SOYBEAN = "soybean"
    BUCKWHEAT = "buckwheat"
    PEANUT = "peanut"
    WALNUT = "walnut"
    PINE_NUT = "pine_nut"
    PEACH = "peach"
    TOMATO = "tomato"
    PORK = "pork"
    BEEF = "beef"
    CHICKEN = "chicken"
    MACKEREL = "mackerel"
    CRAB = "crab"
    SHRIMP = "shrimp"
    SQUID = "squid"
    SHELLFISH = "shellfish"
    SULFITES = "sulfites"


class OptionControl(StrEnum):
    SEGMENTS = "segments"
    CHIPS = "chips"
    # The choices are counts from 0, such as extra shots.
    STEPPER = "stepper"


class OptionChoice(TypedDict):
    id: str
    # Receipts and the board print it without the group's name.
    name: str
    name_en: str
    price: int
    # Replaces the item's image while this choice is selected.
    image_name: str | None


class OptionCondition(TypedDict):
    group_id: str
    choice_id: str


class OptionGroup(TypedDict):
    id: str
    name: str
    name_en: str
    control: str
    default_choice_id: str
    choices: list[OptionChoice]
    # The group applies only while this choice of an earlier group is selected: ice needs "iced".
    condition: OptionCondition | None


class MenuItem(Entity, RevisionMixin, kw_only=True):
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
    options: Mapped[list[OptionGroup]] = mapped_column(JSON_TYPE, default_factory=list)
    badge: Mapped[MenuItemBadge | None] = mapped_column(default=None)
    image_name: Mapped[str | None] = mapped_column(default=None)
    tint: Mapped[MenuItemTint] = mapped_column(default=MenuItemTint.BEIGE)
    allergens: Mapped[list[str]] = mapped_column(default_factory=list)
    calories: Mapped[int | None] = mapped_column(default=None)
    caffeine_mg: Mapped[int | None] = mapped_column(default=None)
    sort_order: Mapped[int] = mapped_column(default=0)
    # Changes instead of `revision` when a store marks the item sold out or available.
    sold_out_revision: Mapped[int] = mapped_column(default=0, server_default="0")
    archived_at: Mapped[datetime | None] = mapped_column(default=None)


class SoldOutItem(Base, kw_only=True):
    __tablename__ = "sold_out_items"

    store_id: Mapped[UUID] = mapped_column(define_foreign_key("stores"), primary_key=True)
    menu_item_id: Mapped[UUID] = mapped_column(define_foreign_key("menu_items"), primary_key=True)
