"""Sends requests generated from the OpenAPI file, and validates the responses against it."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.api.records import create_records, get_path_parameters
from tests.support.client import upload_photo

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def test_committed_document_matches_the_routes(app):
    output = app.test_cli_runner().invoke(args=["openapi", "print"]).output

    assert json.loads(output) == OPENAPI_DOCUMENT


def test_document_is_valid_openapi():
    assert schema.validate() is None


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_requests_get_documented_responses(app, client, warehouse, operation_id):
    method, path = OPERATIONS[operation_id]
    path_parameters = get_path_parameters(path, create_records(client, warehouse))
    # Random ids would stop every request at the first lookup.
    references = {"warehouseId": str(warehouse.id), "photoUrl": upload_photo(client).json["url"]}

    strategies = [schema[path][method].as_strategy(generation_mode=mode) for mode in GenerationMode]

    @settings(max_examples=25, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(st.one_of(strategies))
    def send_request(case):
        case.path_parameters = path_parameters
        for values in (case.query, case.body):
            if isinstance(values, dict):
                values.update({name: references[name] for name in references.keys() & values})
        with app.app_context():
            response = case.call(app=app, headers={"X-Device-Id": str(client.device_id)})
        case.validate_response(response, checks=CHECKS)

    send_request()
