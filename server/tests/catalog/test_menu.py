from uuid import uuid4

import pytest

from hanjan.clock import get_current_time
from hanjan.errors.common import NotFoundError
from hanjan.errors.menu import ItemSoldOutError, OptionUnavailableError
from hanjan.models.menu import SoldOutItem
from hanjan.services.menu.options import resolve_options
from hanjan.services.menu.queries import load_available_items
from tests.factories.catalog import DRINK_OPTIONS, SoldOutItemFactory
from tests.factories.core import MenuItemFactory, StoreFactory
from tests.support.client import list_changes
from tests.support.concurrency import run_concurrently
from tests.support.database import count_queries, count_rows, update_row

APP_MENU_PATH = "/menu?includeSoldOut=false"


@pytest.fixture
def latte():
    return MenuItemFactory(price=5_000, options=DRINK_OPTIONS, image_name="latte-hot.webp")


def set_sold_out(client, item, is_sold_out=True):
    return client.put(f"/staff/menu/{item.id}/sold-out", {"isSoldOut": is_sold_out})


def test_omitted_options_take_their_defaults(latte):
    assert resolve_options(latte, {}).options == {"temperature": "hot", "size": "regular", "shot": "0"}


def test_choices_add_to_the_price(latte):
    assert resolve_options(latte, {"size": "large", "shot": "2"}).unit_price == 6_500


def test_group_is_dropped_while_its_condition_is_not_met(latte):
    assert "ice" not in resolve_options(latte, {"temperature": "hot", "ice": "extra"}).options


def test_description_leaves_out_a_count_of_zero(latte):
    assert resolve_options(latte, {"temperature": "iced"}).description == "ICE · 레귤러 · 얼음 보통"


def test_choice_with_an_image_replaces_the_thumbnail(latte):
    assert resolve_options(latte, {"temperature": "iced"}).thumbnail_name == "small-latte-iced.webp"


@pytest.mark.parametrize("options", [{"size": "huge"}, {"syrup": "vanilla"}])
def test_unknown_group_or_choice_is_refused(latte, options):
    with pytest.raises(OptionUnavailableError):
        resolve_options(latte, options)


def test_item_sold_out_at_the_store_is_refused(latte, store):
    SoldOutItemFactory(store_id=store.id, menu_item_id=latte.id)

    with pytest.raises(ItemSoldOutError) as refusal:
        load_available_items(store.id, [latte.id, MenuItemFactory().id])

    assert refusal.value.details["menu_item_ids"] == [str(latte.id)]


def test_item_sold_out_elsewhere_is_available(latte, store):
    SoldOutItemFactory(store_id=StoreFactory().id, menu_item_id=latte.id)

    assert load_available_items(store.id, [latte.id, latte.id]) == {latte.id: latte}


def test_archived_item_is_refused_as_sold_out(store):
    with pytest.raises(ItemSoldOutError):
        load_available_items(store.id, [MenuItemFactory(archived_at=get_current_time()).id])


def test_unknown_item_is_not_found(store):
    with pytest.raises(NotFoundError):
        load_available_items(store.id, [uuid4()])


def test_menu_lists_active_items_in_display_order(anonymous_client):
    MenuItemFactory(name="둘째", sort_order=2)
    MenuItemFactory(name="첫째", sort_order=1)
    MenuItemFactory(archived_at=get_current_time())

    assert [item["name"] for item in anonymous_client.get("/menu").json["items"]] == ["첫째", "둘째"]


def test_price_change_replaces_the_cached_menu(anonymous_client, latte):
    anonymous_client.get("/menu")

    update_row(latte, price=5_500)

    assert anonymous_client.get("/menu").json["items"][0]["price"] == 5_500


@pytest.mark.parametrize("item_count", [2, 20])
def test_cached_menu_costs_one_query(anonymous_client, item_count):
    MenuItemFactory.create_batch(item_count)
    anonymous_client.get("/menu")

    assert count_queries(lambda: anonymous_client.get("/menu")) == 1


def test_menu_names_the_stores_where_an_item_is_sold_out(anonymous_client, staff_client, store, latte):
    anonymous_client.get("/menu")

    set_sold_out(staff_client, latte)

    assert anonymous_client.get("/menu").json["items"][0]["soldOutStoreIds"] == [str(store.id)]


def test_sold_out_change_keeps_the_etag_that_the_app_holds(anonymous_client, staff_client, latte):
    etag = anonymous_client.get(APP_MENU_PATH).headers["ETag"]

    set_sold_out(staff_client, latte)

    assert anonymous_client.get(APP_MENU_PATH, headers={"If-None-Match": etag}).status_code == 304


def test_sold_out_change_does_not_reload_the_items(anonymous_client, staff_client, latte):
    anonymous_client.get(APP_MENU_PATH)

    set_sold_out(staff_client, latte)

    assert count_queries(lambda: anonymous_client.get(APP_MENU_PATH)) == 1


def test_sold_out_event_names_the_store(member_client, staff_client, store, latte):
    socket = member_client.connect_socket()

    set_sold_out(staff_client, latte)

    assert list_changes(socket) == [{"topic": "menu", "storeId": str(store.id)}]


def test_item_can_be_made_available_again(staff_client, latte):
    set_sold_out(staff_client, latte)

    assert set_sold_out(staff_client, latte, is_sold_out=False).json["soldOutItemIds"] == []


def test_staff_marking_the_same_item_at_once_all_succeed(staff_client, latte):
    path = f"/staff/menu/{latte.id}/sold-out"

    responses = run_concurrently(*[lambda: staff_client.put(path, {"isSoldOut": True})] * 4)

    assert ([response.status_code for response in responses], count_rows(SoldOutItem)) == ([200] * 4, 1)
