"""Fields that accept input as people type it and refuse what the database cannot store."""

import re
import unicodedata
from typing import Any

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields, validate

from hanjan.services.cards.limits import AMOUNT_STEP

MAX_INTEGER = 1_000_000_000
# Control characters other than tab and line breaks, and lone surrogates.
FORBIDDEN_CHARACTER = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff\ufffe\uffff]")
MOBILE_NUMBER = re.compile(r"\+82(10\d{8}|1[16-9]\d{7,8})")


class Text(fields.String):
    """Trimmed NFC text, whose length counts code points."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if FORBIDDEN_CHARACTER.search(text):
            raise ValidationError("Must not contain control characters or lone surrogates.")
        return self.normalize(unicodedata.normalize("NFC", text).strip())

    def normalize(self, text: str) -> str:
        return text


class Digits(Text):
    """A string of digits, typed or pasted with spaces, hyphens or full-width digits too."""

    def normalize(self, text: str) -> str:
        digits = re.sub(r"[\s\-\u2010-\u2015\u2212]", "", unicodedata.normalize("NFKC", text))
        if not re.fullmatch("[0-9]*", digits):
            raise ValidationError("Must contain digits only.")
        return digits


class MobileNumber(Text):
    """A Korean mobile number in any usual spelling, loaded as E.164."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=40, **kwargs)

    def normalize(self, text: str) -> str:
        return parse_mobile_number(text)


class Identifier(Text):
    """A Korean mobile number, loaded as E.164, or an e-mail address, loaded in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=254, **kwargs)

    def normalize(self, text: str) -> str:
        return parse_identifier(text)


class Integer(fields.Integer):
    """A JSON integer within a range; 1.9 and "1" are refused."""

    def __init__(self, *, minimum: int = 0, maximum: int = MAX_INTEGER, **kwargs: Any) -> None:
        super().__init__(strict=True, **kwargs)
        self.validators.insert(0, validate.Range(minimum, maximum))


class TopupAmount(Integer):
    """Won in steps of 1,000. The service checks the upper limits, so that it can report the allowance."""

    def __init__(self, *, minimum: int, **kwargs: Any) -> None:
        super().__init__(minimum=minimum, metadata={"multipleOf": AMOUNT_STEP}, **kwargs)
        self.validators.append(validate_amount_step)


class PaymentMethodId(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=200, **kwargs)


class MediaUrl(fields.String):
    """Dumps a stored file's name, read from `attribute`, as its URL relative to the API."""

    def __init__(self, *, attribute: str, **kwargs: Any) -> None:
        super().__init__(attribute=attribute, allow_none=True, **kwargs)

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return format_media_url(value)


def format_media_url(file_name: str | None) -> str | None:
    return None if file_name is None else f"/media/{file_name}"


def validate_amount_step(amount: int) -> None:
    if amount % AMOUNT_STEP:
        raise ValidationError(f"Must be a multiple of {AMOUNT_STEP}.")


def parse_identifier(text: str) -> str:
    normalized_text = unicodedata.normalize("NFKC", text).strip()
    if "@" not in normalized_text:
        return parse_mobile_number(normalized_text)
    try:
        email = validate_email(normalized_text, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValidationError(f"Not a valid e-mail address. {error}") from error
    return email.normalized.lower()


def parse_mobile_number(text: str) -> str:
    message = "Not a Korean mobile number, such as 010-1234-5678."
    try:
        number = phonenumbers.parse(text, "KR")
    except phonenumbers.NumberParseException as error:
        raise ValidationError(message) from error
    e164_number = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if not MOBILE_NUMBER.fullmatch(e164_number):
        raise ValidationError(message)
    return e164_number
