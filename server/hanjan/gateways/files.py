from pathlib import Path

from werkzeug.utils import secure_filename


class DiskFileStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    def save(self, name: str, content: bytes) -> None:
        self._get_path(name).write_bytes(content)

    def read(self, name: str) -> bytes | None:
        path = self._get_path(name)
        return path.read_bytes() if path.is_file() else None

    def delete(self, name: str) -> None:
        self._get_path(name).unlink(missing_ok=True)

    def _get_path(self, name: str) -> Path:
        return self.directory / secure_filename(name)
