from collections import defaultdict
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY

from tagdrop.modules.deals.models import WAREHOUSE_LEXEME_PREFIX, Deal
from tagdrop.modules.deals.queries import select_deal_fields
from tagdrop.modules.search.terms import Term, correct_terms, format_tsquery, parse_terms
from tagdrop.modules.warehouses.geography import Coordinates
from tagdrop.modules.warehouses.service import list_nearby_warehouses
from tagdrop.shared.database import Row, build_literal, fetch_rows

MAX_DEALS_PER_WAREHOUSE = 10

# Stems match "vacuums" to "vacuum", and prefixes match "vac" to it.
word_query = func.tsquery_or(
    func.to_tsquery(build_literal("english"), bindparam("stem_query", type_=Text)),
    func.to_tsquery(build_literal("simple"), bindparam("prefix_query", type_=Text)),
)
warehouse_query = cast(bindparam("warehouse_query", type_=Text), TSQUERY)
text_query = (
    select(func.tsquery_and(word_query, warehouse_query))
    # A query that PostgreSQL reduces to no words would otherwise match every deal in the area.
    .where(func.numnode(word_query) > build_literal(0))
    .scalar_subquery()
)
newest_first = (Deal.posted_at.desc(), Deal.id.desc())
matches = (
    select(
        Deal,
        func.row_number().over(partition_by=Deal.warehouse_id, order_by=newest_first).label("rank"),
    )
    .where(Deal.is_listed, Deal.search_vector.bool_op("@@")(text_query))
    .subquery()
)
SELECT_MATCHING_DEALS = (
    select(*select_deal_fields(matches.c))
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
    lexemes = [f"'{WAREHOUSE_LEXEME_PREFIX}{warehouse['id']}'" for warehouse in warehouses]
    parameters = {
        "device_id": device_id,
        "warehouse_query": " | ".join(lexemes),
        "stem_query": format_tsquery(terms, match_prefixes=False),
        "prefix_query": format_tsquery(terms, match_prefixes=True),
    }
    return fetch_rows(SELECT_MATCHING_DEALS, parameters)
