"""Create alerts, watches, receipts and shopping items"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "pending_feed_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_feed_changes")),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_pushes")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "new_deal",
                "markdown",
                "clearance",
                "price_drop",
                "claim_reminder",
                name="alerttype",
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column(
            "ref_type", sa.Enum("deal", "receipt", "watch", name="alertreftype"), nullable=False
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("event_key", sa.Text(), nullable=False),
        sa.Column("read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_alerts_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(
        op.f("ix_alerts_deal_id_device_id"),
        "alerts",
        ["deal_id", "device_id"],
        unique=False,
        postgresql_where=sa.text("type <> 'new_deal'"),
    )
    op.create_index(
        op.f("ix_alerts_event_key_device_id"), "alerts", ["event_key", "device_id"], unique=True
    )
    op.create_index("ix_alerts_inbox", "alerts", ["device_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_alerts_unread",
        "alerts",
        ["device_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_date", sa.Date(), nullable=False),
        sa.Column("claimable_until", sa.Date(), nullable=False),
        sa.Column(
            "has_subtotal_mismatch", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "is_reminder_sent", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_receipts_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["warehouse_id"], ["warehouses.id"], name=op.f("fk_receipts_warehouse_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
    )
    op.create_index(
        op.f("ix_receipts_claimable_until"), "receipts", ["claimable_until"], unique=False
    )
    op.create_index(op.f("ix_receipts_device_id"), "receipts", ["device_id"], unique=False)
    op.create_table(
        "watches",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("item_number", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "kind", sa.Enum("markdown", "future_clearance", name="watchkind"), nullable=False
        ),
        sa.Column("initial_price", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column("is_expired", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_watches_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["warehouse_id"], ["warehouses.id"], name=op.f("fk_watches_warehouse_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_watches")),
        sa.UniqueConstraint(
            "warehouse_id",
            "item_number",
            "kind",
            "device_id",
            name=op.f("uq_watches_warehouse_id_item_number_kind_device_id"),
        ),
    )
    op.create_index(op.f("ix_watches_device_id"), "watches", ["device_id"], unique=False)
    op.create_table(
        "receipt_lines",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("item_number", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("paid_price", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("quantity", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "is_sold_by_weight", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("claimed_price", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.CheckConstraint(
            "claimed_price < paid_price", name=op.f("ck_receipt_lines_claimed_price")
        ),
        sa.CheckConstraint("paid_price >= 0", name=op.f("ck_receipt_lines_paid_price")),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_receipt_lines_quantity")),
        sa.ForeignKeyConstraint(
            ["receipt_id"],
            ["receipts.id"],
            name=op.f("fk_receipt_lines_receipt_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipt_lines")),
        sa.UniqueConstraint(
            "receipt_id", "position", name=op.f("uq_receipt_lines_receipt_id_position")
        ),
    )
    op.create_index(
        op.f("ix_receipt_lines_item_number"), "receipt_lines", ["item_number"], unique=False
    )
    op.create_index(
        "ix_receipt_lines_sold_by_weight",
        "receipt_lines",
        ["item_number"],
        unique=False,
        postgresql_where=sa.text("is_sold_by_weight"),
    )
    op.create_table(
        "receipt_photos",
        sa.Column("receipt_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_receipt_photos_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["receipt_id"],
            ["receipts.id"],
            name=op.f("fk_receipt_photos_receipt_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("receipt_id", "position", name=op.f("pk_receipt_photos")),
    )
    op.create_index(
        op.f("ix_receipt_photos_photo_id"), "receipt_photos", ["photo_id"], unique=False
    )
    op.create_table(
        "alerted_prices",
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.Column("price", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["line_id"],
            ["receipt_lines.id"],
            name=op.f("fk_alerted_prices_line_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("line_id", "price", name=op.f("pk_alerted_prices")),
    )
    op.create_table(
        "shopping_items",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("checked", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["deal_id"], ["deals.id"], name=op.f("fk_shopping_items_deal_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_shopping_items_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shopping_items")),
    )
    op.create_index(
        op.f("ix_shopping_items_device_id"), "shopping_items", ["device_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_price_observations_receipt_line_id"),
        "price_observations",
        "receipt_lines",
        ["receipt_line_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.execute("DELETE FROM price_observations WHERE receipt_line_id IS NOT NULL")
    op.drop_constraint("fk_price_observations_receipt_line_id", "price_observations")
    op.execute(
        "DROP TABLE shopping_items, alerted_prices, receipt_photos, receipt_lines, receipts,"
        " watches, alerts, pending_pushes, pending_feed_changes"
    )
    op.execute("DROP TYPE alerttype, alertreftype, watchkind")
