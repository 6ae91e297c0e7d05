from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base


class SearchWord(Base):
    """A word that occurs in a deal's description. A trigger on `deals` inserts it."""

    __tablename__ = "search_words"
    # Serves spelling correction.
    __table_args__ = (
        Index(
            "ix_search_words_trigrams",
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
    )

    word: Mapped[str] = mapped_column(primary_key=True)
