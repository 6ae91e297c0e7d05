from pathlib import Path
from typing import Any

import click
from flask import Response

from tagdrop.modules.warehouses import importer, lookup, service
from tagdrop.modules.warehouses.geography import Coordinates
from tagdrop.modules.warehouses.import_files import InvalidFileError
from tagdrop.modules.warehouses.schemas import WarehousePageSchema, WarehouseQuerySchema
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.database import db
from tagdrop.shared.pagination import build_single_page
from tagdrop.shared.serialization import build_response

blueprint = Blueprint("warehouses", __name__)


@blueprint.get("/warehouses")
@blueprint.arguments(WarehouseQuerySchema, location="query")
@blueprint.response(200, WarehousePageSchema)
def list_warehouses(query: dict[str, Any]) -> Response:
    """List the warehouses that match `q`, else those near `lat` and `lng`, else all."""
    if query.get("q"):
        warehouses = lookup.find_warehouses(query["q"])
    elif "lat" in query:
        origin = Coordinates(query["lat"], query["lng"])
        warehouses = service.list_nearby_warehouses(origin, query.get("radius"))
    else:
        warehouses = service.list_all_warehouses()
    return build_response(build_single_page(warehouses))


@blueprint.cli.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_warehouses(file: Path) -> None:
    """Insert or update warehouses by number, from CSV or All the Places GeoJSON."""
    try:
        summary = importer.import_warehouses(file)
    except InvalidFileError as error:
        raise click.ClickException(f"nothing was imported from {file.name}:\n{error}") from None
    db.session.commit()
    for warning in summary.warnings:
        click.echo(warning, err=True)
    noun = "warehouse" if summary.imported_count == 1 else "warehouses"
    click.echo(f"Imported {summary.imported_count} {noun}.")
