"""Demo photos, cropped from the drawings that the preview's fake camera returns."""

import json
from base64 import b64decode
from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from crewmark.context import RequestContext
from crewmark.media.images import EncodedPhoto, encode_jpeg, encode_photo
from crewmark.media.models import MediaKind
from crewmark.media.schemas import PhotoSize
from crewmark.media.storage import get_file_path
from crewmark.media.uploads import insert_media
from dev.demo.business import Demo

DRAWINGS_PATH = Path(__file__).parents[3] / "dev" / "adapters" / "samples" / "photos.json"

# The drawing, the crop box and whether it is mirrored.
SCENES = {
    "espresso_machine": ("coffee-machine", (0, 0, 800, 600), False),
    "steam_wand": ("coffee-machine", (240, 110, 800, 530), True),
    "clean_counter": ("counter", (0, 0, 800, 600), False),
    "pastry_case": ("counter", (0, 200, 440, 530), False),
    "fridge": ("fridge-shelf", (0, 0, 800, 600), False),
}


@cache
def render_scene(scene: str) -> EncodedPhoto:
    drawing_name, crop_box, is_mirrored = SCENES[scene]
    drawing = json.loads(DRAWINGS_PATH.read_bytes())[drawing_name]
    image = Image.open(BytesIO(b64decode(drawing["base64"]))).crop(crop_box)
    return encode_photo(encode_jpeg(ImageOps.mirror(image) if is_mirrored else image))


def upload_demo_photo(demo: Demo, context: RequestContext, location_id: str, scene: str) -> str:
    """Return the path of a new photo that the caller of `context` can attach."""
    path = insert_media(context, location_id, MediaKind.PHOTO)
    photo = render_scene(scene)
    for size, content in ((PhotoSize.FULL, photo.full), (PhotoSize.THUMBNAIL, photo.thumbnail)):
        file_path = get_file_path(demo.settings.media_directory, path, size)
        file_path.parent.mkdir(parents=True, exist_ok=True)
        file_path.write_bytes(content)
    return path
