import unicodedata

import pytest
from marshmallow import ValidationError

from hanjan.api.common.fields import Digits, Identifier, Integer, MobileNumber, Text, TopupAmount


def test_text_is_trimmed_and_composed():
    assert Text(max_length=2).deserialize(unicodedata.normalize("NFD", " 한잔 ")) == "한잔"


def test_text_length_counts_code_points():
    assert Text(max_length=2).deserialize("😀😀") == "😀😀"


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b", "a\x1bb"], ids=["NUL", "surrogate", "escape"])
def test_text_refuses_characters_that_cannot_be_stored(text):
    with pytest.raises(ValidationError, match="control characters"):
        Text(max_length=10).deserialize(text)


@pytest.mark.parametrize("text", ["1234 5678", "1234-5678", "１２３４５６７８", " 1234\u20135678\n"])
def test_digits_ignore_separators_and_width(text):
    assert Digits(min_length=8, max_length=8).deserialize(text) == "12345678"


@pytest.mark.parametrize(
    "text",
    ["01012345678", "010-1234-5678", "+82 10 1234 5678", "+82 010-1234-5678", "０１０.１２３４.５６７８"],
)
def test_mobile_number_is_stored_as_e164(text):
    assert MobileNumber().deserialize(text) == "+821012345678"


@pytest.mark.parametrize("text", ["010-1234-567", "02-1234-5678", "+1 202 555 0100", "none"])
def test_mobile_number_refuses_other_numbers(text):
    with pytest.raises(ValidationError, match="Korean mobile number"):
        MobileNumber().deserialize(text)


def test_email_address_is_trimmed_and_lower_cased():
    assert Identifier().deserialize(" Member@Example.COM ") == "member@example.com"


@pytest.mark.parametrize("value", [1.9, "1", True, 2**40])
def test_integer_refuses_other_types_and_values_past_the_column_range(value):
    with pytest.raises(ValidationError):
        Integer().deserialize(value)


def test_topup_amount_must_be_a_multiple_of_1000():
    with pytest.raises(ValidationError, match="multiple of 1000"):
        TopupAmount(minimum=1_000).deserialize(10_500)
