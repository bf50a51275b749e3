import errno
import os
from io import BytesIO
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image

from tests.media.factories import create_image, post_file, upload_photo
from tests.support.server import read_error, read_json

MEBIBYTE = 1024 * 1024


def upload_and_open(person, site, content, **params):
    path = read_json(post_file(person, site, content))["path"]
    response = person.get(f"/media/{path}", params=params)
    assert response.headers["content-type"] == "image/jpeg"
    return Image.open(BytesIO(response.content))


def test_scales_a_large_photo_down_to_1600_pixels(site, staff):
    assert upload_and_open(staff, site, create_image((3200, 2400))).size == (1600, 1200)


def test_does_not_enlarge_a_small_photo(site, staff):
    assert upload_and_open(staff, site, create_image((40, 30))).size == (40, 30)


def test_serves_a_thumbnail(site, staff):
    image = upload_and_open(staff, site, create_image((1600, 1200)), size="thumbnail")
    assert image.size == (640, 480)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((40, 30), (30, 40)), ((3200, 2400), (1200, 1600))]
)
def test_rotates_a_photo_upright(site, staff, size, expected_size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert upload_and_open(staff, site, create_image(size, exif=exif)).size == expected_size


def test_strips_metadata(site, staff):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    image = upload_and_open(staff, site, create_image(exif=exif, comment="Home", xmp=b"<x/>"))
    assert not image.info.keys() & {"exif", "comment", "xmp"}


def test_turns_transparent_pixels_white(site, staff):
    content = create_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))
    assert upload_and_open(staff, site, content).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"<svg xmlns='http://www.w3.org/2000/svg'/>", create_image((900, 900))[:2000]],
    ids=["text", "svg", "truncated"],
)
def test_refuses_a_file_that_is_not_an_image(site, staff, content):
    assert read_error(post_file(staff, site, content)) == (422, "invalid_image")


def test_refuses_an_empty_file(site, staff):
    assert read_error(post_file(staff, site, b"")) == (422, "file_empty")


def test_refuses_a_photo_over_10_megabytes(site, staff):
    content = create_image().ljust(10 * MEBIBYTE + 1)
    assert read_error(post_file(staff, site, content)) == (413, "file_too_large")


@pytest.mark.parametrize("size", [(7072, 7071), (15000, 15000)])
def test_refuses_a_photo_over_50_megapixels(site, staff, size):
    content = create_image(size, "PNG", mode="1", color=0)
    assert read_error(post_file(staff, site, content)) == (413, "image_too_large")


def test_refuses_an_upload_to_another_business(other_site, staff):
    assert read_error(post_file(staff, other_site, create_image())) == (404, "not_found")


@pytest.mark.parametrize("kind", ["recording", "document"])
def test_only_managers_upload_handbook_files(site, staff, kind):
    assert read_error(post_file(staff, site, b"content", kind=kind)) == (403, "forbidden")


def test_refuses_a_document_over_20_megabytes(site, manager):
    response = post_file(manager, site, bytes(20 * MEBIBYTE + 1), kind="document")
    assert read_error(response) == (413, "file_too_large")


@pytest.mark.parametrize("file_name", ["page.html", "photo.jpg", "../../notes.t/xt", "x" * 300])
def test_serves_a_document_unchanged_as_an_opaque_download(site, manager, file_name):
    content = b"<script>alert(1)</script>"
    path = read_json(post_file(manager, site, content, file_name, kind="document"))["path"]
    response = manager.get(f"/media/{path}")
    assert response.content == content
    assert response.headers["content-type"] == "application/octet-stream"
    assert response.headers["content-disposition"].startswith("attachment")
    assert response.headers["x-content-type-options"] == "nosniff"


def test_a_full_disk_is_a_retryable_error_and_leaves_no_file(site, staff, runtime, monkeypatch):
    def fail_to_sync(_):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", fail_to_sync)
        response = post_file(staff, site, create_image())
    assert read_error(response) == (503, "storage_unavailable")
    assert not list(runtime.settings.media_directory.glob("*/*"))
    assert upload_photo(staff, site)


def test_a_full_temporary_directory_is_a_retryable_error(site, staff, monkeypatch):
    disk_full_error = OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", Mock(side_effect=disk_full_error))
    response = post_file(staff, site, bytes(2 * MEBIBYTE))
    assert read_error(response) == (503, "storage_unavailable")


def test_accepts_a_rotated_photo_with_a_malformed_exif_tag(site, staff):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation], exif[ExifTags.Base.Make] = 6, "Maker"
    # Gives the text of Make (0x010F) to XResolution (0x011A), which holds a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")
    assert upload_and_open(staff, site, create_image(exif=malformed_exif)).size == (30, 40)
