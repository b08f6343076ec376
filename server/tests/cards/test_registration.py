from datetime import timedelta
from functools import partial

import pytest
import time_machine

from dev.physical_cards import create_test_card, derive_pin, derive_verification_value
from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.services.cards.numbers import generate_card_number
from hanjan.services.cards.operator_freezes import freeze_card_by_operator
from hanjan.services.cards.physical import compute_pin_digest
from tests.factories.core import CardFactory, UserFactory
from tests.support.concurrency import run_concurrently

WRONG_PIN = "0000000x"


def create_physical_card(balance):
    card = create_test_card(balance)
    db.session.commit()
    return card


def register_card(client, number, pin=None, **overrides):
    body = {"number": number, "pinHash": compute_pin_digest(number, pin or derive_pin(number))}
    return client.post("/cards/register", body | overrides)


@pytest.fixture
def sold_card():
    return create_physical_card(30_000)


def test_registered_card_is_listed_as_active_with_its_store_loaded_balance(member_client, staff_client):
    card = create_physical_card(0)
    barcode = card.number + derive_verification_value(card.number)
    staff_client.post("/staff/topups", {"barcode": barcode, "amount": 30_000})

    register_card(member_client, card.number)

    [listed_card] = member_client.get("/cards").json["items"]
    assert (listed_card["kind"], listed_card["status"]) == ("physical", "active")
    assert (listed_card["balance"], listed_card["isMain"]) == (30_000, True)


@pytest.mark.parametrize("separator", [" ", "-"])
def test_number_can_be_pasted_with_separators(member_client, sold_card, separator):
    number = separator.join(sold_card.number[index : index + 4] for index in range(0, 16, 4))
    pin_digest = compute_pin_digest(sold_card.number, derive_pin(sold_card.number))

    assert register_card(member_client, number, pinHash=pin_digest).status_code == 200


def test_nickname_is_saved(member_client, sold_card):
    assert register_card(member_client, sold_card.number, nickname=" 출근길 ").json["nickname"] == "출근길"


def test_wrong_pin_unknown_number_and_unsold_card_get_the_same_answer(member_client, sold_card):
    wrong_pin = register_card(member_client, sold_card.number, WRONG_PIN)
    unknown_number = register_card(member_client, generate_card_number())
    unsold_card = register_card(member_client, create_physical_card(0).number)

    assert (wrong_pin.status_code, wrong_pin.json["code"]) == (409, "INVALID_CARD_PIN")
    assert wrong_pin.json == unknown_number.json == unsold_card.json


def test_stored_hash_is_not_a_credential(member_client, sold_card):
    response = register_card(member_client, sold_card.number, pinHash=sold_card.pin_hash)

    assert response.json["code"] == "INVALID_CARD_PIN"


def test_owned_number_is_already_registered(member_client, sign_in, sold_card):
    register_card(sign_in(UserFactory()), sold_card.number)

    assert register_card(member_client, sold_card.number).json["code"] == "CARD_ALREADY_REGISTERED"


def test_concurrent_registrations_give_the_card_one_owner(sign_in, sold_card):
    clients = [sign_in(UserFactory()) for _ in range(3)]

    responses = run_concurrently(*(partial(register_card, client, sold_card.number) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_five_failures_lock_the_card_for_every_member(member_client, sign_in, sold_card):
    for _ in range(5):
        register_card(sign_in(UserFactory()), sold_card.number, WRONG_PIN)

    assert register_card(member_client, sold_card.number).status_code == 429


def test_ten_failures_lock_the_member_for_every_card(member_client, sold_card):
    for _ in range(10):
        register_card(member_client, generate_card_number())

    assert register_card(member_client, sold_card.number).status_code == 429


def test_lock_ends_after_an_hour(member_client, sold_card):
    for _ in range(5):
        register_card(member_client, sold_card.number, WRONG_PIN)

    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        assert register_card(member_client, sold_card.number).status_code == 200


def test_registration_over_the_balance_limit_leaves_the_card_unowned(member_client, member, sold_card):
    CardFactory(owner=member, balance=480_000)

    response = register_card(member_client, sold_card.number)

    assert (response.json["details"]["remainingAllowance"], sold_card.owner_id) == (20_000, None)


def test_card_frozen_by_an_operator_cannot_be_registered(member_client, operator_client, sold_card):
    freeze_card_by_operator(operator_client.user.id, sold_card.id)
    db.session.commit()

    assert register_card(member_client, sold_card.number).json["code"] == "CARD_FROZEN"


@pytest.mark.parametrize(("field_name", "value"), [("number", "8820"), ("pinHash", "12345678")])
def test_invalid_field_is_named(member_client, sold_card, field_name, value):
    body = {"number": sold_card.number, "pinHash": "0" * 64, field_name: value}

    assert list(member_client.post("/cards/register", body).json["details"]["fields"]) == [field_name]
