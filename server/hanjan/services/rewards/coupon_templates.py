"""The terms that coupons are issued from. Operators edit them."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select

from hanjan.clock import get_current_time
from hanjan.errors.common import InvalidInputError, NotFoundError
from hanjan.errors.coupons import StampTemplateProtectedError
from hanjan.extensions import db
from hanjan.models.accounts import Level
from hanjan.models.coupons import STAMP_TEMPLATE_ID, CouponKind, CouponTemplate
from hanjan.services.audit_log.recording import record_audit_entry, update_with_audit_entry
from hanjan.services.locks import lock_row
from hanjan.services.queries import Page, PageRequest, fetch_page, get_row


@dataclass(frozen=True, kw_only=True)
class TemplateTerms:
    name: str
    name_en: str
    kind: CouponKind
    value: int
    valid_day_count: int
    level: Level | None = None


@dataclass(frozen=True, kw_only=True)
class TemplateSearch(PageRequest):
    query: str = ""
    is_archived: bool = False


def fetch_template_page(search: TemplateSearch) -> Page[CouponTemplate]:
    query = select(CouponTemplate).where(
        CouponTemplate.archived_at.is_not(None) == search.is_archived,
        CouponTemplate.name.icontains(search.query, autoescape=True)
        | CouponTemplate.name_en.icontains(search.query, autoescape=True),
    )
    return fetch_page(query, search)


def get_active_template(template_id: UUID) -> CouponTemplate:
    template = get_row(CouponTemplate, template_id)
    if template.archived_at is not None:
        raise NotFoundError(CouponTemplate.__name__)
    return template


def find_level_template(level: Level) -> CouponTemplate | None:
    return db.session.scalar(
        select(CouponTemplate).where(CouponTemplate.level == level, CouponTemplate.archived_at.is_(None))
    )


def create_template(actor_id: UUID, terms: TemplateTerms) -> CouponTemplate:
    _lock_templates()
    template = CouponTemplate(**asdict(terms))
    _require_free_level(template.id, terms.level)
    db.session.add(template)
    record_audit_entry(actor_id, "coupon_template.create", template.id, **asdict(terms))
    return template


def update_template(actor_id: UUID, template_id: UUID, terms: TemplateTerms) -> CouponTemplate:
    _lock_templates()
    template = get_row(CouponTemplate, template_id)
    if template.is_stamp_template and terms.kind is not CouponKind.FREE_DRINK:
        raise InvalidInputError({"kind": ["The stamp coupon is always a free drink."]})
    if template.is_stamp_template and terms.level is not None:
        raise InvalidInputError({"level": ["The stamp coupon belongs to no level."]})
    if template.archived_at is None:
        _require_free_level(template.id, terms.level)
    update_with_audit_entry(actor_id, "coupon_template.update", template, asdict(terms))
    return template


def archive_template(actor_id: UUID, template_id: UUID) -> None:
    template = lock_row(CouponTemplate, template_id)
    if template.is_stamp_template:
        raise StampTemplateProtectedError
    archived_at = template.archived_at or get_current_time()
    update_with_audit_entry(actor_id, "coupon_template.archive", template, {"archived_at": archived_at})


def restore_template(actor_id: UUID, template_id: UUID) -> CouponTemplate:
    _lock_templates()
    template = get_row(CouponTemplate, template_id)
    _require_free_level(template.id, template.level)
    update_with_audit_entry(actor_id, "coupon_template.restore", template, {"archived_at": None})
    return template


def _lock_templates() -> None:
    """Serialize edits on the row that always exists, so that two templates cannot take one level."""
    lock_row(CouponTemplate, STAMP_TEMPLATE_ID)


def _require_free_level(template_id: UUID, level: Level | None) -> None:
    level_template = find_level_template(level) if level else None
    if level_template is not None and level_template.id != template_id:
        raise InvalidInputError({"level": [f"Another template is already issued for {level}."]})
