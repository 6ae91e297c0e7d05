import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tagdrop.modules.warehouses import importer
from tagdrop.modules.warehouses.import_files import InvalidFileError, read_csv
from tagdrop.modules.warehouses.models import Warehouse, ZipCode
from tests.support.database import count_rows, run_sql
from tests.support.factories import WarehouseFactory

HEADER = "number,street,city,region,lat,lng\n"
SEATTLE_ROW = "1201,10 4TH AVE NE,SEATTLE,WA,47.61,-122.33\n"
SEATTLE = (1201, "Seattle", "10 4th Ave NE", "Seattle", "WA", 47.61, -122.33, "America/Los_Angeles")


@pytest.fixture
def import_file(app, tmp_path):
    def run_command(content, encoding="utf-8"):
        path = tmp_path / "warehouses"
        path.write_bytes(content.encode(encoding))
        return app.test_cli_runner().invoke(args=["warehouses", "import", str(path)])

    return run_command


@pytest.fixture
def _skip_postal_tables(monkeypatch):
    monkeypatch.setattr(importer, "store_postal_data", lambda: None)


def list_warehouses():
    columns = ", ".join(importer.WarehouseRecord._fields)
    return run_sql(f"SELECT {columns} FROM warehouses ORDER BY number")


def format_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features})


