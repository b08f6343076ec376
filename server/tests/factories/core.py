"""Factories commit their rows, and keep the ledger's invariants, so that requests and the audit see them."""

import factory

from dev.fakes.payment import Behavior, create_fake_payment_method
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import Card, CardDesign, CardKind, CardStatus, TransactionType
from hanjan.models.menu import MenuItem, MenuItemKind
from hanjan.models.payments import PaymentMethod
from hanjan.models.stores import WEEKDAYS, Store
from hanjan.services.cards.ledger import record_card_transaction
from hanjan.services.cards.numbers import generate_card_number
from hanjan.services.cards.ownership import find_main_card


class ModelFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    nickname = factory.Sequence(lambda index: f"회원{index}")
    phone = factory.Sequence(lambda index: f"+82103{index:07d}")


class StoreFactory(ModelFactory):
    """Open 24 hours, with drive-through and delivery."""

    class Meta:
        model = Store

    name = factory.Sequence(lambda index: f"성수 {index}호점")
    region = "서울"
    address = "서울 성동구 아차산로 100"
    phone = "02-0000-0000"
    lat = 37.5447
    lng = 127.0557
    hours = factory.LazyFunction(lambda: {day: {"open": "00:00", "close": "00:00"} for day in WEEKDAYS})
    has_drive_thru = True
    delivery_radius_m = 3000


class MenuItemFactory(ModelFactory):
    class Meta:
        model = MenuItem

    name = "카페 라떼"
    name_en = "Caffè latte"
    category = "커피"
    category_en = "Coffee"
    kind = MenuItemKind.DRINK
    price = 5_000
    earns_reward = True


class CardFactory(ModelFactory):
    """`CardFactory(owner=member, balance=10_000)`. The balance is loaded as a store's top-up would be."""

    class Meta:
        model = Card

    class Params:
        owner = factory.SubFactory(UserFactory)

    owner_id = factory.LazyAttribute(lambda card: card.owner and card.owner.id)
    number = factory.LazyFunction(generate_card_number)
    kind = CardKind.MOBILE
    design = CardDesign.MOON_JAR
    status = CardStatus.ACTIVE
    is_main = factory.LazyAttribute(
        lambda card: card.status is CardStatus.ACTIVE and find_main_card(card.owner_id) is None
    )

    @classmethod
    def _create(cls, model_class, *, balance=0, **column_values):
        card = super()._create(model_class, **column_values)
        if balance:
            record_card_transaction(card, TransactionType.TOPUP, balance)
            db.session.commit()
        return card


class PaymentMethodFactory(ModelFactory):
    """`PaymentMethodFactory(user=member, behavior=Behavior.DECLINE)`."""

    class Meta:
        model = PaymentMethod

    class Params:
        user = factory.SubFactory(UserFactory)
        behavior = Behavior.APPROVE

    id = factory.LazyAttribute(lambda method: create_fake_payment_method(method.behavior).token)
    user_id = factory.SelfAttribute("user.id")
    label = "테스트 신용카드"
    last4 = "4821"
