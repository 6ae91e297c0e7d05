from marshmallow import fields

from tagdrop.modules.alerts.models import AlertRefType, AlertType
from tagdrop.shared.schemas import PageSchema, RequestSchema, ResponseSchema


class AlertSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(AlertType, by_value=True)
    ref_id = fields.UUID()
    ref_type = fields.Enum(AlertRefType, by_value=True)
    title = fields.String()
    body = fields.String()
    created_at = fields.AwareDateTime()
    read = fields.Boolean()


class AlertPageSchema(PageSchema):
    items = fields.List(fields.Nested(AlertSchema))
    unread_count = fields.Integer()


class AlertQuerySchema(RequestSchema):
    cursor = fields.String()


class AlertUpdateSchema(RequestSchema):
    read = fields.Boolean(required=True)


class MarkAlertsReadSchema(RequestSchema):
    until = fields.AwareDateTime(
        metadata={"description": "Alerts created after this time stay unread."}
    )