def build_feature(properties, coordinates=(-104.99, 39.74)):
    geometry = coordinates and {"type": "Point", "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def test_import_stores_warehouses_and_zip_codes(import_file):
    result = import_file(HEADER + SEATTLE_ROW)

    assert result.output == "Imported 1 warehouse.\n"
    assert list_warehouses() == [SEATTLE]
    assert count_rows(ZipCode) > 40_000


@pytest.mark.usefixtures("_skip_postal_tables")
class TestCsv:
    @pytest.mark.parametrize(
        "content",
        [
            "\ufeff" + (HEADER + SEATTLE_ROW).replace("\n", "\r\n"),
            (HEADER + SEATTLE_ROW).replace(",", "\t"),
            (HEADER + SEATTLE_ROW).replace(",", ";").replace(".", ","),
            (HEADER + SEATTLE_ROW).replace(",", " , "),
            "Our warehouses,,,\n\n" + HEADER + ",,,,,\n" + SEATTLE_ROW + "\n\n",
            "Number,Address,City,State,Latitude,Longitude,Notes\n" + SEATTLE_ROW,
            HEADER + SEATTLE_ROW.replace("1201", '"1,201"').replace("WA", "Washington"),
            HEADER + SEATTLE_ROW + SEATTLE_ROW,
        ],
        ids=[
            "byte order mark",
            "tabs",
            "semicolons and decimal commas",
            "padding",
            "title and blank rows",
            "other header names",
            "formatted values",
            "repeated row",
        ],
    )
    def test_spreadsheet_forms_give_the_same_result(self, import_file, content):
        import_file(content)

        assert list_warehouses() == [SEATTLE]

    def test_missing_values_come_from_the_nearest_zip_code(self, import_file):
        import_file("number,lat,lng\n7,33.45,-112.07\n")

        assert list_warehouses() == [
            (7, "Phoenix", None, "Phoenix", "AZ", 33.45, -112.07, "America/Phoenix")
        ]

    def test_names_in_one_city_are_distinct(self, import_file):
        import_file(
            HEADER
            + "1,10 OAK ST STE 5,SEATTLE,WA,47.6,-122.3\n"
            + "2,20 ELM ST,SEATTLE,WA,47.6,-122.3\n"
            + "3,20 ELM ST,SEATTLE,WA,47.6,-122.3\n"
        )

        names = [warehouse.name for warehouse in list_warehouses()]
        assert names == ["Seattle (Oak St)", "Seattle #2", "Seattle #3"]

    def test_import_updates_by_number_and_keeps_the_id(self, import_file):
        warehouse_id = WarehouseFactory(number=1201, city="Old name").id

        import_file(HEADER + SEATTLE_ROW)

        assert run_sql("SELECT id, city FROM warehouses") == [(warehouse_id, "Seattle")]

    @pytest.mark.parametrize(
        ("row", "expected_message"),
        [
            ("x,A ST,SEATTLE,WA,47.6,-122.3", "number 'x' is not a whole number"),
            ("2,A ST,SEATTLE,WA,,-122.3", "lat is missing"),
            ("2,A ST,SEATTLE,WA,nan,-122.3", "lat 'nan' is not between"),
            ("2,A ST,SEATTLE,WA,-122.3,47.6", "lat '-122.3' is not between"),
            ("2,A ST,SEATTLE,WA,47.6,122.3", "lat 47.6, lng 122.3 is not near a US ZIP code"),
            ("2,A ST,SEATTLE,XX,47.6,-122.3", "region 'XX' is not a US state"),
            ("2,A ST, STE 1,SEATTLE,WA,47.6,-122.3", "7 values for 6 columns"),
            ('2,"A ST,SEATTLE,WA,47.6,-122.3', "unexpected end of data"),
            ("1201,A ST,SEATTLE,WA,47.6,-122.3", "number 1201 is repeated with different values"),
        ],
    )
    def test_bad_row_is_reported_and_nothing_is_written(self, import_file, row, expected_message):
        result = import_file(HEADER + SEATTLE_ROW + "\n" + row)

        assert result.exit_code == 1
        assert f"line 4: {expected_message}" in result.output
        assert count_rows(Warehouse) == 0

    @pytest.mark.parametrize(
        ("content", "encoding", "expected_message"),
        [
            (SEATTLE_ROW, "utf-8", "no header row"),
            (HEADER, "utf-8", "no US warehouses"),
            ("number,lat,latitude,lng\n", "utf-8", "several columns mean lat"),
            (HEADER + SEATTLE_ROW, "utf-16", "save the file as UTF-8"),
            ('{"features": 3}', "utf-8", "expected a GeoJSON FeatureCollection"),
        ],
    )
    def test_unusable_file_names_the_cause(self, import_file, content, encoding, expected_message):
        assert expected_message in import_file(content, encoding).output


@pytest.mark.usefixtures("_skip_postal_tables")
class TestGeoJson:
    def test_feature_properties_are_imported(self, import_file):
        properties = {
            "ref": "42",
            "name": "Brand name",
            "branch": "Downtown",
            "addr:street_address": "1 Main St",
            "addr:city": "Denver",
        }

        import_file(format_geojson(build_feature(properties)))

        assert list_warehouses() == [
            (42, "Downtown", "1 Main St", "Denver", "CO", 39.74, -104.99, "America/Denver")
        ]

    def test_features_abroad_are_skipped(self, import_file):
        result = import_file(
            format_geojson(
                build_feature({"ref": "1"}),
                build_feature({"ref": "2", "addr:country": "CA"}, (-123.1, 49.2)),
                build_feature({"ref": "3"}, (139.7, 35.7)),
                build_feature({"ref": "4", "addr:state": "ON"}, (-83.0, 42.3)),
            )
        )

        assert [warehouse.number for warehouse in list_warehouses()] == [1]
        assert "feature 2: skipped, because it is outside the United States" in result.output

    def test_feature_without_geometry_is_located_at_its_zip_code(self, import_file):
        import_file(
            format_geojson(build_feature({"ref": "1", "addr:postcode": "80202-1000"}, None))
        )

        assert list_warehouses()[0].city == "Denver"

    def test_us_feature_without_any_location_is_reported(self, import_file):
        result = import_file(
            format_geojson(build_feature({"ref": "1", "addr:country": "US"}, None))
        )

        assert "feature 1: lat is missing" in result.output


@given(st.text(alphabet='0123456789,;"\n -.WAx\x01', max_size=80))
def test_arbitrary_rows_are_parsed_or_reported_by_line(text):
    try:
        importer.parse_rows(read_csv(HEADER + SEATTLE_ROW + text))
    except InvalidFileError as error:
        messages = str(error).splitlines()
    else:
        messages = []

    assert all(message.startswith("line ") for message in messages)
