import pytest

from tests.members.factories import (
    accept_invite,
    create_invite,
    get_members_by_id,
    patch_member,
    post_invite,
    post_machine,
    set_free_plan,
)
from tests.support.server import read_error, read_json, run_concurrently

LIMIT_REACHED = (422, "plan_limit_reached")


def get_usage(site):
    return read_json(site.owner.get(f"/businesses/{site.business_id}/usage"))


def put_modules(person, site, modules):
    return person.patch(f"/businesses/{site.business_id}", json={"enabledModules": modules})


def test_usage_counts_each_active_person_once(site, owner, manager, staff):
    site.add_sibling().add_member(staff)
    site.add_machine()
    create_invite(owner, site)
    read_json(patch_member(owner, manager, active=False))

    assert get_usage(site) == {"plan": "paid", "staffLimit": 50, "activePeopleCount": 2}


def test_eleventh_person_cannot_be_invited_on_the_free_plan(site, owner):
    set_free_plan(site)
    for _ in range(8):
        site.add_person()
    assert post_invite(owner, site).is_success

    site.add_person()

    assert read_error(post_invite(owner, site)) == LIMIT_REACHED


def test_concurrent_joins_stop_at_the_limit(server, site, owner):
    set_free_plan(site, staff_limit=3)
    joins = [(server.create_person(), create_invite(owner, site)["code"]) for _ in range(6)]

    responses = run_concurrently(lambda index: accept_invite(*joins[index]), len(joins))

    refusals = [read_error(response) for response in responses if not response.is_success]
    assert refusals == [LIMIT_REACHED] * 4
    assert get_usage(site)["activePeopleCount"] == 3


def test_code_refused_at_the_limit_works_once_a_seat_is_free(server, site, owner, staff):
    newcomer, code = server.create_person(), create_invite(owner, site)["code"]
    set_free_plan(site, staff_limit=2)
    assert read_error(accept_invite(newcomer, code)) == LIMIT_REACHED

    read_json(patch_member(owner, staff, active=False))

    assert accept_invite(newcomer, code).is_success


def test_reactivation_past_the_limit_is_refused(site, owner, manager, staff):
    read_json(patch_member(owner, staff, active=False))
    set_free_plan(site, staff_limit=2)

    assert read_error(patch_member(owner, staff, active=True)) == LIMIT_REACHED


def test_full_business_still_takes_machines_and_its_own_people(site, owner, staff):
    sibling = site.add_sibling()
    set_free_plan(site, staff_limit=2)

    assert post_machine(owner, site).is_success
    assert accept_invite(staff, create_invite(owner, sibling, email=staff.email)["code"]).is_success


def test_lowering_the_plan_removes_nobody(site, owner, manager, staff):
    set_free_plan(site, staff_limit=1)

    assert [member["active"] for member in get_members_by_id(owner, site).values()] == [True] * 3


def test_free_plan_has_one_module_at_a_time(site, owner):
    set_free_plan(site)

    assert read_error(put_modules(owner, site, ["temperatureLog", "safetyChecks"])) == LIMIT_REACHED
    business = read_json(put_modules(owner, site, ["safetyChecks", "safetyChecks"]))
    assert business["enabledModules"] == ["safetyChecks"]


@pytest.mark.parametrize("modules", [[], ["temperatureLog", "cleaningSchedule", "safetyChecks"]])
def test_paid_plan_has_any_modules(site, owner, modules):
    assert read_json(put_modules(owner, site, modules))["enabledModules"] == modules


def test_manager_cannot_switch_modules(site, manager):
    assert read_error(put_modules(manager, site, [])) == (403, "forbidden")


def test_owner_cannot_change_the_plan_through_the_api(site, owner):
    set_free_plan(site)

    owner.patch(f"/businesses/{site.business_id}", json={"plan": "paid", "staffLimit": 99})

    assert get_usage(site) == {"plan": "free", "staffLimit": 10, "activePeopleCount": 1}
