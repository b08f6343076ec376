import io
import unicodedata

import pytest
from PIL import Image

from tests.factories.core import MenuItemFactory
from tests.support.client import list_changes

REGULAR = {"id": "regular", "name": "레귤러", "nameEn": "Regular", "price": 0}
LARGE = {"id": "large", "name": "라지", "nameEn": "Large", "price": 500}
SIZE = {
    "id": "size",
    "name": "사이즈",
    "nameEn": "Size",
    "control": "chips",
    "defaultChoiceId": "regular",
    "choices": [REGULAR, LARGE],
}
LID_WHEN_LARGE = SIZE | {"id": "lid", "condition": {"groupId": "size", "choiceId": "large"}}
ITEM_BODY = {
    "name": "쑥 라떼",
    "nameEn": "Mugwort latte",
    "category": "라떼",
    "categoryEn": "Latte",
    "kind": "drink",
    "price": 5_500,
    "earnsReward": True,
    "allergens": ["milk"],
    "options": [SIZE, LID_WHEN_LARGE],
}


def upload_photo(client, size):
    content = io.BytesIO()
    Image.new("RGB", size, "green").save(content, "JPEG")
    content.seek(0)
    return client.post("/admin/menu-images", data={"photo": (content, "photo.jpg")}).json


def get_image_size(client, url):
    return Image.open(io.BytesIO(client.get(url).data)).size


def test_created_item_reaches_members_with_its_options(operator_client, anonymous_client):
    operator_client.post("/admin/menu-items", ITEM_BODY)

    [item] = anonymous_client.get("/menu").json["items"]

    assert [choice["price"] for choice in item["options"][0]["choices"]] == [0, 500]


def test_new_item_goes_last(operator_client):
    MenuItemFactory(sort_order=70)

    assert operator_client.post("/admin/menu-items", ITEM_BODY).json["sortOrder"] == 80


def test_edit_tells_phones_that_the_menu_changed(operator_client, member_client):
    socket = member_client.connect_socket()

    operator_client.put(f"/admin/menu-items/{MenuItemFactory().id}", ITEM_BODY)

    assert list_changes(socket) == [{"topic": "menu"}]


@pytest.mark.parametrize(
    ("options", "expected_field"),
    [
        ([SIZE, SIZE], "options"),
        ([LID_WHEN_LARGE, SIZE], "options"),
        ([SIZE | {"defaultChoiceId": "max"}], "options.0.defaultChoiceId"),
        ([SIZE | {"choices": [REGULAR]}], "options.0.choices"),
        ([SIZE | {"choices": [REGULAR, REGULAR]}], "options.0.choices"),
        ([SIZE | {"choices": [REGULAR, LARGE | {"price": -1}]}], "options.0.choices.1.price"),
    ],
)
def test_invalid_options_are_reported_under_their_field(operator_client, options, expected_field):
    response = operator_client.post("/admin/menu-items", ITEM_BODY | {"options": options})

    assert list(response.json["details"]["fields"]) == [expected_field]


def test_image_name_cannot_be_a_path(operator_client):
    response = operator_client.post("/admin/menu-items", ITEM_BODY | {"imageName": "../cards"})

    assert list(response.json["details"]["fields"]) == ["imageName"]


def test_photo_is_stored_at_screen_size_and_list_size(operator_client):
    image = upload_photo(operator_client, (2_000, 1_000))

    sizes = [get_image_size(operator_client, image[name]) for name in ("imageUrl", "thumbnailUrl")]

    assert sizes == [(840, 420), (420, 210)]


def test_item_shows_the_uploaded_photo(operator_client):
    image = upload_photo(operator_client, (100, 100))

    item = operator_client.post("/admin/menu-items", ITEM_BODY | {"imageName": image["imageName"]}).json

    assert item["thumbnailUrl"] == image["thumbnailUrl"]


@pytest.mark.parametrize("query", ["MUGWORT", unicodedata.normalize("NFD", "쑥")])
def test_search_matches_either_language(operator_client, query):
    MenuItemFactory()
    operator_client.post("/admin/menu-items", ITEM_BODY)

    items = operator_client.get("/admin/menu-items", query_string={"query": query}).json["items"]

    assert [item["name"] for item in items] == ["쑥 라떼"]


def test_archived_item_leaves_the_menu(operator_client):
    operator_client.post(f"/admin/menu-items/{MenuItemFactory().id}/archive")

    assert operator_client.get("/menu").json["items"] == []


def test_restored_item_returns_to_the_menu(operator_client):
    item = MenuItemFactory()
    operator_client.post(f"/admin/menu-items/{item.id}/archive")

    operator_client.post(f"/admin/menu-items/{item.id}/restore")

    assert len(operator_client.get("/menu").json["items"]) == 1
