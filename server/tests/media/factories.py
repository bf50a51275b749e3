from io import BytesIO

from PIL import Image

from tests.support.server import read_json


def create_image(size=(40, 30), image_format="JPEG", mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def post_file(person, site, content, file_name="photo.jpg", **fields):
    data = {"locationId": site.location_id, **fields}
    return person.post("/media", data=data, files={"file": (file_name, content)})


def upload_photo(person, site):
    """Return the path of a new, unattached photo."""
    return read_json(post_file(person, site, create_image()))["path"]
