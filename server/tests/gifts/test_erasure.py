import pytest

from hanjan.extensions import db
from hanjan.models.gifts import Gift
from hanjan.services.gifts.erasure import erase_gift_data
from tests.support.database import list_rows


@pytest.mark.parametrize("party", ["member", "recipient"])
def test_erasing_either_party_clears_the_number_and_message(request, gift_path, recipient_client, party):
    recipient_client.post(f"{gift_path}/claim")

    erase_gift_data(request.getfixturevalue(party))
    db.session.commit()

    [gift] = list_rows(Gift)
    assert (gift.recipient_phone, gift.message) == (None, "")


def test_waiting_gift_survives_the_erasure_of_its_recipient(gift_path, recipient):
    erase_gift_data(recipient)

    assert list_rows(Gift)[0].recipient_phone == recipient.phone
