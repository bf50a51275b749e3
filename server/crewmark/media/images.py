"""Turns an uploaded image into an upright JPEG without metadata, and a thumbnail."""

from io import BytesIO
from typing import NamedTuple

from PIL import ExifTags, Image, ImageOps

from crewmark.errors import TooLargeError, UnprocessableError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 640
JPEG_QUALITY = 82


class EncodedPhoto(NamedTuple):
    full: bytes
    thumbnail: bytes


def encode_photo(content: bytes) -> EncodedPhoto:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError:
        message = f"file exceeds {MAX_PIXEL_COUNT} pixels."
        raise TooLargeError("image_too_large", message) from None
    # Pillow reports a damaged file with any of these.
    except (OSError, SyntaxError, ValueError):
        message = f"file is not a complete image in one of {', '.join(ACCEPTED_FORMATS)}."
        raise UnprocessableError("invalid_image", message) from None
    full = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedPhoto(full, encode_jpeg(image))


def decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        source.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        pixels = source.convert("RGBA")
    # A new image inherits no metadata, and puts white behind transparent pixels.
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    # On `source`, exif_transpose would rewrite every EXIF tag, and fail on a malformed one.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
