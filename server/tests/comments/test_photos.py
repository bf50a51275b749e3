import pytest
from sqlalchemy import delete, func, select

from crewmark.businesses.models import Business
from crewmark.media.models import Media
from crewmark.tasks.models import TaskInstance
from tests.comments.factories import create_comment, get_thread, post_comment, update_row
from tests.media.factories import post_file, upload_photo
from tests.support.server import read_error, read_json
from tests.tasks.factories import put_photo


@pytest.fixture
def path(site, staff):
    return upload_photo(staff, site)


def list_statuses(path, *people):
    return [person.get(f"/media/{path}").status_code for person in people]


def list_stored_files(server):
    return [file.name for file in server.runtime.settings.media_directory.glob("*/*.jpg")]


def test_an_unattached_photo_is_served_to_its_uploader_only(staff, barista, manager, path):
    assert list_statuses(path, staff, barista, manager) == [200, 404, 404]


def test_an_attached_photo_is_served_to_the_tasks_viewers(
    server, staff, barista, manager, baker, other_site, task_id, path
):
    create_comment(staff, task_id, photoPaths=[path])
    assert list_statuses(path, barista, manager, baker, other_site.owner) == [200, 200, 404, 404]
    assert server.client.get(f"/media/{path}").status_code == 401


def test_only_the_uploader_can_attach_a_photo(manager, task_id, path):
    assert read_error(post_comment(manager, task_id, photoPaths=[path])) == (422, "media_not_found")
    assert get_thread(manager, task_id)["items"] == []


def test_refuses_a_photo_uploaded_to_another_location(site, owner, task_id):
    path = upload_photo(owner, site.add_sibling())
    assert read_error(post_comment(owner, task_id, photoPaths=[path])) == (422, "media_not_found")


def test_refuses_a_document_as_a_photo(site, owner, task_id):
    path = read_json(post_file(owner, site, b"text", kind="document"))["path"]
    assert read_error(post_comment(owner, task_id, photoPaths=[path])) == (422, "media_not_found")


def test_takes_four_photos_and_refuses_five(site, staff, task_id):
    paths = [upload_photo(staff, site) for _ in range(5)]
    assert read_error(post_comment(staff, task_id, photoPaths=paths)) == (422, "validation_failed")
    assert create_comment(staff, task_id, photoPaths=paths[:4])["photoPaths"] == paths[:4]


def test_deleting_a_comment_withdraws_and_deletes_its_photo(server, staff, manager, task_id, path):
    staff.delete(f"/comments/{create_comment(staff, task_id, photoPaths=[path])['id']}")
    assert list_statuses(path, staff, manager) == [404, 404]
    server.run_jobs()
    assert not list(server.runtime.settings.media_directory.glob("*/*"))


def test_deleting_a_comment_keeps_a_photo_that_another_uses(server, staff, barista, task_id, path):
    first, _ = (create_comment(staff, task_id, photoPaths=[path]) for _ in range(2))
    staff.delete(f"/comments/{first['id']}")
    server.run_jobs()
    assert list_statuses(path, barista) == [200]


def test_only_unattached_photos_are_deleted_after_90_days(
    server, clock, site, staff, task_id, path
):
    create_comment(staff, task_id, photoPaths=[path])
    upload_photo(staff, site)
    clock.advance(days=89)
    server.run_jobs()
    assert len(list_stored_files(server)) == 2
    clock.advance(days=1)
    server.run_jobs()
    assert list_stored_files(server) == [path]


def test_deleting_a_business_deletes_its_files(server, site, other_site, staff, task_id, path):
    create_comment(staff, task_id, photoPaths=[path])
    other_path = upload_photo(other_site.owner, other_site)
    deletion = delete(Business).where(Business.id == site.business_id)
    server.write(lambda context: context.session.execute(deletion))
    server.run_jobs()
    assert list_stored_files(server) == [other_path]
    assert server.write(lambda context: context.session.scalar(select(func.count(Media.path)))) == 1


def test_deleting_a_comment_with_a_tasks_id_keeps_that_tasks_proof(server, staff, task_id, path):
    read_json(put_photo(staff, task_id, path))
    create_comment(staff, task_id, id=task_id)
    assert staff.delete(f"/comments/{task_id}").status_code == 204
    server.run_jobs()
    assert list_statuses(path, staff) == [200]


def test_a_pinned_comment_with_a_tasks_id_does_not_share_that_tasks_proof(
    server, staff, baker, task_ids, path
):
    read_json(put_photo(staff, task_ids[0], path))
    create_comment(staff, task_ids[0], id=task_ids[0], pinToNextInstance=True)
    update_row(server, TaskInstance, task_ids[1], assignee_role_key="baker")
    assert list_statuses(path, baker) == [404]
