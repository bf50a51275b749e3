import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlalchemy import select

from crewmark.notifications.models import Notification
from crewmark.orm import generate_id
from crewmark.shifts.models import Shift, ShiftStatus
from tests.comments.factories import create_comment
from tests.support.server import read_json
from tests.tasks.factories import create_task

EMAIL = "nida@example.com"


def test_a_code_sent_by_smtp_signs_a_user_in(server, start_server, smtp):
    start_server()
    server.client.post("/auth/code", json={"email": EMAIL})
    [code] = re.findall(r"\d{6}", smtp.messages[0].get_content())
    token = read_json(server.client.post("/auth/verify", json={"email": EMAIL, "code": code}))
    headers = {"Authorization": f"Bearer {token['token']}"}
    assert read_json(server.client.get("/me", headers=headers))["email"] == EMAIL


def test_there_is_no_test_login(server, start_server):
    start_server()
    assert server.client.post("/dev/sign-in", json={"email": EMAIL}).status_code == 404


def test_a_slow_smtp_server_delays_no_other_write(server, staff, start_server, smtp):
    start_server()
    smtp.is_responsive.clear()
    with ThreadPoolExecutor() as executor:
        sign_in = executor.submit(server.client.post, "/auth/code", json={"email": EMAIL})
        assert smtp.has_client.wait(30)
        assert staff.patch("/me", json={"name": "Rūta"}).is_success
        assert not sign_in.done()
        smtp.is_responsive.set()


def test_a_slow_push_gateway_delays_no_comment(site, owner, staff, clock, start_server, gateway):
    start_server()
    task_id = create_task(site, startDate=str(clock.get_now().date() + timedelta(days=1)))
    staff.put("/me/device", json={"token": "token-1", "platform": "ios"})
    gateway.is_responsive.clear()
    create_comment(owner, task_id, "First", mentionedMembershipIds=[staff.membership_id])
    assert gateway.has_client.wait(30)
    assert create_comment(owner, task_id, "Second")["text"] == "Second"


def test_start_up_closes_an_expired_shift_and_notifies_once(server, site, staff, start_server):
    def insert_expired_shift(context):
        clock_in_at = context.now - timedelta(hours=17)
        shift = Shift(
            id=generate_id(),
            membership_id=staff.membership_id,
            location_id=site.location_id,
            business_id=site.business_id,
            user_id=staff.user_id,
            business_day=clock_in_at.date(),
            status=ShiftStatus.OPEN,
            clock_in_at=clock_in_at,
            created_by_user_id=staff.user_id,
            created_at=clock_in_at,
        )
        context.insert(shift)

    server.write(insert_expired_shift)
    start_server()
    recipient_query = select(Notification.user_id)
    recipients = server.write(lambda context: context.session.scalars(recipient_query).all())
    assert sorted(recipients) == sorted([staff.user_id, site.owner.user_id])
