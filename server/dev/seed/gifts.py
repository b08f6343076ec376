from dev.seed import constants
from dev.seed.accounts import get_seeded_user
from dev.seed.cards import load_card
from hanjan.models.accounts import User
from hanjan.models.cards import CardDesign
from hanjan.models.gifts import Gift
from hanjan.services.cards.ownership import activate_card, create_mobile_card
from hanjan.services.gifts.resolution import claim_gift
from hanjan.services.gifts.sending import CardGiftRequest, send_gift


def seed_gifts() -> None:
    """The member has sent one claimed gift, and one from the second member waits for them."""
    member = get_seeded_user(constants.MEMBER_EMAIL)
    friend = get_seeded_user(constants.SECOND_MEMBER_EMAIL)
    sent_gift = send_new_card(
        member, constants.SECOND_MEMBER_PHONE, CardDesign.THANK_YOU, 10_000, "어제 도와줘서 고마워!"
    )
    claim_gift(friend.id, sent_gift.claim_code)
    birthday_message = "생일 축하해!\n바쁜 날에도 커피 한잔은 꼭 챙겨."
    send_new_card(friend, constants.MEMBER_PHONE, CardDesign.BIRTHDAY, 30_000, birthday_message)


def send_new_card(sender: User, recipient_phone: str, design: CardDesign, amount: int, message: str) -> Gift:
    card = create_mobile_card(design)
    activate_card(card, sender.id)
    load_card(card, amount)
    return send_gift(
        sender.id, CardGiftRequest(recipient_phone=recipient_phone, message=message, card_id=card.id)
    )
