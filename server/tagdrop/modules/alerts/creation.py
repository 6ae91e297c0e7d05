"""Building blocks of the statements that insert alerts, one statement for any number of devices."""

from typing import Any

from sqlalchemy import ColumnElement, Insert, Select, Text, cast, func, select
from sqlalchemy.dialects.postgresql import insert

from tagdrop.modules.alerts.models import Alert, AlertRefType, AlertType, PendingPush
from tagdrop.shared.database import build_literal


def select_alerts(
    *,
    alert_type: AlertType,
    device_id: Any,
    ref_type: AlertRefType | ColumnElement[str],
    ref_id: Any,
    title: Any,
    body: Any,
    deal_id: Any,
    event_id: Any,
) -> Select[Any]:
    """Select the columns of new alerts. A device gets one alert per `alert_type` and `event_id`."""
    return select(
        device_id.label("device_id"),
        cast(build_literal(alert_type), Alert.type.type).label("type"),
        cast(ref_type, Alert.ref_type.type).label("ref_type"),
        ref_id.label("ref_id"),
        title.label("title"),
        body.label("body"),
        deal_id.label("deal_id"),
        build_literal(f"{alert_type}/").concat(cast(event_id, Text)).label("event_key"),
    )


def build_alert_insert(new_alerts: Select[Any]) -> Insert:
    """Return the statement that inserts the rows of `select_alerts` and queues their pushes."""
    inserted_alerts = (
        insert(Alert)
        .from_select(new_alerts.selected_columns.keys(), new_alerts)
        .on_conflict_do_nothing(index_elements=[Alert.event_key, Alert.device_id])
        .returning(Alert.id)
        .cte("inserted_alerts")
    )
    return insert(PendingPush).from_select(["alert_id"], select(inserted_alerts.c.id))


def format_text(template: str, *values: Any) -> ColumnElement[str]:
    """Return the SQL expression that replaces each %s in `template`. Null becomes empty text."""
    return func.format(template, *values, type_=Text)


def format_dollars(amount: Any) -> ColumnElement[str]:
    return build_literal("$").concat(func.to_char(amount, build_literal("FM9,999,999,990.00")))


def format_date(date: Any) -> ColumnElement[str]:
    return func.to_char(date, build_literal("Mon FMDD"), type_=Text)
