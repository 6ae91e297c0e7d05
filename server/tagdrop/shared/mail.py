from flask import current_app
from flask_mail import Mail

mail = Mail()


def is_mail_configured() -> bool:
    return bool(current_app.config["MAIL_SERVER"] and current_app.config["OPERATOR_EMAIL"])
