"""Event coupons. A job issues them in batches, and can be repeated or resumed at any point."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from hanjan.clock import get_current_time
from hanjan.errors.admin import EmptyAudienceError
from hanjan.extensions import db
from hanjan.models.accounts import Level, User, UserStatus
from hanjan.models.coupon_events import CouponEvent, CouponEventAudience, CouponEventStatus
from hanjan.models.coupons import CouponSource, CouponTemplate
from hanjan.services.audit_log.recording import record_audit_entry, require_other_user
from hanjan.services.jobs import enqueue_task, process_each
from hanjan.services.locks import lock_row
from hanjan.services.queries import Page, PageRequest, fetch_page
from hanjan.services.rewards.coupon_templates import get_active_template
from hanjan.services.rewards.coupons import issue_coupons

ISSUE_COUPONS_TASK = "coupon_events.issue"
BATCH_SIZE = 500
STALL_TIMEOUT = timedelta(minutes=1)


@dataclass(frozen=True, kw_only=True)
class CouponEventRequest:
    template_id: UUID
    audience: CouponEventAudience
    level: Level | None = None
    user_id: UUID | None = None


def count_recipients(level: Level | None = None, user_id: UUID | None = None) -> int:
    query = select(func.count()).where(_match_recipients(level, user_id, get_current_time()))
    return db.session.scalars(query).one()


def start_coupon_event(actor_id: UUID, request: CouponEventRequest) -> CouponEvent:
    require_other_user(actor_id, request.user_id)
    template = get_active_template(request.template_id)
    recipient_count = count_recipients(request.level, request.user_id)
    if recipient_count == 0:
        raise EmptyAudienceError
    event = CouponEvent(
        template_id=template.id,
        name=template.name,
        name_en=template.name_en,
        kind=template.kind,
        value=template.value,
        valid_day_count=template.valid_day_count,
        audience=request.audience,
        level=request.level,
        user_id=request.user_id,
        recipient_count=recipient_count,
    )
    db.session.add(event)
    record_audit_entry(
        actor_id,
        "coupon_event.create",
        event.id,
        audience=event.audience,
        level=event.level,
        user_id=event.user_id,
        recipient_count=recipient_count,
    )
    enqueue_task(ISSUE_COUPONS_TASK, event.id)
    db.session.flush()
    return event


def stop_coupon_event(actor_id: UUID, event_id: UUID) -> CouponEvent:
    """Issue no further coupons. Those already issued stay valid."""
    event = lock_row(CouponEvent, event_id)
    if event.status is CouponEventStatus.RUNNING:
        event.status = CouponEventStatus.STOPPED
        record_audit_entry(actor_id, "coupon_event.stop", event.id, issued_count=event.issued_count)
    return event


def fetch_coupon_event_page(page: PageRequest) -> Page[CouponEvent]:
    return fetch_page(select(CouponEvent), page)


def issue_remaining_coupons(event_id: UUID) -> None:
    """Commit batch after batch. The event's lock and cursor keep concurrent runs from repeating one."""
    while (event := lock_row(CouponEvent, event_id)).status is CouponEventStatus.RUNNING:
        _issue_next_batch(event)
        db.session.commit()


def resume_stalled_events() -> None:
    """Finish the events whose task was lost or crashed."""
    stalled_event_ids = select(CouponEvent.id).where(
        CouponEvent.status == CouponEventStatus.RUNNING,
        CouponEvent.progressed_at < get_current_time() - STALL_TIMEOUT,
    )
    process_each(stalled_event_ids, issue_remaining_coupons)


def _issue_next_batch(event: CouponEvent) -> None:
    query = select(User.id).where(_match_recipients(event.level, event.user_id, event.created_at))
    if event.last_recipient_id is not None:
        query = query.where(User.id > event.last_recipient_id)
    user_ids = db.session.scalars(query.order_by(User.id).limit(BATCH_SIZE)).all()
    issue_coupons(_get_terms(event), user_ids, CouponSource.EVENT)
    event.issued_count += len(user_ids)
    event.progressed_at = get_current_time()
    if user_ids:
        event.last_recipient_id = user_ids[-1]
    if len(user_ids) < BATCH_SIZE:
        event.status = CouponEventStatus.COMPLETED


def _get_terms(event: CouponEvent) -> CouponTemplate:
    """Return the template as it was at the event's start. This copy is never added to the session."""
    return CouponTemplate(
        id=event.template_id,
        name=event.name,
        name_en=event.name_en,
        kind=event.kind,
        value=event.value,
        valid_day_count=event.valid_day_count,
    )


def _match_recipients(level: Level | None, user_id: UUID | None, start_time: datetime) -> ColumnElement[bool]:
    condition = (User.status == UserStatus.ACTIVE) & (User.created_at <= start_time)
    if level is not None:
        condition &= User.level == level
    if user_id is not None:
        condition &= User.id == user_id
    return condition
