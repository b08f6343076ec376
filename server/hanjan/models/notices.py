from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.clock import get_current_time
from hanjan.models.accounts import Level
from hanjan.models.base import Entity, define_partial_index


class Notice(Entity, kw_only=True):
    __tablename__ = "notices"
    __table_args__ = (
        Index(None, "published_at", "id"),
        define_partial_index("ix_notices_featured", "published_at", where="is_featured"),
    )

    title: Mapped[str]
    title_en: Mapped[str]
    body: Mapped[str]
    body_en: Mapped[str]
    link_url: Mapped[str | None] = mapped_column(default=None)
    # Home shows a featured notice as a banner.
    is_featured: Mapped[bool] = mapped_column(default=False)
    # Members see the notice from this time on.
    published_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)


class LevelBenefit(Entity, kw_only=True):
    __tablename__ = "level_benefits"

    level: Mapped[Level]
    text: Mapped[str]
    text_en: Mapped[str]
