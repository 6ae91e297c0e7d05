from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from marshmallow import ValidationError

from tagdrop.modules.deals.pricing import is_clearance_price
from tagdrop.shared.fields import Money, Text

cent_amounts = st.integers(0, 999_999)


def format_cents(cents):
    return f"{cents // 100}.{cents % 100:02}"


@given(cent_amounts)
def test_money_is_parsed_exactly(cents):
    assert Money().deserialize(format_cents(cents)) * 100 == cents


@given(cent_amounts, st.integers(0, 9))
def test_third_decimal_is_rejected(cents, digit):
    with pytest.raises(ValidationError):
        Money().deserialize(f"{format_cents(cents)}{digit}")


@pytest.mark.parametrize("value", ["14.97\n", "1e2", "NaN", "-0.00", "١٤.٩٧", "", 14.97])
def test_other_number_forms_are_rejected(value):
    with pytest.raises(ValidationError):
        Money().deserialize(value)


@given(st.integers(0, 9999))
def test_exactly_two_endings_are_clearance_prices(dollars):
    endings = [
        cents for cents in range(100) if is_clearance_price(Decimal(f"{dollars}.{cents:02}"))
    ]

    assert endings == [0, 97]


def test_text_is_trimmed_to_one_line():
    assert Text(max_length=20).deserialize(" Cordless \r\n vacuum\t") == "Cordless vacuum"
