from marshmallow import fields

from hanjan.api.common.schemas import ResponseSchema


class PaymentMethodSchema(ResponseSchema):
    id = fields.String()
    label = fields.String()
    last4 = fields.String()


class PaymentMethodRegistrationSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.String(metadata={"description": "The gateway's page, which takes the bank card."})
    return_url = fields.String(metadata={"description": "The address that the page opens when it is done."})
