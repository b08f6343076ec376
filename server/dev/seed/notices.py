from datetime import timedelta

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.accounts import Level
from hanjan.models.notices import LevelBenefit, Notice

LEVEL_BENEFITS = (
    (
        Level.BASIC,
        "제조 음료·베이커리 1개마다 탐 1개, 스탬프 1개",
        "1 tam and 1 stamp per made drink or bakery item",
    ),
    (Level.BASIC, "스탬프 12개마다 무료 음료 쿠폰", "A free drink coupon for every 12 stamps"),
    (Level.GOLD, "GOLD 달성 축하 쿠폰 1장", "One coupon when you reach GOLD"),
    (Level.GOLD, "BASIC의 모든 혜택", "Every BASIC benefit"),
    (Level.VIP, "VIP 달성 축하 쿠폰 1장", "One coupon when you reach VIP"),
    (Level.VIP, "BASIC의 모든 혜택", "Every BASIC benefit"),
)


def seed_notices() -> None:
    db.session.add_all(
        LevelBenefit(level=level, text=text, text_en=text_en) for level, text, text_en in LEVEL_BENEFITS
    )
    for index, notice in enumerate([*build_featured_notices(), *build_service_notices()]):
        notice.published_at = get_current_time() - timedelta(days=1 + 6 * index)
        db.session.add(notice)


def build_featured_notices() -> list[Notice]:
    return [
        Notice(
            title="유자차와 약과 쿠키가 나왔어요",
            title_en="New: yuja tea and yakgwa cookies",
            body="향긋한 유자차와 쫀득한 약과 쿠키를 만나 보세요. 미리 주문하면 줄을 서지 않아도 돼요.",
            body_en="Try fragrant yuja tea with a chewy yakgwa cookie. Order ahead and skip the line.",
            is_featured=True,
        ),
        Notice(
            title="열두 잔을 마시면 한 잔은 무료",
            title_en="Twelve stamps, one free drink",
            body="한잔 카드로 전액 결제하면 제조 음료와 베이커리 1개마다 스탬프가 쌓여요.\n\n"
            "12개를 모으면 30일 동안 쓸 수 있는 무료 음료 쿠폰을 드려요.",
            body_en="Pay in full with your Hanjan card to get a stamp for each made drink or bakery item.\n\n"
            "Twelve stamps become a free drink coupon that is valid for 30 days.",
            is_featured=True,
        ),
    ]


def build_service_notices() -> list[Notice]:
    return [
        Notice(
            title="인증번호는 누구에게도 알려 주지 마세요",
            title_en="Never share your sign-in code",
            body="한잔은 전화나 문자로 인증번호와 카드 PIN을 묻지 않아요. "
            "의심스러운 문자를 받았다면 한국인터넷진흥원 보호나라에 신고해 주세요.",
            body_en="Hanjan never asks for your code or card PIN by phone or text. "
            "Report a suspicious message to the Korea Internet & Security Agency.",
            link_url="https://www.boho.or.kr",
        ),
        Notice(
            title="충전 한도 안내",
            title_en="Top-up limits",
            body="한 번에 100,000원까지 충전할 수 있고, 카드 잔액은 모두 합해 500,000원을 넘을 수 없어요.",
            body_en="One top-up is at most 100,000 won, and all your cards together hold up to 500,000 won.",
        ),
        Notice(
            title="카드를 잃어버렸다면",
            title_en="If you lose your card",
            body="카드 화면에서 분실 신고를 하면 바로 사용이 멈춰요. 잔액은 다른 카드로 옮길 수 있어요.",
            body_en="Report it lost on the card's page to freeze it, then move its balance to another card.",
        ),
    ]
