"""The built wheel, installed in a virtual environment outside the checkout, on an empty database."""

import json
import subprocess
import sysconfig
import venv
from pathlib import Path
from zipfile import ZipFile

import pytest

from dev.fakes.payment import Behavior
from dev.loopback.deployment import create_deployment
from hanjan.models.stores import WEEKDAYS
from tests.support.http_client import sign_in_over_http
from tests.support.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
OPERATOR_PHONE = "+821030000001"
STAFF_PHONE = "+821030000002"
MEMBER_PHONE = "+821030000003"
SECOND_MEMBER_PHONE = "+821030000004"
STORE_BODY = {
    "name": "성수점",
    "region": "서울",
    "address": "서울 성동구 아차산로 100",
    "phone": "02-123-4567",
    "lat": 37.5447,
    "lng": 127.0557,
    "hours": {weekday: {"open": "00:00", "close": "00:00"} for weekday in WEEKDAYS},
}
ITEM_BODY = {
    "name": "카페 라떼",
    "nameEn": "Caffè latte",
    "category": "커피",
    "categoryEn": "Coffee",
    "kind": "drink",
    "price": 5_000,
    "earnsReward": True,
}


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    command = ["poetry", "build", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    return next(output_directory.glob("*.whl"))


@pytest.fixture(scope="module")
def python_path(wheel_path, tmp_path_factory):
    """The dependencies come from this environment, whose own link to the checkout is not followed."""
    directory = tmp_path_factory.mktemp("venv")
    venv.create(directory, symlinks=True)
    site_packages = Path(sysconfig.get_path("purelib", "venv", {"base": directory}))
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    python_path = directory / "bin" / "python"
    options = ["--no-index", "--no-deps", "--ignore-installed"]
    subprocess.run([python_path, "-m", "pip", "install", *options, wheel_path], cwd=directory, check=True)
    return python_path


@pytest.fixture(scope="module")
def deployment(python_path, tmp_path_factory):
    with create_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.python_path = python_path
        deployment.run_flask_command("db", "upgrade")
        yield deployment


@pytest.fixture(scope="module")
def sign_in_by_sms(deployment):
    with deployment.run_web_server() as server:
        yield lambda phone: sign_in_over_http(server.url, deployment.gateway, phone)


def buy_card(member, gateway, behavior=Behavior.APPROVE):
    registration = member.post("/payment-method-registrations")
    gateway.complete_registration(registration["id"], behavior)
    payment_method = member.post(f"/payment-method-registrations/{registration['id']}/complete")
    body = {"design": "moon-jar", "amount": 100_000, "paymentMethodId": payment_method["id"]}
    return member.post("/cards/mobile", body)


def complete_order(member, staff, order_body):
    total = member.post("/orders/quote", order_body)["total"]
    order = member.post("/orders", order_body | {"expectedTotal": total})
    for status in ("accepted", "ready", "completed"):
        staff.post(f"/staff/orders/{order['id']}/status", {"status": status})


def test_wheel_holds_only_the_package(wheel_path):
    top_level_names = {name.partition("/")[0] for name in ZipFile(wheel_path).namelist()}

    assert {name for name in top_level_names if not name.endswith(".dist-info")} == {"hanjan"}


def test_installation_cannot_reach_the_dev_package(python_path, tmp_path):
    result = subprocess.run([python_path, "-c", "import dev"], cwd=tmp_path, capture_output=True, text=True)

    assert "ModuleNotFoundError" in result.stderr


def test_operator_sets_up_a_chain_and_a_member_earns_the_stamp_coupon(deployment, sign_in_by_sms):
    initial_total = deployment.gateway.payment.get_net_total()
    deployment.run_flask_command("create-operator", OPERATOR_PHONE)
    operator, staff, member = map(sign_in_by_sms, (OPERATOR_PHONE, STAFF_PHONE, MEMBER_PHONE))
    store = operator.post("/admin/stores", STORE_BODY)
    item = operator.post("/admin/menu-items", ITEM_BODY)
    operator.put(f"/admin/members/{staff.get('/me')['id']}/role", {"role": "staff", "storeId": store["id"]})
    card = buy_card(member, deployment.gateway)
    lines = [{"menuItemId": item["id"], "quantity": 4}]

    for _ in range(3):
        complete_order(
            member, staff, {"storeId": store["id"], "mode": "pickup", "cardId": card["id"], "items": lines}
        )

    assert [(coupon["kind"], coupon["source"]) for coupon in member.get("/coupons")["items"]] == [
        ("free_drink", "stamp")
    ]
    assert member.get("/me").items() >= {"tamTotal": 12, "stampCount": 0}.items()
    assert member.get(f"/cards/{card['id']}")["balance"] == 40_000
    assert deployment.gateway.payment.get_net_total() == initial_total + 100_000
    deployment.run_flask_command("audit-ledger")


def test_worker_cancels_an_unanswered_charge_and_logs_json(deployment, sign_in_by_sms):
    payment_gateway = deployment.gateway.payment
    initial_total = payment_gateway.get_net_total()
    with pytest.raises(AssertionError, match="PAYMENT_TIMEOUT"):
        buy_card(sign_in_by_sms(SECOND_MEMBER_PHONE), deployment.gateway, Behavior.TIMEOUT)
    charged_amount = payment_gateway.get_net_total() - initial_total

    with deployment.run_worker():
        wait_until(lambda: payment_gateway.get_net_total() == initial_total)

    assert charged_amount == 100_000
    assert "celery.worker.strategy" in {
        json.loads(line)["logger"] for line in deployment.read_log().splitlines()
    }
