"""The interfaces to outside services. An entry point chooses their implementations."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from hanjan.gateways.protocols import FileStorage, MailGateway, PaymentGateway, SmsGateway


@dataclass(frozen=True, kw_only=True)
class Gateways:
    payment: PaymentGateway
    sms: SmsGateway
    mail: MailGateway
    files: FileStorage


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
