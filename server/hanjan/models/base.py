import enum
from datetime import UTC, datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import JSON, DateTime, Dialect, Enum, ForeignKey, Index, Text, TypeDecorator, bindparam, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedAsDataclass, mapped_column
from uuid_utils.compat import uuid7

from hanjan.clock import get_current_time
from hanjan.extensions import metadata

JsonObject = dict[str, Any]
JSON_TYPE = JSON(none_as_null=True).with_variant(JSONB(none_as_null=True), "postgresql")


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime for SQLite, which stores no offset."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=value.tzinfo or UTC)


DATETIME_TYPE = DateTime(timezone=True).with_variant(UtcDateTime, "sqlite")
# Evaluated at each execution, for the statements of frequent requests, which are built only once.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DATETIME_TYPE)


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True, eq=False, repr=False):
    metadata = metadata
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DATETIME_TYPE,
        enum.Enum: Enum(enum.Enum, native_enum=False, length=40, values_callable=list_enum_values),
        JsonObject: JSON_TYPE,
        list[JsonObject]: JSON_TYPE,
        list[str]: JSON_TYPE,
    }


class Entity(Base, kw_only=True):
    """A row whose id is known before the flush and sorts by creation time, for keyset paging."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid7, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time, sort_order=-1)


def define_foreign_key(table_name: str, *, ondelete: str | None = None) -> ForeignKey:
    """Reference `table_name.id`, checked at commit so that the order of inserts does not matter."""
    return ForeignKey(f"{table_name}.id", ondelete=ondelete, deferrable=True, initially="DEFERRED")


def define_partial_index(name: str, *column_names: str, where: str, unique: bool = False) -> Index:
    return Index(name, *column_names, unique=unique, postgresql_where=text(where), sqlite_where=text(where))
