import io
import os
from http import HTTPStatus
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image

from hanjan.extensions import db
from hanjan.gateways.files import DiskFileStorage
from hanjan.gateways.protocols import GatewayUnavailableError
from hanjan.services.images import MAX_IMAGE_BYTES
from tests.support.images import encode_image, upload_photo
from tests.support.tasks import drop_sent_tasks, run_task

HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)
NOISE_IMAGE = Image.frombytes("RGB", (600, 600), os.urandom(600 * 600 * 3))


@pytest.fixture
def store_and_open(member_client):
    def upload_and_download(content):
        photo_url = upload_photo(member_client, content).json["photoUrl"]
        return Image.open(io.BytesIO(member_client.get(photo_url).data))

    return upload_and_download


@pytest.fixture
def old_photo_url(member_client):
    return upload_photo(member_client).json["photoUrl"]


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_photo_is_served_as_immutable(anonymous_client, old_photo_url):
    response = anonymous_client.get(old_photo_url)

    assert response.mimetype == "image/webp"
    assert response.headers.getlist("Cache-Control") == ["public, max-age=31536000, immutable"]


def test_stored_name_is_random_whatever_the_file_name(member_client):
    photo_urls = {upload_photo(member_client, file_name="프로필.jpg").json["photoUrl"] for _ in range(2)}

    assert [len(url.removeprefix("/media/").removesuffix(".webp")) for url in photo_urls] == [32, 32]


def test_jpeg_with_orientation_6_is_stored_upright(store_and_open):
    image = Image.new("RGB", (40, 20), "black")
    image.paste("white", (0, 0, 20, 20))

    stored_image = store_and_open(encode_image(image, exif=create_exif(ExifTags.Base.Orientation, 6)))

    assert stored_image.size == (20, 40)
    assert stored_image.getpixel((10, 5))[0] > 200


def test_photo_with_a_mistyped_exif_tag_is_stored_upright(store_and_open):
    exif = create_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.Make] = "Camera maker"
    make_tag, resolution_tag = (tag.to_bytes(2) for tag in (ExifTags.Base.Make, ExifTags.Base.XResolution))
    mistyped_exif = exif.tobytes().replace(make_tag, resolution_tag)

    assert store_and_open(encode_image(Image.new("RGB", (40, 20)), exif=mistyped_exif)).size == (20, 40)


def test_metadata_is_removed(store_and_open):
    exif = create_exif(ExifTags.Base.Model, "Camera model")

    stored_image = store_and_open(encode_image(Image.new("RGB", (9, 9)), exif=exif, xmp=b"<location/>"))

    assert stored_image.info.keys().isdisjoint({"exif", "xmp"})


def test_large_photo_is_scaled_down(store_and_open):
    assert store_and_open(encode_image(Image.new("RGB", (4000, 3000)))).size == (720, 540)


def test_transparency_is_kept(store_and_open):
    stored_image = store_and_open(encode_image(Image.new("RGBA", (9, 9), (255, 0, 0, 0)), "PNG"))

    assert stored_image.getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("RGB", "WEBP")]
)
def test_other_colour_modes_are_converted(store_and_open, mode, image_format):
    assert store_and_open(encode_image(Image.new(mode, (9, 9)), image_format)).mode == "RGB"


def test_photo_can_exceed_the_default_body_limit(store_and_open):
    assert store_and_open(encode_image(NOISE_IMAGE, "PNG")).size == NOISE_IMAGE.size


@pytest.mark.parametrize(
    "content",
    [HEIC_CONTENT, b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>", encode_image(NOISE_IMAGE)[:5000]],
    ids=["heic", "empty", "svg", "truncated"],
)
def test_unreadable_file_is_refused_and_the_old_photo_stays(member_client, old_photo_url, content):
    assert upload_photo(member_client, content).json["code"] == "UNSUPPORTED_IMAGE"
    assert member_client.get("/me").json["photoUrl"] == old_photo_url


def test_image_over_50_megapixels_is_refused(member_client):
    content = encode_image(Image.new("1", (10_000, 5_001)), "PNG")

    assert upload_photo(member_client, content).json["code"] == "IMAGE_TOO_LARGE"


@pytest.mark.parametrize("byte_count", [MAX_IMAGE_BYTES + 1, 2 * MAX_IMAGE_BYTES])
def test_file_over_10_megabytes_is_refused(member_client, byte_count):
    assert upload_photo(member_client, bytes(byte_count)).status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE


def test_missing_file_is_named(member_client):
    assert member_client.post("/me/photo").json["details"]["fields"].keys() == {"photo"}


@pytest.mark.logs_errors
def test_storage_failure_keeps_the_old_photo(member_client, old_photo_url):
    with patch.object(DiskFileStorage, "save", side_effect=GatewayUnavailableError):
        response = upload_photo(member_client)

    assert response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
    assert member_client.get(old_photo_url).status_code == HTTPStatus.OK


def test_upload_holds_no_database_transaction_while_the_file_is_stored(member_client):
    transaction_states = []

    with patch.object(
        DiskFileStorage, "save", lambda *_: transaction_states.append(db.session().in_transaction())
    ):
        upload_photo(member_client)

    assert transaction_states == [False]


def test_each_member_is_limited_to_30_uploads_an_hour(member_client, staff_client):
    status_codes = [upload_photo(member_client).status_code for _ in range(31)]

    assert status_codes.index(HTTPStatus.TOO_MANY_REQUESTS) == 30
    assert upload_photo(staff_client).status_code == HTTPStatus.OK


def test_replaced_photo_is_deleted(member_client, old_photo_url):
    upload_photo(member_client)

    assert member_client.get(old_photo_url).status_code == HTTPStatus.NOT_FOUND


def test_scan_deletes_a_removed_photo_whose_task_was_lost(app, member_client, old_photo_url):
    with drop_sent_tasks():
        member_client.delete("/me/photo")

    run_task(app, "images.delete_discarded")

    assert member_client.get(old_photo_url).status_code == HTTPStatus.NOT_FOUND


@pytest.mark.parametrize("name", ["missing.webp", "notes.txt", "%00.webp", "a" * 300 + ".webp"])
def test_unknown_media_name_is_not_found(anonymous_client, name):
    assert anonymous_client.get(f"/media/{name}").status_code == HTTPStatus.NOT_FOUND
