from alembic import context

from tagdrop import create_app
from tagdrop.shared.database import Base, db

# A program that runs Alembic can pass its own application, with other settings.
app = context.config.attributes.get("app") or create_app()

with app.app_context(), db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
