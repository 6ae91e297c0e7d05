"""Index observations by price, for the lowest price of a receipt line."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_price_observations_lowest",
        "price_observations",
        ["warehouse_id", "item_number", "price", "deal_id"],
    )


def downgrade() -> None:
    op.drop_index("ix_price_observations_lowest")
