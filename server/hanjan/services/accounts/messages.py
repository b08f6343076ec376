from hanjan.gateways import get_gateways


def is_email_address(identifier: str) -> bool:
    """A normalized identifier is either an e-mail address or an E.164 number."""
    return "@" in identifier


def send_message(identifier: str, subject: str, body: str) -> None:
    """Send `body` by mail or by SMS, which has no subject."""
    if is_email_address(identifier):
        get_gateways().mail.send(identifier, subject, body)
    else:
        get_gateways().sms.send(identifier, body)
