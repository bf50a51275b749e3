import pytest
from sqlalchemy import select

from crewmark.members import invites
from crewmark.members.models import Invite
from crewmark.orm import generate_id
from tests.members.factories import accept_invite, create_invite, list_invites, post_invite
from tests.support.server import read_error, read_json


def test_invite_email_holds_the_code_and_the_link(site, manager, mailer):
    invite = create_invite(manager, site, email=" New@Example.com ")

    [mail] = mailer.sent
    assert mail.recipient == "new@example.com"
    assert mail.subject == "Join Linden Coffee on Crewmark"
    assert f"crewmark://join/{invite['code']}" in mail.text


def test_invite_email_uses_the_language_of_the_location(site, owner, mailer):
    read_json(owner.patch(f"/locations/{site.location_id}", json={"language": "lt"}))

    create_invite(owner, site, email="new@example.com")

    assert "Jūsų kvietimo kodas" in mailer.sent[0].text


def test_repeated_request_returns_the_same_invite_and_sends_one_email(site, owner, mailer):
    fields = {"id": generate_id(), "email": "new@example.com"}

    assert create_invite(owner, site, **fields) == create_invite(owner, site, **fields)
    assert len(mailer.sent) == 1


def test_repeat_after_an_smtp_failure_sends_the_email(site, owner, mailer):
    fields = {"id": generate_id(), "email": "new@example.com"}
    mailer.is_down = True
    for _ in range(6):
        assert read_error(post_invite(owner, site, **fields)) == (503, "mail_unavailable")
    assert [invite["emailSent"] for invite in list_invites(owner, site)] == [False]
    mailer.is_down = False

    assert create_invite(owner, site, **fields)["emailSent"]
    assert len(mailer.sent) == 1


def test_id_of_another_callers_invite_is_refused(site, owner, manager):
    invite = create_invite(owner, site, role="owner")

    assert read_error(post_invite(manager, site, id=invite["id"])) == (409, "id_conflict")


def test_database_holds_no_code(server, site, owner):
    code = create_invite(owner, site)["code"]

    row = server.write(lambda context: context.session.execute(select(Invite.__table__)).one())

    assert code not in str(row)


@pytest.mark.parametrize("role", ["manager", "owner"])
def test_manager_invites_staff_only(site, manager, role):
    assert read_error(post_invite(manager, site, role=role)) == (403, "forbidden")


def test_staff_cannot_invite(site, staff):
    assert read_error(post_invite(staff, site)) == (403, "forbidden")


def test_manager_cannot_read_or_renew_an_invite_above_staff(site, owner, manager):
    staff_invite = create_invite(owner, site)
    owner_invite = create_invite(owner, site, role="owner")

    assert list_invites(manager, site) == [staff_invite]
    assert read_error(manager.post(f"/invites/{owner_invite['id']}/resend")) == (403, "forbidden")


def test_current_member_cannot_be_invited(site, owner, staff):
    assert read_error(post_invite(owner, site, email=staff.email)) == (409, "already_member")


def test_resend_renews_an_expired_invite(server, site, owner, clock, mailer):
    invite = create_invite(owner, site, email="new@example.com")
    clock.advance(days=8)

    read_json(owner.post(f"/invites/{invite['id']}/resend"))

    assert len(mailer.sent) == 2
    assert accept_invite(server.create_person(email="new@example.com"), invite["code"]).is_success


def test_emails_to_one_address_are_rate_limited(site, owner):
    invite = create_invite(owner, site, email="new@example.com")

    statuses = [owner.post(f"/invites/{invite['id']}/resend").status_code for _ in range(5)]

    assert statuses == [200, 200, 200, 200, 429]


def test_emails_from_one_sender_are_rate_limited(site, owner):
    for index in range(invites.SENDER_RATE_LIMIT.max_attempts):
        create_invite(owner, site, email=f"person{index}@example.com")

    assert read_error(post_invite(owner, site, email="last@example.com")) == (429, "rate_limited")


def test_revoked_invite_is_unlisted_and_refused(server, site, owner):
    invite = create_invite(owner, site)

    assert owner.delete(f"/invites/{invite['id']}").status_code == 204

    assert list_invites(owner, site) == []
    response = accept_invite(server.create_person(), invite["code"])
    assert read_error(response) == (409, "invite_revoked")


def test_pending_invites_are_limited(site, owner, monkeypatch):
    monkeypatch.setattr(invites, "MAX_PENDING_INVITE_COUNT", 1)
    create_invite(owner, site)

    assert read_error(post_invite(owner, site)) == (422, "too_many_invites")


@pytest.mark.parametrize(
    ("day_count", "expected_code"), [(36, "invite_expired"), (38, "invite_not_found")]
)
def test_an_invite_is_deleted_30_days_after_it_expires(
    server, site, clock, day_count, expected_code
):
    code = create_invite(site.owner, site, email="nida@example.com")["code"]
    clock.advance(days=day_count)
    server.run_jobs()
    assert accept_invite(server.create_person(), code).json()["code"] == expected_code
