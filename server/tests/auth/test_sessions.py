import jwt
import pytest
from sqlalchemy import func, select

from crewmark.auth.models import AuthSession, RateLimitAttempt, SignInChallenge
from tests.support.server import read_error, read_json


def get_profile(server, token):
    return server.client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_a_request_without_a_token_is_unauthorized(server):
    assert read_error(server.client.get("/me")) == (401, "unauthorized")


def test_a_token_signed_with_another_key_is_unauthorized(server, staff):
    claims = jwt.decode(staff.account.token, options={"verify_signature": False})
    token = jwt.encode(claims, "another-key-of-at-least-32-characters")
    assert read_error(get_profile(server, token)) == (401, "unauthorized")


def test_a_token_expires_after_ninety_days(staff, clock):
    clock.advance(days=90)
    assert read_error(staff.get("/me")) == (401, "unauthorized")


def test_a_refreshed_token_outlives_the_first(server, staff, clock):
    clock.advance(days=80)
    token = read_json(staff.post("/auth/refresh"))["token"]
    clock.advance(days=80)
    server.run_jobs()
    assert get_profile(server, token).is_success


def test_refreshing_keeps_the_first_token_valid(staff):
    staff.post("/auth/refresh")
    assert staff.get("/me").is_success


def test_logging_out_revokes_every_token_of_the_session(server, staff, clock):
    clock.advance(days=7)
    token = read_json(staff.post("/auth/refresh"))["token"]
    staff.post("/auth/logout")
    assert (staff.get("/me").status_code, get_profile(server, token).status_code) == (401, 401)


def test_logging_out_keeps_other_phones_signed_in(server, staff):
    other_phone = server.create_person(email=staff.email)
    staff.post("/auth/logout")
    assert other_phone.get("/me").is_success


@pytest.mark.parametrize("model", [AuthSession, RateLimitAttempt, SignInChallenge])
def test_expired_credentials_are_deleted(server, staff, clock, model):
    server.client.post("/auth/code", json={"email": staff.email})
    clock.advance(days=91)
    server.run_jobs()
    count_query = select(func.count()).select_from(model)
    assert server.write(lambda context: context.session.scalar(count_query)) == 0
