from marshmallow import fields

from hanjan.api.common.schemas import ResponseSchema


class PaymentBarcodeSchema(ResponseSchema):
    barcode = fields.String(metadata={"description": "The 16-digit card number and a 6-digit code."})
    expires_in_seconds = fields.Integer()
