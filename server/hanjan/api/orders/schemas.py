from marshmallow import fields

from hanjan.api.common.schemas import ResponseSchema
from hanjan.api.coupons.schemas import CouponSchema, CouponTermsSchema
from hanjan.api.sales.schemas import SaleAmountsSchema, SaleLines, SaleSchema
from hanjan.models.cards import CardDesign
from hanjan.models.orders import OrderMode, OrderStatus


class QueueEstimateSchema(ResponseSchema):
    orders_ahead_count = fields.Integer()
    wait_seconds = fields.Integer()


class CouponOfferSchema(ResponseSchema):
    coupon = fields.Nested(CouponSchema)
    discount = fields.Integer(metadata={"description": "0 if the coupon covers nothing in this order."})


class OrderQuoteSchema(SaleAmountsSchema):
    shortfall = fields.Integer(metadata={"description": "The total less the card's balance, at least 0."})
    topup_amount = fields.Integer(
        allow_none=True, metadata={"description": "The top-up that covers the shortfall, if limits allow it."}
    )
    coupon_offers = fields.List(fields.Nested(CouponOfferSchema))
    best_coupon_id = fields.UUID(allow_none=True)
    queue = fields.Nested(QueueEstimateSchema)
    is_new_store = fields.Boolean()


class OrderSummarySchema(ResponseSchema):
    """An order in a list: enough to show it and to order it again."""

    id = fields.UUID()
    created_at = fields.DateTime()
    store_id = fields.UUID()
    store_name = fields.String()
    mode = fields.Enum(OrderMode, by_value=True)
    status = fields.Enum(OrderStatus, by_value=True)
    pickup_no = fields.Integer()
    items = SaleLines()
    total = fields.Integer()
    refunded_at = fields.DateTime(allow_none=True)
    plate = fields.String(allow_none=True)
    delivery_address = fields.String(allow_none=True)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)


class OrderSchema(SaleSchema, OrderSummarySchema):
    user_id = fields.UUID()
    card_id = fields.UUID(allow_none=True)
    coupon_id = fields.UUID(allow_none=True)
    note = fields.String(allow_none=True)
    contact_phone = fields.String(allow_none=True, metadata={"description": "Null once the order closes."})
    rejection_reason = fields.String(allow_none=True)
    accepted_at = fields.DateTime(allow_none=True)
    ready_at = fields.DateTime(allow_none=True)
    dispatched_at = fields.DateTime(allow_none=True)
    arrived_at = fields.DateTime(allow_none=True)
    closed_at = fields.DateTime(allow_none=True)
    is_timed_out = fields.Boolean(metadata={"description": "The server cancelled or finished the order."})


class OrderStoreSchema(ResponseSchema):
    address = fields.String()
    phone = fields.String()


class OrderCardSchema(ResponseSchema):
    design = fields.Enum(CardDesign, by_value=True)
    nickname = fields.String(allow_none=True)


class OrderPaymentSchema(ResponseSchema):
    label = fields.String(attribute="method_label")
    last4 = fields.String(attribute="method_last4")


class OrderDetailSchema(OrderSchema):
    store = fields.Nested(OrderStoreSchema)
    card = fields.Nested(OrderCardSchema, allow_none=True)
    payment = fields.Nested(OrderPaymentSchema, allow_none=True)
    coupon = fields.Nested(CouponTermsSchema, allow_none=True)
    queue = fields.Nested(QueueEstimateSchema, allow_none=True)


class BoardOrderSchema(OrderSchema):
    nickname = fields.String(attribute="user.nickname")
    is_refundable = fields.Boolean()


class SavedPlateSchema(ResponseSchema):
    id = fields.UUID()
    plate = fields.String()


class SavedAddressSchema(ResponseSchema):
    id = fields.UUID()
    address = fields.String()
    lat = fields.Float()
    lng = fields.Float()


class OrderPreferencesSchema(ResponseSchema):
    """Each list starts with the most recently used."""

    plates = fields.List(fields.Nested(SavedPlateSchema))
    addresses = fields.List(fields.Nested(SavedAddressSchema))
    recent_store_ids = fields.List(fields.UUID())
