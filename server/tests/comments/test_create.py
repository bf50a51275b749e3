import pytest

from crewmark.orm import generate_id
from tests.comments.factories import create_comment, get_thread, list_texts, post_comment
from tests.support.server import read_error, run_concurrently


def test_returns_the_comment_with_its_author(staff, task_id):
    comment = create_comment(staff, task_id, "Out of oat milk")
    assert comment["taskInstanceId"] == task_id
    assert (comment["authorId"], comment["authorName"]) == (staff.membership_id, staff.name)
    assert get_thread(staff, task_id)["items"] == [comment]


def test_trims_the_text_and_keeps_the_rest_as_typed(staff, task_id):
    text = "<b>Dėmesio</b> **now**\n\n  👩‍🍳 {name} %s"
    assert create_comment(staff, task_id, f" \n{text}\u00a0\t")["text"] == text


def test_counts_the_limit_in_code_points_after_trimming(staff, task_id):
    assert create_comment(staff, task_id, f" {'😀' * 2000} ")["text"] == "😀" * 2000


@pytest.mark.parametrize("text", ["", " \n ", "a" * 2001, "a\x00"], ids=lambda text: len(text))
def test_refuses_invalid_text(staff, task_id, text):
    assert read_error(post_comment(staff, task_id, text)) == (422, "validation_failed")


def test_concurrent_replays_create_one_comment(staff, task_id):
    comment_id = generate_id()
    comments = run_concurrently(lambda _: create_comment(staff, task_id, id=comment_id), 10)
    thread = get_thread(staff, task_id)
    assert comments == thread["items"] * 10
    assert thread["commentCount"] == 1


def test_concurrent_comments_are_all_kept(staff, task_id):
    run_concurrently(lambda index: create_comment(staff, task_id, str(index)), 20)
    assert sorted(map(int, list_texts(get_thread(staff, task_id)["items"]))) == list(range(20))


def test_a_replay_does_not_restore_a_deleted_comment(staff, task_id):
    comment = create_comment(staff, task_id)
    staff.delete(f"/comments/{comment['id']}")
    assert create_comment(staff, task_id, id=comment["id"])["text"] == ""


def test_refuses_the_id_of_another_authors_comment(staff, barista, task_id):
    comment = create_comment(staff, task_id)
    assert read_error(post_comment(barista, task_id, id=comment["id"])) == (409, "id_conflict")


def test_refuses_the_id_of_a_comment_on_another_task(staff, task_ids):
    comment = create_comment(staff, task_ids[0])
    assert read_error(post_comment(staff, task_ids[1], id=comment["id"])) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("occurred_at", "expected"),
    [
        ("2027-01-11T05:00:00Z", "2027-01-11T05:00:00Z"),
        ("2020-01-01T00:00:00Z", "2027-01-11T02:00:00Z"),
        ("2030-01-01T00:00:00Z", "2027-01-11T06:00:00Z"),
    ],
)
def test_clamps_the_time_of_writing_to_the_business_day(staff, task_id, occurred_at, expected):
    comment = create_comment(staff, task_id, occurredAt=occurred_at)
    assert (comment["occurredAt"], comment["createdAt"]) == (expected, "2027-01-11T06:00:00Z")


def test_a_reply_quotes_the_start_of_the_original(staff, barista, task_id):
    original = create_comment(barista, task_id, "x" * 300)
    assert create_comment(staff, task_id, replyToId=original["id"])["replyTo"] == {
        "id": original["id"],
        "authorName": barista.name,
        "text": "x" * 140,
        "deleted": False,
    }


def test_refuses_a_reply_to_a_comment_on_another_task(staff, task_ids):
    original = create_comment(staff, task_ids[0])
    response = post_comment(staff, task_ids[1], replyToId=original["id"])
    assert read_error(response) == (422, "reply_target_not_found")


def test_keeps_only_mentions_of_people_who_can_see_the_task(
    staff, barista, baker, other_site, task_id
):
    ids = [barista.membership_id, baker.membership_id, other_site.owner.membership_id]
    comment = create_comment(staff, task_id, mentionedMembershipIds=ids)
    assert comment["mentionedMembershipIds"] == [barista.membership_id]
    assert comment["mentionedNames"] == [barista.name]
