from dataclasses import dataclass
from pathlib import Path

from dev.fakes.state_file import StateFile


@dataclass(frozen=True)
class Message:
    recipient: str
    body: str


class Outbox:
    def __init__(self, path: Path) -> None:
        self.state = StateFile(path)
        self.state.execute("CREATE TABLE IF NOT EXISTS messages (recipient, body)")

    def add_message(self, recipient: str, body: str) -> None:
        self.state.execute("INSERT INTO messages VALUES (?, ?)", recipient, body)

    def list_messages(self, recipient: str | None = None) -> list[Message]:
        """Return the latest 50 messages, newest first."""
        rows = self.state.execute(
            "SELECT * FROM messages WHERE recipient = coalesce(?, recipient) ORDER BY rowid DESC LIMIT 50",
            recipient,
        )
        return [Message(*row) for row in rows]


@dataclass(frozen=True)
class FakeSmsGateway:
    outbox: Outbox

    def send(self, phone: str, body: str) -> None:
        self.outbox.add_message(phone, body)


@dataclass(frozen=True)
class FakeMailGateway:
    outbox: Outbox

    def send(self, address: str, subject: str, body: str) -> None:
        self.outbox.add_message(address, body)
