import pytest

from tagdrop.modules.deals.models import DealStatus
from tests.support.factories import DealFactory, PhotoFactory, WarehouseFactory

ORIGIN = {"lat": 47.6, "lng": -122.33}
MILES_PER_DEGREE = 69.094


def search(client, query, **parameters):
    return client.get("/search", query_string={"q": query, **ORIGIN, **parameters})


def list_descriptions(client, query):
    results = search(client, query).json["items"]
    return [deal["description"] for result in results for deal in result["deals"]]


def create_deal_at_distance(miles, **values):
    warehouse = WarehouseFactory(lat=ORIGIN["lat"] + miles / MILES_PER_DEGREE)
    return DealFactory(warehouse=warehouse, **values)


@pytest.fixture
def _catalog(warehouse):
    DealFactory(warehouse=warehouse, item_number="1520884", description="Cordless vacuum")
    DealFactory(warehouse=warehouse, item_number="555", description="AA batteries, 40-pack")
    for description in ["Men's wool/cotton socks", "Can opener", "Café table", "HDMI cable"]:
        DealFactory(warehouse=warehouse, description=description)


@pytest.mark.usefixtures("_catalog")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("VACUUM", "Cordless vacuum"),
        ("vacuums", "Cordless vacuum"),
        ("vacum", "Cordless vacuum"),
        ("vaccum", "Cordless vacuum"),
        ("cordless vac", "Cordless vacuum"),
        ("vacuum cordles", "Cordless vacuum"),
        ("cordless vacum", "Cordless vacuum"),
        ("the vacuum", "Cordless vacuum"),
        ("1520884", "Cordless vacuum"),
        ("#1520884", "Cordless vacuum"),
        ("0555", "AA batteries, 40-pack"),
        ("battery 40 pack", "AA batteries, 40-pack"),
        ("mens socks", "Men's wool/cotton socks"),
        ("men\N{RIGHT SINGLE QUOTATION MARK}s cotton", "Men's wool/cotton socks"),
        ("can", "Can opener"),
        ("cafe", "Café table"),
        ("table", "Café table"),
    ],
)
def test_query_finds_exactly_the_intended_deal(client, query, expected):
    assert list_descriptions(client, query) == [expected]


@pytest.mark.usefixtures("_catalog")
@pytest.mark.parametrize(
    "query",
    ["%", "_", "'", '"', "\\", "%cuum", "!(x|y):*", "' OR 1=1 --", "cordless drill", "152088", "²"],
)
def test_query_without_a_literal_match_finds_nothing(client, query):
    assert list_descriptions(client, query) == []


def test_results_are_within_the_radius_and_nearest_first(client):
    for miles in (49.9, 50.1, 3, 20):
        create_deal_at_distance(miles)

    results = search(client, "vacuum", radius=50).json["items"]

    assert [result["distanceMiles"] for result in results] == [3, 20, 49.9]


def test_warehouse_without_a_match_is_omitted(client):
    deal = create_deal_at_distance(10)
    create_deal_at_distance(1, description="Camping tent")

    (result,) = search(client, "vacuum").json["items"]

    assert result["warehouse"]["id"] == str(deal.warehouse_id)


@pytest.mark.parametrize("status", [DealStatus.HIDDEN, DealStatus.SOLD_OUT])
def test_unlisted_deal_is_not_found(client, status):
    create_deal_at_distance(1, status=status)

    assert list_descriptions(client, "vacuum") == []


def test_each_warehouse_returns_its_10_newest_matches(client, warehouse):
    deals = DealFactory.create_batch(12, warehouse=warehouse, photo=PhotoFactory())

    (result,) = search(client, "vacuum").json["items"]

    assert [deal["id"] for deal in result["deals"]] == [str(deal.id) for deal in deals[:1:-1]]


def test_search_without_coordinates_starts_from_the_home_warehouse(client):
    home = WarehouseFactory(lat=40, lng=-100)
    DealFactory(warehouse=home)
    client.put("/me", json={"homeWarehouseId": str(home.id)})

    (result,) = client.get("/search?q=vacuum&radius=5").json["items"]

    assert result["distanceMiles"] == 0


def test_search_without_any_location_is_rejected(client):
    assert client.get("/search?q=vacuum").json["code"] == "location_required"


@pytest.mark.parametrize(
    ("field", "value"), [("radius", 50.1), ("radius", "nan"), ("lat", 91), ("q", "x" * 101)]
)
def test_parameter_out_of_range_is_rejected(client, field, value):
    assert list(search(client, "vacuum", **{field: value}).json["errors"]) == [field]


def test_query_count_does_not_depend_on_the_result_count(client, record_queries):
    for miles in range(5):
        create_deal_at_distance(miles)

    with record_queries() as statements:
        search(client, "vacuum")

    assert len(statements) <= 2
