"""Add the triggers that queue an event when a deal enters, leaves or changes in a feed."""

from alembic import op

revision = "0004"
down_revision = "0003"

QUEUE_FEED_CHANGE = """
CREATE FUNCTION queue_feed_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pending_feed_changes (warehouse_id, deal_id) VALUES (NEW.warehouse_id, NEW.id);
    RETURN NULL;
END $$
"""

INSERT_TRIGGER = """
CREATE TRIGGER queue_feed_insert AFTER INSERT ON deals
FOR EACH ROW WHEN (NEW.is_listed)
EXECUTE FUNCTION queue_feed_change()
"""

# A deal outside the feed can still be open on a screen, so every change of status counts.
UPDATE_TRIGGER = """
CREATE TRIGGER queue_feed_update AFTER UPDATE OF status, is_current, last_confirmed_at ON deals
FOR EACH ROW WHEN (OLD.is_listed OR NEW.is_listed OR OLD.status <> NEW.status)
EXECUTE FUNCTION queue_feed_change()
"""


def upgrade() -> None:
    for statement in (QUEUE_FEED_CHANGE, INSERT_TRIGGER, UPDATE_TRIGGER):
        op.execute(statement)


def downgrade() -> None:
    op.execute("DROP FUNCTION queue_feed_change CASCADE")
