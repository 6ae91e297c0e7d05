import pytest

from tests.support.factories import WarehouseFactory

pytestmark = pytest.mark.usefixtures("postal_data")


@pytest.fixture(autouse=True)
def _warehouses():
    for number, name, city, region, lat, lng in [
        (11, "Harbor", "Seattle", "WA", 47.56, -122.33),
        (12, "Kirkland", "Kirkland", "WA", 47.68, -122.18),
        (13, "Portland", "Portland", "OR", 45.56, -122.52),
        (14, "Scarborough", "Scarborough", "ME", 43.6, -70.35),
        (1500, "Saint Louis", "Saint Louis", "MO", 38.52, -90.33),
    ]:
        WarehouseFactory(number=number, name=name, city=city, region=region, lat=lat, lng=lng)


def list_warehouses(client, **query):
    return client.get("/warehouses", query_string=query).json["items"]


def test_no_parameters_list_all_without_distances(client):
    assert [item["distanceMiles"] for item in list_warehouses(client)] == [None] * 5


def test_coordinates_list_the_nearest_first(client):
    warehouses = list_warehouses(client, lat=45.5, lng=-122.6)

    assert [item["number"] for item in warehouses] == [13, 11, 12, 1500, 14]


def test_distance_is_the_great_circle_distance(client):
    (_, farther) = list_warehouses(client, lat=47.56, lng=-122.33, radius=25)

    assert farther["distanceMiles"] == 10.84


def test_antipode_has_a_distance(client):
    farthest = list_warehouses(client, lat=-47.56, lng=57.67)[-1]

    assert farthest["distanceMiles"] == pytest.approx(12437, abs=1)


def test_latitude_without_longitude_is_rejected(client):
    assert list(client.get("/warehouses?lat=47").json["errors"]) == ["lng"]


@pytest.mark.parametrize(
    ("query", "expected_number"),
    [
        ("98101", 11),
        (" 98101-1234 ", 11),
        ("981011234", 11),
        ("Seattle, WA 98101", 11),
        ("981", 11),
        ("04101", 14),
        ("seattle", 11),
        ("seat", 11),
        ("Redmond, WA", 12),
        ("Portland", 13),
        ("portland me", 14),
        ("Portland, Maine", 14),
        ("St. Louis", 1500),
        ("st louis, mo", 1500),
        ("Washington, D.C.", 14),
        ("Beaverto", 13),
        ("Oregon", 13),
        ("1500", 1500),
        ("#12", 12),
    ],
)
def test_query_finds_the_expected_warehouse_first(client, query, expected_number):
    assert list_warehouses(client, q=query)[0]["number"] == expected_number


@pytest.mark.parametrize("query", ["Harbor", "harb"])
def test_warehouse_name_wins_over_a_distant_town_of_that_name(client, query):
    assert list_warehouses(client, q=query)[0]["number"] == 11


@pytest.mark.parametrize("query", ["00000", "%", "_", "'", ",", "Qwxz", "東京"])
def test_unknown_location_finds_nothing(client, query):
    assert list_warehouses(client, q=query) == []


def test_nearby_list_takes_one_query(client, record_queries):
    with record_queries() as statements:
        list_warehouses(client, lat=47.6, lng=-122.3, radius=50)

    assert len(statements) == 1


def test_warehouse_city_wins_over_a_larger_namesake_without_a_warehouse(client):
    WarehouseFactory(number=15, city="Springfield", region="VA", lat=38.75, lng=-77.19)

    assert list_warehouses(client, q="Springfield")[0]["number"] == 15
