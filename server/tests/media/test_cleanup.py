import os

from tagdrop.modules.media import tasks
from tests.support.client import build_key_header, post_deal, upload_photo
from tests.support.database import run_sql
from tests.support.factories import get_past_time


def list_files(app):
    return list(app.config["MEDIA_DIRECTORY"].rglob("*.jpg"))


def run_cleanup_after(app, days):
    run_sql("UPDATE photos SET created_at = :time", time=get_past_time(days=days))
    modified_at = get_past_time(days=days).timestamp()
    for path in list_files(app):
        os.utime(path, (modified_at, modified_at))
    tasks.delete_unused_photos.run()


def test_old_unused_photo_is_deleted(app, client, warehouse):
    url = upload_photo(client).json["url"]

    run_cleanup_after(app, days=8)

    assert list_files(app) == []
    assert post_deal(client, warehouse, photoUrl=url).json["code"] == "photo_not_found"


def test_recent_unused_photo_is_kept(app, client):
    url = upload_photo(client).json["url"]

    run_cleanup_after(app, days=6)

    assert client.get(url).status_code == 200


def test_deal_photo_is_kept(app, client, warehouse):
    url = post_deal(client, warehouse).json["photoUrl"]

    run_cleanup_after(app, days=400)

    assert client.get(url).status_code == 200


def test_upload_retried_with_its_old_key_stores_the_photo_again(app, client, warehouse):
    headers = build_key_header()
    upload_photo(client, headers=headers)
    run_cleanup_after(app, days=30)

    url = upload_photo(client, headers=headers).json["url"]

    assert post_deal(client, warehouse, photoUrl=url).status_code == 201


def test_old_files_without_a_row_are_deleted(app, client):
    upload_photo(client)
    run_sql("DELETE FROM photos")

    run_cleanup_after(app, days=2)

    assert list_files(app) == []


def test_files_of_an_uncommitted_upload_are_kept(app, client):
    upload_photo(client)
    run_sql("DELETE FROM photos")

    run_cleanup_after(app, days=0)

    assert len(list_files(app)) == 2
