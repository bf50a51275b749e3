import re

import pytest
from typer.testing import CliRunner

from crewmark.cli import cli
from tests.support.server import read_json


@pytest.fixture
def run_command(database_url):
    runner = CliRunner(env={"CREWMARK_DATABASE_URL": database_url})
    return lambda *arguments: runner.invoke(cli, arguments)


def get_business(person):
    return read_json(person.get("/me"))["memberships"][0]["business"]


def test_set_plan_sets_the_staff_limit(run_command, site, owner):
    assert run_command("set-plan", site.business_id, "paid", "--staff-limit", "25").exit_code == 0

    assert get_business(owner)["staffLimit"] == 25


def test_free_plan_restores_its_limits(run_command, site, owner):
    result = run_command("set-plan", site.business_id, "free")

    business = get_business(owner)
    assert (business["staffLimit"], business["enabledModules"]) == (10, ["temperatureLog"])
    assert "enabled modules: temperatureLog" in result.output


@pytest.mark.parametrize("arguments", [["paid"], ["paid", "--staff-limit", "0"], ["gold"]])
def test_set_plan_refuses_invalid_arguments(run_command, site, owner, arguments):
    assert run_command("set-plan", site.business_id, *arguments).exit_code == 2
    assert get_business(owner)["staffLimit"] == 50


def test_set_plan_names_an_unknown_business(run_command):
    result = run_command("set-plan", "missing", "free")

    assert (result.exit_code, result.output) == (1, "Business missing not found.\n")


def test_changed_email_signs_in_to_the_same_account(run_command, server, staff, mailer):
    assert run_command("change-email", staff.email.upper(), " New@Example.com ").exit_code == 0

    server.client.post("/auth/code", json={"email": "new@example.com"})
    body = {"email": "new@example.com", "code": re.search(r"\d{6}", mailer.sent[0].text)[0]}
    token = read_json(server.client.post("/auth/verify", json=body))["token"]
    profile = read_json(server.client.get("/me", headers={"Authorization": f"Bearer {token}"}))
    assert profile["id"] == staff.user_id


def test_change_email_ends_the_accounts_sessions(run_command, staff):
    run_command("change-email", staff.email, "new@example.com")

    assert staff.get("/me").status_code == 401


def test_change_email_refuses_a_taken_or_invalid_address(run_command, staff, owner):
    assert run_command("change-email", staff.email, owner.email).exit_code == 1
    assert run_command("change-email", staff.email, "not an address").exit_code == 2
    assert read_json(staff.get("/me"))["email"] == staff.email


def test_change_email_names_an_unknown_account(run_command):
    result = run_command("change-email", "old@example.com", "new@example.com")

    assert (result.exit_code, result.output) == (1, "Account old@example.com not found.\n")
