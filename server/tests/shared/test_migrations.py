from uuid import uuid4

from alembic import command
from sqlalchemy import inspect

from tagdrop.shared.database import db
from tests.support.database import build_alembic_config, create_temporary_database


def test_downgrade_removes_everything_that_upgrade_creates(build_app):
    with create_temporary_database(f"tagdrop_test_{uuid4().hex[:12]}") as database_url:
        app = build_app(DATABASE_URL=database_url)
        command.upgrade(build_alembic_config(app), "head")

        command.downgrade(build_alembic_config(app), "base")

        with app.app_context():
            assert inspect(db.engine).get_table_names() == ["alembic_version"]
            assert inspect(db.engine).get_enums() == []
