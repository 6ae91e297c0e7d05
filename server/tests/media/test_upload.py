import io
import random

import blurhash
import pytest
from PIL import ExifTags, Image

from tagdrop.modules.media import service
from tagdrop.modules.media.models import Photo
from tagdrop.shared.limits import MAX_PHOTO_BYTES
from tests.support.client import encode_image, upload_photo
from tests.support.database import count_rows


def create_noise_image(size):
    return Image.frombytes("RGB", size, random.Random(1).randbytes(size[0] * size[1] * 3))


def store_image(client, content):
    return Image.open(io.BytesIO(client.get(upload_photo(client, content).json["url"]).data))


def test_blur_hash_decodes_to_the_photo_color(client):
    response = upload_photo(client, encode_image(Image.new("RGB", (40, 40), (200, 30, 30))))

    assert response.status_code == 201
    center_pixel = blurhash.decode(response.json["blurHash"], 8, 8)[4][4]
    assert center_pixel == pytest.approx([200, 30, 30], abs=25)


def test_photo_is_stored_upright(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert store_image(client, encode_image(Image.new("RGB", (60, 40)), exif=exif)).size == (40, 60)


def test_photo_is_stored_without_metadata(client):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = "private"
    content = encode_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")

    stored_content = client.get(upload_photo(client, content).json["url"]).data

    assert b"private" in content
    assert b"private" not in stored_content


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("LA", (0, 0), "PNG", 255),
        ("I;16", 32768, "PNG", 128),
        ("L", 128, "JPEG", 128),
        ("CMYK", (0, 0, 0, 0), "JPEG", 255),
        ("RGB", (128, 128, 128), "WEBP", 128),
    ],
)
def test_color_modes_become_rgb_jpeg(client, mode, color, image_format, expected_level):
    image = store_image(client, encode_image(Image.new(mode, (16, 16), color), image_format))

    assert image.format == "JPEG"
    assert image.getpixel((8, 8)) == pytest.approx((expected_level,) * 3, abs=3)


def test_long_receipt_keeps_its_resolution(client):
    assert store_image(client, encode_image(Image.new("RGB", (600, 6000)))).size == (600, 6000)


def test_large_photo_is_reduced_to_four_megapixels(client):
    assert store_image(client, encode_image(Image.new("L", (4000, 4000)))).size == (2000, 2000)


def test_thumbnail_of_a_detailed_photo_fits_in_30_kb(client):
    url = upload_photo(client, encode_image(create_noise_image((480, 480)))).json["url"]

    response = client.get(url.replace(".jpg", ".thumbnail.jpg"))

    assert response.content_type == "image/jpeg"
    assert len(response.data) <= 30_000


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(create_noise_image((64, 64)))[:-500],
        encode_image(create_noise_image((64, 64)), "PNG")[:-500],
        encode_image(image_format="TIFF"),
    ],
    ids=["empty", "text", "truncated JPEG", "truncated PNG", "unsupported format"],
)
def test_unreadable_file_is_rejected(client, content):
    response = upload_photo(client, content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_photo")
    assert count_rows(Photo) == 0


def test_missing_file_is_rejected(client):
    assert list(client.post("/media", data={"file": "text"}).json["errors"]) == ["file"]


def test_photo_above_the_byte_limit_is_rejected(client):
    assert upload_photo(client, bytes(MAX_PHOTO_BYTES + 1)).status_code == 413


def test_photo_above_the_json_limit_is_accepted(client):
    content = encode_image(create_noise_image((700, 700)), "PNG")

    assert upload_photo(client, content).status_code == 201


def test_photo_above_the_pixel_limit_is_rejected(client):
    response = upload_photo(client, encode_image(Image.new("1", (8000, 8000)), "PNG"))

    assert (response.status_code, response.json["code"]) == (413, "photo_too_large")


def test_unused_photos_are_limited_per_device(client, other_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_UNUSED_PHOTOS_PER_DEVICE", 1)
    upload_photo(client)

    assert upload_photo(client).json["code"] == "record_limit_reached"
    assert upload_photo(other_client).status_code == 201
