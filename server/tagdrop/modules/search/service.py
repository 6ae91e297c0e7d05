from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, func, select

from tagdrop.modules.deals.models import Deal
from tagdrop.modules.deals.queries import select_deal_fields
from tagdrop.modules.search.terms import Term, correct_terms, format_tsquery, parse_terms
from tagdrop.modules.warehouses.geography import Coordinates
from tagdrop.modules.warehouses.service import list_nearby_warehouses
from tagdrop.shared.database import Row, build_literal, fetch_rows

MAX_DEALS_PER_WAREHOUSE = 10

# Stems match "vacuums" to "vacuum", and prefixes match "vac" to it.
text_query = select(
    func.to_tsquery(build_literal("english"), bindparam("stem_query", type_=Text)).op("||")(
        func.to_tsquery(build_literal("simple"), bindparam("prefix_query", type_=Text))
    )
).scalar_subquery()
newest_first = (Deal.posted_at.desc(), Deal.id.desc())
matches = (
    select(
        Deal.id,
        func.row_number().over(partition_by=Deal.warehouse_id, order_by=newest_first).label("rank"),
    )
    .where(
        Deal.is_listed,
        Deal.warehouse_id == any_(bindparam("warehouse_ids", type_=ARRAY(Uuid))),
        Deal.search_vector.bool_op("@@")(text_query),
    )
    .subquery()
)
SELECT_MATCHING_DEALS = (
    select(*select_deal_fields())
    .join(matches, matches.c.id == Deal.id)
    .where(matches.c.rank <= build_literal(MAX_DEALS_PER_WAREHOUSE))
    .order_by(matches.c.rank)
)


def search_deals(device_id: UUID, query: str, origin: Coordinates, radius: float) -> list[Row]:
    """Return the matching deals within `radius` miles, grouped by warehouse, nearest first."""
    terms = parse_terms(query)
    warehouses = list_nearby_warehouses(origin, radius) if terms else []
    if not warehouses:
        return []
    deals = find_deals(device_id, terms, warehouses)
    if not deals and (corrected_terms := correct_terms(terms)) != terms:
        deals = find_deals(device_id, corrected_terms, warehouses)

    deals_by_warehouse = defaultdict(list)
    for deal in deals:
        deals_by_warehouse[deal["warehouseId"]].append(deal)
    return [
        {
            "warehouse": warehouse,
            "distanceMiles": warehouse["distanceMiles"],
            "deals": deals_by_warehouse[warehouse["id"]],
        }
        for warehouse in warehouses
        if warehouse["id"] in deals_by_warehouse
    ]


def find_deals(device_id: UUID, terms: list[Term], warehouses: list[Row]) -> list[Row]:
    parameters = {
        "device_id": device_id,
        "warehouse_ids": [warehouse["id"] for warehouse in warehouses],
        "stem_query": format_tsquery(terms, match_prefixes=False),
        "prefix_query": format_tsquery(terms, match_prefixes=True),
    }
    return fetch_rows(SELECT_MATCHING_DEALS, parameters)
