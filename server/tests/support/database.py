from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, func, select, text

from tagdrop.shared.database import Base, db
from tagdrop.shared.settings import load_settings

SERVER_DIRECTORY = Path(__file__).parents[2]
# Loading these takes seconds, and no test changes their contents.
REFERENCE_TABLES = {"zip_codes", "cities"}


@contextmanager
def create_temporary_database(name):
    """Yield the URL of a new database on the server that DATABASE_URL names."""
    url = load_settings({})["DATABASE_URL"]
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield url.set(drivername="postgresql", database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def build_alembic_config(app):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"app": app})


def migrate(app):
    command.upgrade(build_alembic_config(app), "head")


def delete_all_rows():
    for table in reversed(Base.metadata.sorted_tables):
        if table.name not in REFERENCE_TABLES:
            db.session.execute(table.delete())
    db.session.commit()


def run_sql(statement, **parameters):
    """Run and commit `statement`, as an operator would at the console. Return its rows, if any."""
    result = db.session.execute(text(statement), parameters)
    rows = result.all() if result.returns_rows else None
    db.session.commit()
    return rows


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))
