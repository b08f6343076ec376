from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from werkzeug.utils import secure_filename

from hanjan.gateways.protocols import GatewayUnavailableError


@contextmanager
def report_storage_errors(*error_classes: type[Exception]) -> Iterator[None]:
    try:
        yield
    except error_classes as error:
        raise GatewayUnavailableError(f"The file storage failed: {type(error).__name__}.") from error


class DiskFileStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    @report_storage_errors(OSError)
    def save(self, name: str, content: bytes) -> None:
        self._get_path(name).write_bytes(content)

    @report_storage_errors(OSError)
    def read(self, name: str) -> bytes | None:
        path = self._get_path(name)
        return path.read_bytes() if path.is_file() else None

    @report_storage_errors(OSError)
    def delete(self, name: str) -> None:
        self._get_path(name).unlink(missing_ok=True)

    def _get_path(self, name: str) -> Path:
        return self.directory / secure_filename(name)
