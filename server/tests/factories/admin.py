"""Rows for reports, which read them as they are. A sale made here is not paid through the ledger."""

import factory

from hanjan.clock import get_current_date, get_current_time
from hanjan.models.accounts import Role
from hanjan.models.orders import Order, OrderMode, OrderStatus
from hanjan.models.store_payments import StorePayment
from tests.factories.core import ModelFactory, StoreFactory, UserFactory


class ReportedSaleFactory(ModelFactory):
    class Meta:
        abstract = True

    class Params:
        store = factory.SubFactory(StoreFactory)

    user_id = factory.LazyFunction(lambda: UserFactory().id)
    store_id = factory.SelfAttribute("store.id")
    items = factory.LazyFunction(list)
    card_amount = 5_000
    external_amount = 0
    discount = 0
    subtotal = factory.LazyAttribute(lambda sale: sale.card_amount + sale.external_amount + sale.discount)


class ReportedOrderFactory(ReportedSaleFactory):
    class Meta:
        model = Order

    mode = OrderMode.PICKUP
    status = OrderStatus.COMPLETED
    closed_at = factory.LazyFunction(get_current_time)
    store_name = factory.SelfAttribute("store.name")
    unit_count = 1
    pickup_date = factory.LazyFunction(get_current_date)
    pickup_no = factory.Sequence(lambda index: index + 1)


class ReportedStorePaymentFactory(ReportedSaleFactory):
    class Meta:
        model = StorePayment

    staff_id = factory.LazyAttribute(lambda sale: UserFactory(role=Role.STAFF, store_id=sale.store_id).id)
