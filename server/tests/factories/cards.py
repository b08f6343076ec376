import factory

from hanjan.models.auto_topups import AutoTopup, AutoTopupMode
from tests.factories.core import ModelFactory


class AutoTopupFactory(ModelFactory):
    """`AutoTopupFactory(card=card, payment_method=method)`: 30,000 when the balance is below 10,000."""

    class Meta:
        model = AutoTopup

    class Params:
        card = None
        payment_method = None

    card_id = factory.SelfAttribute("card.id")
    payment_method_id = factory.SelfAttribute("payment_method.id")
    mode = AutoTopupMode.THRESHOLD
    threshold = 10_000
    amount = 30_000
    enabled = True
