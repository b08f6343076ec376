"""Contending clients against a cluster whose processes are killed and whose connections are cut."""

import os
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from random import Random

from sqlalchemy import select, text

from hanjan.extensions import db
from hanjan.models.auto_topups import AutoTopupRun
from hanjan.models.cards import CardTransaction
from hanjan.models.gifts import Gift
from hanjan.models.orders import Order
from hanjan.models.payments import Payment, PaymentPurpose, PaymentStatus
from hanjan.models.store_payments import StorePayment
from tests.faults.cluster import INSTANCE_COUNT, Cluster
from tests.faults.http_client import RetryingClient
from tests.faults.recovery import Recovery
from tests.faults.workload import Workload
from tests.support.audit import find_ledger_violations
from tests.support.database import list_rows

OPERATION_COUNT = int(os.environ.get("FAULT_OPERATIONS", "420"))
FAULT_COUNT = int(os.environ.get("FAULT_COUNT", "6"))
SEED = int(os.environ.get("FAULT_SEED", "1"))
CLIENT_COUNT = 32


def run_with_faults(cluster, workload, recovery):
    """Spread the faults evenly over the operations, and return the number of retried requests."""
    operation_indexes = iter(range(OPERATION_COUNT))
    started_indexes = []

    def run_client(client_index):
        client = RetryingClient([server.url for server in cluster.servers])
        random = Random(SEED * CLIENT_COUNT + client_index)
        for operation_index in operation_indexes:
            started_indexes.append(operation_index)
            workload.run_operation(client, random, operation_index / OPERATION_COUNT)
        return client.retry_count

    def are_clients_done():
        return all(future.done() for future in futures)

    def is_fault_due(fault_index):
        due_count = OPERATION_COUNT * (fault_index + 1) // (FAULT_COUNT + 1)
        return len(started_indexes) >= due_count or are_clients_done()

    faults, random = cluster.list_faults(), Random(SEED)
    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        futures = [executor.submit(run_client, index) for index in range(CLIENT_COUNT)]
        for fault_index in range(FAULT_COUNT):
            recovery.scan_until(partial(is_fault_due, fault_index))
            faults[fault_index % len(faults)](random.randrange(INSTANCE_COUNT))
            recovery.record_fault()
        recovery.scan_until(are_clients_done)
        return sum(future.result() for future in futures)


def is_deferred_work_done():
    """Runs come first, because a run can still create a payment."""
    return not (
        list_ids(AutoTopupRun, AutoTopupRun.status.in_(["pending", "charging"]))
        or list_ids(Payment, Payment.status.in_([PaymentStatus.PENDING, PaymentStatus.CANCELLING]))
    )


def list_ids(model, *conditions):
    return sorted(str(row_id) for row_id in db.session.scalars(select(model.id).where(*conditions)))


def check_acknowledged_operations(workload):
    for kind, model in [("order", Order), ("store_payment", StorePayment), ("gift", Gift)]:
        assert workload.list_acknowledged_ids(kind) == list_ids(model) != []
    topup_payment_ids = select(Payment.id).where(Payment.purpose == PaymentPurpose.TOPUP)
    topup_ids = list_ids(CardTransaction, CardTransaction.payment_id.in_(topup_payment_ids))
    assert len(workload.acknowledged["topup"]) == len(topup_ids)
    # These take no key: a retry after a lost answer is refused, so more can be stored than acknowledged.
    for kind, stored_ids in [
        ("order_refund", list_ids(Order, Order.refunded_at.is_not(None))),
        ("order_completion", list_ids(Order, Order.status == "completed")),
        ("store_refund", list_ids(StorePayment, StorePayment.refunded_at.is_not(None))),
        ("gift_claim", list_ids(Gift, Gift.status == "claimed")),
        ("gift_cancel", list_ids(Gift, Gift.status == "refunded")),
    ]:
        assert set(workload.list_acknowledged_ids(kind)) <= set(stored_ids), kind


def test_no_money_is_lost_or_made(config, deployment, postgresql_proxy, redis_proxy):
    workload, recovery = Workload(OPERATION_COUNT), Recovery(config.redis_key_prefix)
    with Cluster(deployment, config.database_url, postgresql_proxy, redis_proxy) as cluster:
        cluster.start_processes()
        retry_count = run_with_faults(cluster, workload, recovery)
        recovery.scan_until(is_deferred_work_done)

    assert find_ledger_violations() == {}
    check_acknowledged_operations(workload)
    applied_amounts = {
        payment.id: payment.amount for payment in list_rows(Payment, status=PaymentStatus.APPLIED)
    }
    assert deployment.gateway.payment.get_net_charges() == applied_amounts
    assert (
        db.session.scalar(text("SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()"))
        == 0
    )
    counts = {kind: len(results) for kind, results in sorted(workload.acknowledged.items())}
    print(
        f"{OPERATION_COUNT} operations, {FAULT_COUNT} faults, {retry_count} retries; acknowledged: {counts}"
    )
