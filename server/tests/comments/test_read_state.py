from tests.comments.factories import create_comment, get_changes, get_thread, put_read_marker
from tests.support.server import read_error, read_json


def get_counts(person, site):
    [task] = read_json(person.get("/tasks", params={"locationId": site.location_id}))["items"]
    return task["commentCount"], task["unreadCommentCount"]


def count_unread_notifications(person):
    items = read_json(person.get("/notifications"))["items"]
    return sum(item["kind"] == "comment" and not item["readAt"] for item in items)


def test_a_task_without_comments_counts_zero(site, staff, task_id):
    assert get_counts(staff, site) == (0, 0)


def test_own_and_deleted_comments_are_not_unread(site, staff, barista, task_id):
    create_comment(barista, task_id)
    create_comment(staff, task_id)
    barista.delete(f"/comments/{create_comment(barista, task_id)['id']}")
    assert get_counts(staff, site) == (2, 1)


def test_the_read_marker_is_per_member(site, staff, barista, manager, task_id):
    first, _ = create_comment(barista, task_id), create_comment(barista, task_id)
    assert put_read_marker(staff, task_id, first).status_code == 204
    assert (get_counts(staff, site), get_counts(manager, site)) == ((2, 1), (2, 2))


def test_the_read_marker_never_moves_backwards(staff, barista, task_id):
    first, second = create_comment(barista, task_id), create_comment(barista, task_id)
    put_read_marker(staff, task_id, second)
    put_read_marker(staff, task_id, first)
    assert get_thread(staff, task_id)["readers"][0]["readSequence"] == second["sequence"]


def test_refuses_a_marker_on_a_comment_of_another_task(staff, task_ids):
    comment = create_comment(staff, task_ids[1])
    assert read_error(put_read_marker(staff, task_ids[0], comment)) == (404, "not_found")


def test_the_author_polls_who_has_seen_a_comment(staff, barista, task_id):
    comment = create_comment(barista, task_id)
    put_read_marker(staff, task_id, comment)
    assert read_json(get_changes(barista, task_id, comment["revision"]))["readers"] == [
        {"id": staff.membership_id, "name": staff.name, "readSequence": comment["sequence"]}
    ]


def test_reading_to_the_end_marks_the_notifications_read(staff, barista, task_id):
    first, second = create_comment(barista, task_id), create_comment(barista, task_id)
    put_read_marker(staff, task_id, first)
    assert count_unread_notifications(staff) == 2
    put_read_marker(staff, task_id, second)
    assert count_unread_notifications(staff) == 0
