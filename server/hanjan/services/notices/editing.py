"""Operators' changes to notices and level benefits."""

from dataclasses import asdict, dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.accounts import Level
from hanjan.models.notices import LevelBenefit, Notice
from hanjan.services.audit_log.recording import record_audit_entry, update_with_audit_entry
from hanjan.services.events import Topic, publish_to_everyone
from hanjan.services.locks import lock_row
from hanjan.services.queries import Page, PageRequest, fetch_page


@dataclass(frozen=True, kw_only=True)
class NoticeInput:
    title: str
    title_en: str
    body: str
    body_en: str
    link_url: str | None = None
    is_featured: bool = False
    # None publishes a new notice now, and keeps the time of an existing one.
    published_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class LevelBenefitInput:
    level: Level
    text: str
    text_en: str


def search_notices(search_text: str, page: PageRequest) -> Page[Notice]:
    """Scheduled notices are included."""
    has_matching_title = Notice.title.icontains(search_text, autoescape=True) | Notice.title_en.icontains(
        search_text, autoescape=True
    )
    return fetch_page(select(Notice).where(has_matching_title), page, Notice.published_at)


def create_notice(actor_id: UUID, notice_input: NoticeInput) -> Notice:
    values = asdict(replace(notice_input, published_at=notice_input.published_at or get_current_time()))
    notice = Notice(**values)
    db.session.add(notice)
    record_audit_entry(actor_id, "notice.create", notice.id, **values)
    publish_to_everyone(Topic.NOTICE)
    return notice


def update_notice(actor_id: UUID, notice_id: UUID, notice_input: NoticeInput) -> Notice:
    notice = lock_row(Notice, notice_id)
    values = asdict(replace(notice_input, published_at=notice_input.published_at or notice.published_at))
    update_with_audit_entry(actor_id, "notice.update", notice, values)
    publish_to_everyone(Topic.NOTICE)
    return notice


def delete_notice(actor_id: UUID, notice_id: UUID) -> None:
    notice = lock_row(Notice, notice_id)
    db.session.delete(notice)
    record_audit_entry(actor_id, "notice.delete", notice.id, title=notice.title)
    publish_to_everyone(Topic.NOTICE)


def create_level_benefit(actor_id: UUID, benefit_input: LevelBenefitInput) -> LevelBenefit:
    benefit = LevelBenefit(**asdict(benefit_input))
    db.session.add(benefit)
    record_audit_entry(actor_id, "level_benefit.create", benefit.id, **asdict(benefit_input))
    publish_to_everyone(Topic.NOTICE)
    return benefit


def update_level_benefit(actor_id: UUID, benefit_id: UUID, benefit_input: LevelBenefitInput) -> LevelBenefit:
    benefit = lock_row(LevelBenefit, benefit_id)
    update_with_audit_entry(actor_id, "level_benefit.update", benefit, asdict(benefit_input))
    publish_to_everyone(Topic.NOTICE)
    return benefit


def delete_level_benefit(actor_id: UUID, benefit_id: UUID) -> None:
    benefit = lock_row(LevelBenefit, benefit_id)
    db.session.delete(benefit)
    record_audit_entry(actor_id, "level_benefit.delete", benefit.id, level=benefit.level, text=benefit.text)
    publish_to_everyone(Topic.NOTICE)
