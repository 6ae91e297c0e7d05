import pytest

from tagdrop.shared.settings import DEFAULTS, load_settings
from tests.support.database import SERVER_DIRECTORY


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_uses_psycopg(scheme):
    url = load_settings({"DATABASE_URL": f"{scheme}://db/tagdrop"})["DATABASE_URL"]

    assert str(url) == "postgresql+psycopg://db/tagdrop"


def test_empty_variable_takes_its_default():
    assert load_settings({"RATELIMIT_ENABLED": ""})["RATELIMIT_ENABLED"] is True


@pytest.mark.parametrize(
    ("name", "value"),
    [("CLAIM_WINDOW_DAYS", "0"), ("RATELIMIT_ENABLED", "maybe"), ("TRUSTED_PROXIES", "proxy")],
)
def test_invalid_value_names_its_variable(name, value):
    with pytest.raises(ValueError, match=name):
        load_settings({name: value})


def test_example_file_lists_every_variable():
    example = (SERVER_DIRECTORY.parent / ".env.example").read_text()

    assert [name for name in DEFAULTS if f"\n{name}=" not in example] == []
