from contextlib import suppress

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import MetaData
from sqlalchemy.exc import OperationalError

metadata = MetaData(
    naming_convention={
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ck": "ck_%(table_name)s_%(constraint_name)s",
        "fk": "fk_%(table_name)s_%(column_0_name)s",
        "pk": "pk_%(table_name)s",
    }
)


class DatabaseSession(Session):
    def close(self) -> None:
        """A lost connection has already rolled back. Raising here would replace a finished response."""
        with suppress(OperationalError):
            super().close()


db = SQLAlchemy(metadata=metadata, session_options={"class_": DatabaseSession, "expire_on_commit": False})
migrate = Migrate()
jwt = JWTManager()
limiter = Limiter(get_remote_address)
