from marshmallow import fields, validate

from tagdrop.shared.limits import MAX_SUBSCRIPTIONS_PER_DEVICE
from tagdrop.shared.schemas import RequestSchema, ResponseSchema


class DeviceUserSchema(ResponseSchema):
    home_warehouse_id = fields.UUID(allow_none=True)
    subscribed_warehouse_ids = fields.List(fields.UUID())
    push_enabled = fields.Boolean()
    created_at = fields.AwareDateTime()
    claim_window_days = fields.Integer()


class DeviceUpdateSchema(RequestSchema):
    home_warehouse_id = fields.UUID(allow_none=True)
    subscribed_warehouse_ids = fields.List(
        fields.UUID(),
        validate=validate.Length(
            max=MAX_SUBSCRIPTIONS_PER_DEVICE, error="You can subscribe to up to {max} warehouses."
        ),
    )
    push_enabled = fields.Boolean()
