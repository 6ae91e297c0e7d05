"""Photo files in `MEDIA_DIRECTORY`, and the URLs that serve them."""

import os
from collections.abc import Iterable, Iterator
from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import ColumnElement, Text, cast

from tagdrop.modules.media.images import EncodedPhoto
from tagdrop.shared.authentication import parse_uuid
from tagdrop.shared.database import build_literal
from tagdrop.shared.threads import run_in_thread

URL_PREFIX = "/media/"
PHOTO_SUFFIX = ".jpg"
THUMBNAIL_SUFFIX = ".thumbnail.jpg"


def format_photo_url(photo_id: UUID) -> str:
    return f"{URL_PREFIX}{photo_id}{PHOTO_SUFFIX}"


def parse_photo_url(url: str) -> UUID | None:
    return parse_uuid(url.removeprefix(URL_PREFIX).removesuffix(PHOTO_SUFFIX))


def build_url_expression(photo_id: Any, suffix: str = PHOTO_SUFFIX) -> ColumnElement[str]:
    """Return the SQL expression of a photo's URL, which is null when `photo_id` is."""
    return build_literal(URL_PREFIX).concat(cast(photo_id, Text)).concat(build_literal(suffix))


def get_file_path(photo_id: UUID, suffix: str) -> Path:
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory / photo_id.hex[:2] / f"{photo_id}{suffix}"


def write_files(contents_by_path: dict[Path, bytes]) -> None:
    for path, content in contents_by_path.items():
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())


def save_files(photo_id: UUID, photo: EncodedPhoto) -> None:
    contents_by_path = {
        get_file_path(photo_id, PHOTO_SUFFIX): photo.full,
        get_file_path(photo_id, THUMBNAIL_SUFFIX): photo.thumbnail,
    }
    run_in_thread(write_files, contents_by_path)


def delete_files(photo_ids: Iterable[UUID]) -> None:
    for photo_id in photo_ids:
        for suffix in (PHOTO_SUFFIX, THUMBNAIL_SUFFIX):
            get_file_path(photo_id, suffix).unlink(missing_ok=True)


def list_stored_ids(modified_before: datetime) -> Iterator[set[UUID]]:
    """Yield the ids of the photos that have files, one subdirectory at a time."""
    for directory in current_app.config["MEDIA_DIRECTORY"].glob("[0-9a-f][0-9a-f]"):
        yield {
            photo_id
            for path in directory.glob(f"*{PHOTO_SUFFIX}")
            if (photo_id := parse_uuid(path.name.partition(".")[0]))
            and datetime.fromtimestamp(path.stat().st_mtime, UTC) < modified_before
        }
