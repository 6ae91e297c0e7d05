"""Turns a shopper's query into PostgreSQL text search terms, and corrects their spelling."""

import re

from sqlalchemy import ARRAY, Text, bindparam, case, func, select

from tagdrop.modules.search.models import SearchWord
from tagdrop.shared.database import fetch_rows
from tagdrop.shared.fields import normalize_item_number

# A term lists alternative spellings of one word. A deal must match every term.
Term = list[str]

MAX_TERM_COUNT = 10
MIN_CORRECTABLE_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 6

typed_words = func.unnest(bindparam("words", type_=ARRAY(Text))).table_valued("typed")
typed_word = typed_words.render_derived().c.typed
edit_distance = func.levenshtein(SearchWord.word, typed_word)
max_edit_distance = case((func.length(typed_word) >= MIN_LENGTH_FOR_TWO_EDITS, 2), else_=1)
closest_words = (
    select(SearchWord.word)
    .where(SearchWord.word.bool_op("%")(typed_word), edit_distance <= max_edit_distance)
    .correlate_except(SearchWord)
    .order_by(edit_distance)
    .fetch(1, with_ties=True)
    .scalar_subquery()
)
SELECT_CORRECTIONS = select(typed_word, func.array(closest_words).label("corrections"))


def parse_terms(query: str) -> list[Term]:
    """Split `query` into words. Only letters and digits remain, so none is a search operator."""
    words = re.findall(r"[^\W_]+", query.lower())[:MAX_TERM_COUNT]
    return [[word, normalize_item_number(word)] if word.isdigit() else [word] for word in words]


def correct_terms(terms: list[Term]) -> list[Term]:
    """Add to each term the closest words that deals use, unless deals use the word itself."""
    words = [word for word, *_ in terms if word.isalpha() and len(word) >= MIN_CORRECTABLE_LENGTH]
    rows = fetch_rows(SELECT_CORRECTIONS, {"words": words}) if words else []
    corrections = {row["typed"]: row["corrections"] for row in rows}
    return [
        term + [word for word in corrections.get(term[0], []) if word not in term] for term in terms
    ]


def format_tsquery(terms: list[Term], *, match_prefixes: bool) -> str:
    def format_word(word: str) -> str:
        # A number is an item number or a size, which must match exactly.
        return f"'{word}':*" if match_prefixes and not word.isdigit() else f"'{word}'"

    return " & ".join(f"({' | '.join(map(format_word, term))})" for term in terms)
