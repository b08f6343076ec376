from hanjan.services.credentials import generate_digits

CARD_NUMBER_LENGTH = 16
ISSUER_PREFIX = "88"


def compute_luhn_digit(digits: str) -> str:
    weighted_digits = (
        int(digit) * (2 if index % 2 == 0 else 1) for index, digit in enumerate(reversed(digits))
    )
    return str(-sum(sum(divmod(value, 10)) for value in weighted_digits) % 10)


def generate_card_number() -> str:
    digits = ISSUER_PREFIX + generate_digits(13)
    return digits + compute_luhn_digit(digits)
