"""The operations of the committed OpenAPI file."""

import json

from tests.support.database import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text())
# (method, path template) by operationId
OPERATIONS = {
    operation["operationId"]: (method.upper(), path)
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in path_item.items()
    if method != "parameters"
}
