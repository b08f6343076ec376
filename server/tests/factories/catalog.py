from dev.seed.options import SHOT, create_hot_or_iced_options
from hanjan.models.menu import SoldOutItem
from tests.factories.core import ModelFactory

DRINK_OPTIONS = [*create_hot_or_iced_options(iced_image_name="latte-iced.webp"), SHOT]


class SoldOutItemFactory(ModelFactory):
    class Meta:
        model = SoldOutItem
