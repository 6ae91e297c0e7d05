"""Re-encodes an upload, which removes its metadata, and derives its thumbnail and BlurHash."""

import io
import math
from typing import NamedTuple

import blurhash
from PIL import Image, ImageOps

from tagdrop.shared.errors import ApiError, InvalidFieldsError
from tagdrop.shared.limits import MAX_PHOTO_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# The limit is an area, so that a long receipt stays wide enough to read.
MAX_STORED_PIXELS = 4_000_000
MAX_STORED_SIDE = 12_000
MAX_STORED_BYTES = 1_000_000
THUMBNAIL_SIZE = (480, 480)
MAX_THUMBNAIL_BYTES = 30_000
BLUR_HASH_SAMPLE_SIZE = 12
JPEG_QUALITIES = (82, 70, 55, 40, 25, 10)


class EncodedPhoto(NamedTuple):
    full: bytes
    thumbnail: bytes
    blur_hash: str


def encode_photo(content: bytes) -> EncodedPhoto:
    image = decode_image(content)
    full = encode_jpeg(image, MAX_STORED_BYTES)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedPhoto(full, encode_jpeg(image, MAX_THUMBNAIL_BYTES), compute_blur_hash(image))


def decode_image(content: bytes) -> Image.Image:
    """Return the image upright, in RGB and within the stored size."""
    try:
        image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        scale = min(
            math.sqrt(MAX_STORED_PIXELS / (image.width * image.height)),
            MAX_STORED_SIDE / max(image.size),
        )
        image.thumbnail((math.ceil(image.width * scale), math.ceil(image.height * scale)))
        return convert_to_rgb(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError:
        detail = f"The photo has more than {MAX_PHOTO_PIXELS:,} pixels."
        raise ApiError(413, "photo_too_large", detail) from None
    # Pillow's decoders raise many exception types for damaged data.
    except Exception:
        errors = {"file": ["This photo can't be read. Use a JPEG, PNG or WebP image."]}
        raise InvalidFieldsError(errors, "invalid_photo") from None


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return a copy with white behind any transparency, and with no metadata."""
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    source = image.convert("RGBA") if image.has_transparency_data else image
    result = Image.new("RGB", image.size, "white")
    result.paste(source, mask=source if source.mode == "RGBA" else None)
    return result


def encode_jpeg(image: Image.Image, max_bytes: int) -> bytes:
    """Encode at the highest quality that fits in `max_bytes`, or else at the lowest."""
    for quality in JPEG_QUALITIES:
        buffer = io.BytesIO()
        image.save(buffer, "JPEG", quality=quality)
        if buffer.tell() <= max_bytes:
            break
    return buffer.getvalue()


def compute_blur_hash(image: Image.Image) -> str:
    # The encoder is pure Python and holds the GIL, so the sample is as small as its output allows.
    sample = image.resize((BLUR_HASH_SAMPLE_SIZE, BLUR_HASH_SAMPLE_SIZE), Image.Resampling.BOX)
    indexes = range(BLUR_HASH_SAMPLE_SIZE)
    pixels = [[sample.getpixel((x, y)) for x in indexes] for y in indexes]
    return str(blurhash.encode(pixels, components_x=4, components_y=3))  # type: ignore[no-untyped-call]
