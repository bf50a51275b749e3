import re

import pytest
from sqlalchemy import select

from crewmark.auth.models import SignInChallenge
from tests.support.server import read_error, read_json, run_concurrently

EMAIL = "ruta@example.com"
WRONG_CODE = "x00000"


@pytest.fixture
def request_code(server, mailer):
    def send_request(email=EMAIL, **fields):
        response = server.client.post("/auth/code", json={"email": email, **fields})
        assert response.status_code == 204
        [code] = re.findall(r"\b\d{6}\b", mailer.sent[-1].text)
        return code

    return send_request


@pytest.fixture
def verify(server):
    return lambda code, email=EMAIL: server.client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


def test_the_emailed_code_signs_a_new_user_in(server, request_code, verify):
    token = read_json(verify(request_code()))["token"]
    profile = read_json(server.client.get("/me", headers={"Authorization": f"Bearer {token}"}))
    assert (profile["email"], profile["name"], profile["memberships"]) == (EMAIL, "", [])


def test_emails_are_trimmed_and_case_insensitive(request_code, verify):
    assert verify(request_code("  Ruta@Example.COM "), "RUTA@example.com").is_success


def test_a_pasted_code_may_contain_spaces(request_code, verify):
    code = request_code()
    assert verify(f" {code[:3]} {code[3:]}\n").is_success


def test_a_code_works_once(request_code, verify):
    code = request_code()
    verify(code)
    assert read_error(verify(code)) == (401, "invalid_code")


def test_a_code_expires_after_ten_minutes(request_code, verify, clock):
    code = request_code()
    clock.advance(minutes=10)
    assert read_error(verify(code)) == (401, "invalid_code")


def test_a_code_is_bound_to_its_address(request_code, verify):
    request_code("jonas@example.com")
    assert read_error(verify(request_code(), "jonas@example.com")) == (401, "invalid_code")


def test_only_a_hash_of_the_code_is_stored(server, request_code):
    code = request_code()
    stored = server.write(lambda context: context.session.scalar(select(SignInChallenge)))
    assert len(stored.code_hash) == 64
    assert code not in vars(stored).values()


def test_five_wrong_codes_lock_the_address(request_code, verify):
    code = request_code()
    for _ in range(5):
        verify(WRONG_CODE)
    response = verify(code)
    assert read_error(response) == (429, "sign_in_locked")
    assert response.headers["Retry-After"] == "900"


def test_a_new_code_does_not_reset_the_wrong_code_count(request_code, verify):
    for _ in range(4):
        request_code()
        verify(WRONG_CODE)
    verify(WRONG_CODE)
    assert read_error(verify(request_code())) == (429, "sign_in_locked")


def test_concurrent_guesses_get_five_attempts(request_code, verify):
    request_code()
    statuses = run_concurrently(lambda _: verify(WRONG_CODE).status_code, 20)
    assert sorted(statuses) == [401] * 5 + [429] * 15


def test_the_lock_ends_after_fifteen_minutes(request_code, verify, clock):
    request_code()
    for _ in range(5):
        verify(WRONG_CODE)
    clock.advance(minutes=15)
    assert verify(request_code()).is_success


def test_an_address_gets_five_codes_in_fifteen_minutes(server, request_code):
    for _ in range(5):
        request_code()
    response = server.client.post("/auth/code", json={"email": EMAIL})
    assert read_error(response) == (429, "rate_limited")


def test_an_ip_address_gets_a_hundred_codes_in_fifteen_minutes(server, request_code):
    for index in range(100):
        request_code(f"person{index}@example.com")
    response = server.client.post("/auth/code", json={"email": EMAIL})
    assert read_error(response) == (429, "rate_limited")


def test_an_smtp_failure_is_reported(server, mailer):
    mailer.is_down = True
    response = server.client.post("/auth/code", json={"email": EMAIL})
    assert read_error(response) == (503, "mail_unavailable")


def test_an_smtp_outage_does_not_use_up_the_rate_limit(server, mailer, request_code, verify):
    mailer.is_down = True
    for _ in range(5):
        server.client.post("/auth/code", json={"email": EMAIL})
    mailer.is_down = False
    assert verify(request_code()).is_success


def test_a_new_address_gets_the_email_in_the_requested_language(request_code, mailer):
    request_code(locale="lt")
    assert "prisijungimo kodas" in mailer.sent[0].subject


def test_an_existing_user_gets_the_email_in_their_own_language(server, request_code, mailer):
    request_code(server.create_person(locale="lt").email, locale="en")
    assert "prisijungimo kodas" in mailer.sent[0].subject
