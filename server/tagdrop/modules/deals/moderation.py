"""Reports and sold-out votes, and the operator's mail about hidden deals."""

from uuid import UUID

from flask import current_app
from flask_mail import Message
from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from tagdrop.modules.deals.models import Deal, DealStatus, DealVote, OperatorNotice, VoteKind
from tagdrop.modules.deals.service import lock_visible_deal
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared.database import execute
from tagdrop.shared.jobs import PROCESS_OBSERVATIONS_TASK, enqueue_after_commit
from tagdrop.shared.mail import is_mail_configured, mail

NOTIFY_OPERATOR_TASK = "deals.notify_operator"
VOTE_THRESHOLD = 3
STATUS_BY_VOTE_KIND = {VoteKind.REPORT: DealStatus.HIDDEN, VoteKind.SOLD_OUT: DealStatus.SOLD_OUT}

NOTICE_TEMPLATE = """\
{vote_count} devices reported this post, so it is now hidden.

Deal: {deal.id}
Warehouse: {deal.warehouse_name}
Item: {deal.item_number}
Description: {deal.description}
Price: ${deal.price}

To review or restore it, see "Moderation" in docs/deployment.md.
"""


def cast_vote(deal_id: UUID, device_id: UUID, kind: VoteKind) -> None:
    """Count the device's vote once, and change the deal's status at the threshold."""
    lock_visible_deal(deal_id)
    vote = {"deal_id": deal_id, "device_id": device_id, "kind": kind}
    execute(insert(DealVote).on_conflict_do_nothing(), vote)

    is_open_vote = (DealVote.deal_id == deal_id) & (DealVote.kind == kind) & ~DealVote.is_resolved
    if execute(select(func.count()).where(is_open_vote)).scalar_one() < VOTE_THRESHOLD:
        return
    execute(update(DealVote).where(is_open_vote).values(is_resolved=True))
    execute(update(Deal).where(Deal.id == deal_id).values(status=STATUS_BY_VOTE_KIND[kind]))
    enqueue_after_commit(PROCESS_OBSERVATIONS_TASK)
    if kind == VoteKind.REPORT and is_mail_configured():
        execute(insert(OperatorNotice).on_conflict_do_nothing(), {"deal_id": deal_id})
        enqueue_after_commit(NOTIFY_OPERATOR_TASK)


def send_next_notice() -> bool:
    """Mail and delete one queued notice. Return False when none is left."""
    deal = execute(
        select(Deal.id, Deal.item_number, Deal.description, Deal.price)
        .add_columns(Warehouse.name.label("warehouse_name"))
        .join_from(OperatorNotice, Deal)
        .join(Warehouse, Warehouse.id == Deal.warehouse_id)
        .with_for_update(of=OperatorNotice, skip_locked=True)
        .limit(1)
    ).first()
    if deal is None:
        return False
    # Shoppers' text appears only in the plain-text body, never in a header.
    message = Message(
        subject=f"Tagdrop: reports hid the post for item {deal.item_number}",
        recipients=[current_app.config["OPERATOR_EMAIL"]],
        body=NOTICE_TEMPLATE.format(deal=deal, vote_count=VOTE_THRESHOLD),
    )
    mail.send(message)
    execute(delete(OperatorNotice).where(OperatorNotice.deal_id == deal.id))
    return True
