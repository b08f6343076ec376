"""The recorded actions. The OpenAPI file lists them, so the app must have a sentence for each."""

from typing import Literal, get_args

# `<resource>.<verb>`. The entry's target is a row of that resource.
AuditAction = Literal[
    "card.freeze",
    "card.unfreeze",
    "card_batch.confirm",
    "card_batch.create",
    "card_batch.export",
    "cash_out.pay",
    "cash_out.reject",
    "coupon_event.create",
    "coupon_event.stop",
    "coupon_template.archive",
    "coupon_template.create",
    "coupon_template.restore",
    "coupon_template.update",
    "level_benefit.create",
    "level_benefit.delete",
    "level_benefit.update",
    "menu_item.archive",
    "menu_item.create",
    "menu_item.restore",
    "menu_item.set_sold_out",
    "menu_item.update",
    "notice.create",
    "notice.delete",
    "notice.update",
    "order.refund",
    "order.update_status",
    "payment.repay",
    "payment.retry_refund",
    "store.archive",
    "store.create",
    "store.pause",
    "store.restore",
    "store.resume",
    "store.update",
    "store_payment.create",
    "store_payment.refund",
    "store_topup.cancel",
    "store_topup.create",
    "user.adjust_stamps",
    "user.assign_role",
    "user.create_operator",
    "user.replace_phone",
]


def get_resource(action: AuditAction) -> str:
    return action.partition(".")[0]


AUDIT_ACTIONS: tuple[AuditAction, ...] = get_args(AuditAction)
AUDIT_RESOURCES = sorted({get_resource(action) for action in AUDIT_ACTIONS})
