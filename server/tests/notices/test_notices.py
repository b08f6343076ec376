import unicodedata
from datetime import timedelta
from http import HTTPStatus

import pytest

from hanjan.clock import get_current_time
from hanjan.models.audit_log import AuditEntry
from hanjan.services.notices.reading import PINNED_NOTICE_ID, list_featured_notices
from tests.factories.core import StoreFactory
from tests.factories.notices import NoticeFactory
from tests.support.client import list_changes
from tests.support.database import list_rows, update_row

NOTICE_BODY = {"title": "설 연휴 안내", "titleEn": "Holiday hours", "body": "내용", "bodyEn": "Body"}


def list_ids(response):
    return [item["id"] for item in response.json["items"]]


def get_pinned_body(client):
    return client.get(f"/notices/{PINNED_NOTICE_ID}").json["body"]


def test_list_has_the_pinned_notice_once_then_the_latest_published(member_client):
    newer_notice = NoticeFactory()
    older_notice = NoticeFactory(published_at=get_current_time() - timedelta(days=1))

    first_page = member_client.get("/notices?limit=1")
    last_page = member_client.get(f"/notices?limit=1&cursor={first_page.json['nextCursor']}")

    assert list_ids(first_page) == [str(PINNED_NOTICE_ID), str(newer_notice.id)]
    assert list_ids(last_page) == [str(older_notice.id)]


def test_pinned_notice_names_exactly_the_card_excluded_stores(member_client):
    StoreFactory(name="강남점")
    StoreFactory(name="폐점한 매장", card_excluded=True, archived_at=get_current_time())
    StoreFactory(name="서울역점", card_excluded=True)
    StoreFactory(name="김해공항점", region="부산", card_excluded=True)

    assert get_pinned_body(member_client).split("\n\n")[1:] == ["부산\n· 김해공항점", "서울\n· 서울역점"]


def test_pinned_notice_follows_a_change_of_the_store(member_client):
    store = StoreFactory(card_excluded=True)
    get_pinned_body(member_client)

    update_row(store, card_excluded=False)

    assert store.name not in get_pinned_body(member_client)


def test_scheduled_notice_is_hidden_from_members(member_client):
    notice = NoticeFactory(published_at=get_current_time() + timedelta(hours=1), is_featured=True)

    assert list_ids(member_client.get("/notices")) == [str(PINNED_NOTICE_ID)]
    assert member_client.get(f"/notices/{notice.id}").status_code == HTTPStatus.NOT_FOUND
    assert list_featured_notices() == []


def test_banner_has_the_five_latest_featured_notices():
    notices = NoticeFactory.create_batch(6, is_featured=True)
    NoticeFactory()

    assert list_featured_notices() == notices[:0:-1]


def test_created_notice_reaches_members_at_once(operator_client, member_client):
    socket = member_client.connect_socket()

    notice = operator_client.post("/admin/notices", NOTICE_BODY | {"linkUrl": "https://example.com/a"}).json

    assert list_changes(socket) == [{"topic": "notice"}]
    assert member_client.get(f"/notices/{notice['id']}").json == notice


def test_staff_cannot_create_a_notice(staff_client):
    assert staff_client.post("/admin/notices", NOTICE_BODY).status_code == HTTPStatus.FORBIDDEN


@pytest.mark.parametrize("link_url", ["http://example.com", "javascript:alert(1)", "example.com", "https://"])
def test_link_must_be_https(operator_client, link_url):
    response = operator_client.post("/admin/notices", NOTICE_BODY | {"linkUrl": link_url})

    assert response.json["details"]["fields"].keys() == {"linkUrl"}


@pytest.mark.parametrize("published_at", ["0001-01-01T00:00:00+09:00", "2027-01-01T00:00:00"])
def test_publication_time_must_be_plausible_and_have_an_offset(operator_client, published_at):
    response = operator_client.post("/admin/notices", NOTICE_BODY | {"publishedAt": published_at})

    assert response.json["details"]["fields"].keys() == {"publishedAt"}


def test_edit_keeps_the_publication_time(operator_client):
    published_at = get_current_time() - timedelta(days=3)
    notice = NoticeFactory(published_at=published_at)

    operator_client.put(f"/admin/notices/{notice.id}", NOTICE_BODY)

    assert (notice.title, notice.published_at) == (NOTICE_BODY["title"], published_at)


def test_deleted_notice_is_gone(operator_client):
    path = f"/admin/notices/{NoticeFactory().id}"

    operator_client.delete(path)

    assert operator_client.get(path).status_code == HTTPStatus.NOT_FOUND


def test_each_write_is_audited(operator_client):
    path = f"/admin/notices/{operator_client.post('/admin/notices', NOTICE_BODY).json['id']}"
    operator_client.put(path, NOTICE_BODY | {"isFeatured": True})
    operator_client.delete(path)

    actions = [entry.action for entry in list_rows(AuditEntry, actor_id=operator_client.user.id)]
    assert actions == ["notice.create", "notice.update", "notice.delete"]


@pytest.mark.parametrize("search", ["%", unicodedata.normalize("NFD", "할인"), "SALE"])
def test_search_matches_either_title_literally(operator_client, search):
    notice = NoticeFactory(title="10% 할인", title_en="Spring sale")
    NoticeFactory()

    assert list_ids(operator_client.get("/admin/notices", query_string={"search": search})) == [
        str(notice.id)
    ]
