from collections.abc import Mapping

from flask import Flask
from flask_cors import CORS

from tagdrop import health
from tagdrop.modules.alerts import routes as alert_routes
from tagdrop.modules.alerts.sockets import init_sockets
from tagdrop.modules.deals import routes as deal_routes
from tagdrop.modules.devices import routes as device_routes
from tagdrop.modules.media import routes as media_routes
from tagdrop.modules.observations import routes as observation_routes
from tagdrop.modules.receipts import routes as receipt_routes
from tagdrop.modules.search import routes as search_routes
from tagdrop.modules.shopping import routes as shopping_routes
from tagdrop.modules.warehouses import routes as warehouse_routes
from tagdrop.modules.watches import routes as watch_routes
from tagdrop.shared.authentication import authenticate_request
from tagdrop.shared.database import init_database
from tagdrop.shared.errors import register_error_handlers
from tagdrop.shared.jobs import init_celery
from tagdrop.shared.mail import mail
from tagdrop.shared.openapi import create_api
from tagdrop.shared.rate_limits import init_rate_limits
from tagdrop.shared.request_timeout import TimeLimitedFlask
from tagdrop.shared.settings import load_settings

BLUEPRINTS = [
    health.blueprint,
    warehouse_routes.blueprint,
    device_routes.blueprint,
    media_routes.blueprint,
    deal_routes.blueprint,
    observation_routes.blueprint,
    alert_routes.blueprint,
    watch_routes.blueprint,
    receipt_routes.blueprint,
    shopping_routes.blueprint,
    search_routes.blueprint,
]


def create_app(environment: Mapping[str, str] | None = None) -> Flask:
    """Build the application. `environment` overrides the process's environment variables."""
    app = TimeLimitedFlask("tagdrop", static_folder=None)
    app.config.update(load_settings(environment or {}))

    init_database(app)
    init_celery(app)
    init_sockets(app)
    mail.init_app(app)
    app.before_request(authenticate_request)
    init_rate_limits(app)
    if app.config["CORS_ORIGINS"]:
        CORS(app, expose_headers=["Retry-After"], max_age=3600)

    api = create_api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    return app
