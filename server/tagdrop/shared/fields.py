"""Field types shared by the API's schemas. The app shows their error messages to shoppers."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, validate

from tagdrop.shared.limits import MAX_PRICE

CENT = Decimal("0.01")
MONEY_PATTERN = r"[0-9]+(\.[0-9]{1,2})?"
MAX_ITEM_NUMBER_DIGITS = 8
# Control characters that are not whitespace, and surrogates, which PostgreSQL cannot store.
INVALID_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\ud800-\udfff]")
EARLIEST_CAPTURE_TIME = datetime(2000, 1, 1, tzinfo=UTC)


class Money(fields.Field[Decimal]):
    """A dollar amount as a string. More than two decimals are rejected, never rounded."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.metadata = {**self.metadata, "pattern": f"^{MONEY_PATTERN}$"}

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Decimal:
        if not isinstance(value, str) or not re.fullmatch(MONEY_PATTERN, value):
            raise ValidationError("Enter a price such as 14.97.")
        if Decimal(value) > MAX_PRICE:
            raise ValidationError(f"Enter a price up to {MAX_PRICE:,}.")
        return Decimal(value).quantize(CENT)

    def _serialize(self, value: Decimal | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{value:.2f}"


class Text(fields.String):
    """One line of text. Whitespace is trimmed and collapsed before the length is checked."""

    def __init__(self, *, min_length: int = 1, max_length: int, **options: Any) -> None:
        length = validate.Length(min_length, max_length, error="Use {min} to {max} characters.")
        super().__init__(validate=length, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if INVALID_CHARACTERS.search(text):
            raise ValidationError("This contains a character that can't be saved.")
        return " ".join(text.split())


class ItemNumber(fields.String):
    """An item number. It loads without leading zeros, so that 0555 and 555 are the same item."""

    def __init__(self, *, min_digits: int = 1, **options: Any) -> None:
        self.min_digits = min_digits
        self.pattern = f"[0-9]{{{min_digits},{MAX_ITEM_NUMBER_DIGITS}}}"
        super().__init__(**options)
        self.metadata = {**self.metadata, "pattern": f"^{self.pattern}$"}

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        if not isinstance(value, str) or not re.fullmatch(self.pattern, value):
            raise ValidationError(f"Enter {self.min_digits} to {MAX_ITEM_NUMBER_DIGITS} digits.")
        return normalize_item_number(value)


class CaptureTime(fields.AwareDateTime):
    """When the shopper saw a price, by the phone's clock."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        captured_at = super()._deserialize(value, *args, **kwargs)
        if captured_at < EARLIEST_CAPTURE_TIME:
            raise ValidationError("This date is too far in the past. Check your phone's clock.")
        return captured_at


def normalize_item_number(digits: str) -> str:
    return digits.lstrip("0") or "0"
