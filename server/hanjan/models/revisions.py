"""Version numbers for cached responses.

A row gets a new random revision whenever it is written, so the sum over a table is that table's
version. Unlike a latest timestamp it does not depend on commit order, and unlike a shared counter
it makes no writers wait for each other.
"""

import secrets

from sqlalchemy.orm import Mapped, MappedAsDataclass, mapped_column


def generate_revision() -> int:
    return secrets.randbits(31)


class RevisionMixin(MappedAsDataclass, kw_only=True, eq=False, repr=False):
    revision: Mapped[int] = mapped_column(
        init=False, insert_default=generate_revision, onupdate=generate_revision, server_default="0"
    )
