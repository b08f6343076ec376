"""The notices and level benefits that members see."""

from collections.abc import Sequence
from itertools import groupby
from uuid import UUID

from sqlalchemy import select

from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.accounts import Level
from hanjan.models.base import CURRENT_TIME
from hanjan.models.notices import LevelBenefit, Notice
from hanjan.models.stores import Store
from hanjan.services.queries import Page, PageRequest, fetch_page

# The pinned notice has no row: it is built from the store list on each read, so it cannot go stale.
PINNED_NOTICE_ID = UUID("00000000-0000-7000-8000-000000000002")
MAX_FEATURED_COUNT = 5
PUBLISHED_QUERY = select(Notice).where(Notice.published_at <= CURRENT_TIME)
FEATURED_QUERY = (
    PUBLISHED_QUERY.where(Notice.is_featured).order_by(Notice.published_at.desc()).limit(MAX_FEATURED_COUNT)
)


def list_published_notices(page: PageRequest) -> Page[Notice]:
    """The first page starts with the pinned notice, in addition to `page.limit` others."""
    notices = fetch_page(PUBLISHED_QUERY, page, Notice.published_at)
    pinned_notices = [_build_pinned_notice()] if page.cursor is None else []
    return Page([*pinned_notices, *notices.items], notices.next_cursor)


def get_published_notice(notice_id: UUID) -> Notice:
    if notice_id == PINNED_NOTICE_ID:
        return _build_pinned_notice()
    notice = db.session.scalar(PUBLISHED_QUERY.where(Notice.id == notice_id))
    if notice is None:
        raise NotFoundError(Notice.__name__)
    return notice


def list_featured_notices() -> Sequence[Notice]:
    return db.session.scalars(FEATURED_QUERY).all()


def list_level_benefits() -> list[LevelBenefit]:
    benefits = db.session.scalars(select(LevelBenefit).order_by(LevelBenefit.id))
    return sorted(benefits, key=lambda benefit: list(Level).index(benefit.level))


def _build_pinned_notice() -> Notice:
    if store_list := _format_card_excluded_stores():
        body = (
            f"아래 매장에서는 한잔 카드로 결제할 수 없어요. 다른 결제 수단을 이용해 주세요.\n\n{store_list}"
        )
        body_en = f"These stores do not accept the Hanjan card. Please pay another way.\n\n{store_list}"
    else:
        body = "지금은 모든 매장에서 한잔 카드로 결제할 수 있어요."
        body_en = "Every store accepts the Hanjan card at the moment."
    return Notice(
        id=PINNED_NOTICE_ID,
        title="한잔 카드 사용이 안 되는 매장",
        title_en="Stores that do not accept the Hanjan card",
        body=body,
        body_en=body_en,
    )


def _format_card_excluded_stores() -> str:
    stores = db.session.execute(
        select(Store.region, Store.name)
        .where(Store.card_excluded, Store.archived_at.is_(None))
        .order_by(Store.region, Store.name)
    )
    return "\n\n".join(
        "\n".join([region, *(f"· {store.name}" for store in region_stores)])
        for region, region_stores in groupby(stores, key=lambda store: store.region)
    )
