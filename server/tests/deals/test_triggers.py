import random

import pytest

from tests.support.database import run_sql
from tests.support.factories import DealFactory, PhotoFactory, WarehouseFactory

EDITS = [
    "UPDATE deals SET status = 'hidden'",
    "UPDATE deals SET status = 'active'",
    "UPDATE deals SET status = 'sold_out'",
    "UPDATE deals SET last_confirmed_at = clock_timestamp()",
    "UPDATE deals SET item_number = '1000'",
    "DELETE FROM deals",
]
EXPECTED_LISTED_IDS = """
    SELECT id FROM (
        SELECT DISTINCT ON (warehouse_id, item_number) id, status FROM deals
        WHERE status <> 'hidden' ORDER BY warehouse_id, item_number, last_confirmed_at DESC
    ) AS current_deals WHERE status = 'active' ORDER BY id
"""
MISCOUNTED_WAREHOUSES = """
    SELECT id FROM warehouses WHERE active_deal_count <>
        (SELECT count(*) FROM deals WHERE warehouse_id = warehouses.id AND is_listed)
"""


@pytest.mark.parametrize("seed", range(3))
def test_derived_columns_follow_random_sql_edits(seed):
    generator = random.Random(seed)
    warehouses, photo = WarehouseFactory.create_batch(2), PhotoFactory()
    deal_ids = [
        DealFactory(
            warehouse=generator.choice(warehouses),
            photo=photo,
            item_number=generator.choice(["1000", "2000", "3000"]),
            confirmed_days_ago=generator.uniform(0, 10),
        ).id
        for _ in range(20)
    ]

    for _ in range(25):
        run_sql(
            f"{generator.choice(EDITS)} WHERE id = ANY(:ids)", ids=generator.sample(deal_ids, 3)
        )

        listed_ids = run_sql("SELECT id FROM deals WHERE is_listed ORDER BY id")
        assert listed_ids == run_sql(EXPECTED_LISTED_IDS)
        assert run_sql(MISCOUNTED_WAREHOUSES) == []
