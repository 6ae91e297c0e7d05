"""Create warehouses, devices and deals"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS fuzzystrmatch")
    op.create_table(
        "cities",
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("zip_code_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("search_name", "region", name=op.f("pk_cities")),
    )
    op.create_table(
        "search_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_search_words")),
    )
    op.create_index(
        "ix_search_words_trigrams",
        "search_words",
        ["word"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "warehouses",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("active_deal_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_warehouses_coordinates"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warehouses")),
        sa.UniqueConstraint("number", name=op.f("uq_warehouses_number")),
    )
    op.create_index(op.f("ix_warehouses_lat"), "warehouses", ["lat"], unique=False)
    op.create_table(
        "zip_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_zip_codes")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_warehouse_id", sa.Uuid(), nullable=True),
        sa.Column("push_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["home_warehouse_id"], ["warehouses.id"], name=op.f("fk_devices_home_warehouse_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("response_status", sa.SmallInteger(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_idempotency_keys_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("purpose", sa.Enum("deal", "receipt", name="photopurpose"), nullable=True),
        sa.Column("blur_hash", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_photos_device_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_device_id_purpose"), "photos", ["device_id", "purpose"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_subscriptions_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["warehouse_id"], ["warehouses.id"], name=op.f("fk_subscriptions_warehouse_id")
        ),
        sa.PrimaryKeyConstraint("warehouse_id", "device_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_device_id"), "subscriptions", ["device_id"], unique=False
    )
    op.create_table(
        "deals",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("item_number", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("was_price", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "grocery", "home", "electronics", "apparel", "seasonal", "other", name="category"
            ),
            server_default="other",
            nullable=False,
        ),
        sa.Column("has_asterisk", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("blur_hash", sa.Text(), nullable=False),
        sa.Column("posted_by", sa.Uuid(), nullable=True),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "sold_out", "hidden", name="dealstatus"),
            server_default="active",
            nullable=False,
        ),
        sa.Column(
            "is_removed_by_poster", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("is_current", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "is_listed",
            sa.Boolean(),
            sa.Computed("is_current AND status = 'active'", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "discount_rank",
            sa.Integer(),
            sa.Computed(
                "CASE WHEN was_price > price THEN round((was_price - price) * 100 / was_price)"
                " ELSE -1 END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "strip(to_tsvector('simple', item_number || ' '"
                " || regexp_replace(description, '[^[:alnum:]]', ' ', 'g'))"
                " || to_tsvector('english',"
                " regexp_replace(description, '[^[:alnum:]]', ' ', 'g')))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "item_number ~ '^(0|[1-9][0-9]{0,7})$'", name=op.f("ck_deals_item_number")
        ),
        sa.CheckConstraint(
            "price >= 0 AND mod(price, 1) IN (0.00, 0.97)", name=op.f("ck_deals_clearance_price")
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_deals_photo_id")),
        sa.ForeignKeyConstraint(
            ["posted_by"], ["devices.id"], name=op.f("fk_deals_posted_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["warehouse_id"], ["warehouses.id"], name=op.f("fk_deals_warehouse_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deals")),
    )
    op.create_index(
        "ix_deals_discount",
        "deals",
        ["warehouse_id", "discount_rank", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_deals_expiry",
        "deals",
        ["last_confirmed_at"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_deals_hidden",
        "deals",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status = 'hidden'"),
    )
    op.create_index(
        "ix_deals_item", "deals", ["item_number", "warehouse_id", "last_confirmed_at"], unique=False
    )
    op.create_index(
        "ix_deals_newest",
        "deals",
        ["warehouse_id", "posted_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(op.f("ix_deals_photo_id"), "deals", ["photo_id"], unique=False)
    op.create_index(op.f("ix_deals_posted_by"), "deals", ["posted_by"], unique=False)
    op.create_index(
        "ix_deals_price",
        "deals",
        ["warehouse_id", "price", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        "ix_deals_words",
        "deals",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("is_listed"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "deal_announcements",
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["deal_id"],
            ["deals.id"],
            name=op.f("fk_deal_announcements_deal_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("deal_id", name=op.f("pk_deal_announcements")),
    )
    op.create_table(
        "deal_confirmations",
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("confirmed_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["deal_id"],
            ["deals.id"],
            name=op.f("fk_deal_confirmations_deal_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_deal_confirmations_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "deal_id", "device_id", "confirmed_on", name=op.f("pk_deal_confirmations")
        ),
    )
    op.create_index(
        op.f("ix_deal_confirmations_device_id"), "deal_confirmations", ["device_id"], unique=False
    )
    op.create_table(
        "deal_votes",
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("report", "sold_out", name="votekind"), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("is_resolved", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["deal_id"], ["deals.id"], name=op.f("fk_deal_votes_deal_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_deal_votes_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("deal_id", "kind", "device_id", name=op.f("pk_deal_votes")),
    )
    op.create_index(op.f("ix_deal_votes_device_id"), "deal_votes", ["device_id"], unique=False)
    op.create_table(
        "operator_notices",
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["deal_id"], ["deals.id"], name=op.f("fk_operator_notices_deal_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("deal_id", name=op.f("pk_operator_notices")),
    )
    op.create_table(
        "price_observations",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("item_number", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("source", sa.Enum("deal", "receipt", name="observationsource"), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("observed_on", sa.Date(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_line_id", sa.Uuid(), nullable=True),
        sa.Column("is_pending", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.CheckConstraint(
            "(source = 'deal') = (deal_id IS NOT NULL)", name=op.f("ck_price_observations_source")
        ),
        sa.CheckConstraint("price > 0", name=op.f("ck_price_observations_positive_price")),
        sa.ForeignKeyConstraint(
            ["deal_id"],
            ["deals.id"],
            name=op.f("fk_price_observations_deal_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_price_observations_device_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["warehouse_id"], ["warehouses.id"], name=op.f("fk_price_observations_warehouse_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_observations")),
    )
    op.create_index(
        op.f("ix_price_observations_deal_id"),
        "price_observations",
        ["deal_id"],
        unique=False,
        postgresql_where=sa.text("deal_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_price_observations_device_id"), "price_observations", ["device_id"], unique=False
    )
    op.create_index(
        "ix_price_observations_item",
        "price_observations",
        ["warehouse_id", "item_number", "observed_at"],
        unique=False,
    )
    op.create_index(
        "ix_price_observations_pending",
        "price_observations",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_pending"),
    )
    op.create_index(
        op.f("ix_price_observations_receipt_line_id"),
        "price_observations",
        ["receipt_line_id"],
        unique=False,
        postgresql_where=sa.text("receipt_line_id IS NOT NULL"),
    )
    op.create_index(
        "ix_price_observations_regular_price",
        "price_observations",
        ["item_number", "observed_at"],
        unique=False,
        postgresql_where=sa.text("mod(price, 1) NOT IN (0.00, 0.97)"),
    )


def downgrade() -> None:
    op.drop_table("price_observations")
    op.drop_table("operator_notices")
    op.drop_table("deal_votes")
    op.drop_table("deal_confirmations")
    op.drop_table("deal_announcements")
    op.drop_table("deals")
    op.drop_table("subscriptions")
    op.drop_table("photos")
    op.drop_table("idempotency_keys")
    op.drop_table("devices")
    op.drop_table("zip_codes")
    op.drop_table("warehouses")
    op.drop_table("search_words")
    op.drop_table("cities")
    op.execute("DROP TYPE category, dealstatus, observationsource, photopurpose, votekind")
