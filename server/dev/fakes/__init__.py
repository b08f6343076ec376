"""Fake gateways. Their state is in files, so that the web and worker processes share it."""

from dataclasses import dataclass
from pathlib import Path
from typing import cast

from dev.fakes.messages import FakeMailGateway, FakeSmsGateway, Outbox
from dev.fakes.payment import FakePaymentGateway
from hanjan.gateways import Gateways, get_gateways
from hanjan.gateways.files import DiskFileStorage


@dataclass(frozen=True, kw_only=True)
class FakeGateways(Gateways):
    payment: FakePaymentGateway
    outbox: Outbox


def create_fake_gateways(state_directory: Path) -> FakeGateways:
    state_directory.mkdir(parents=True, exist_ok=True)
    outbox = Outbox(state_directory / "outbox.sqlite3")
    return FakeGateways(
        payment=FakePaymentGateway(state_directory / "payments.sqlite3"),
        sms=FakeSmsGateway(outbox),
        mail=FakeMailGateway(outbox),
        files=DiskFileStorage(state_directory / "media"),
        outbox=outbox,
    )


def get_fake_gateways() -> FakeGateways:
    return cast(FakeGateways, get_gateways())
