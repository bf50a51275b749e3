from datetime import date

from crewmark.food_safety.fail_counts import count_temperature_fails
from crewmark.orm import generate_id
from tests.food_safety.factories import add_fridge, log_reading, send_mistake
from tests.support.server import run_concurrently
from tests.tasks.factories import list_notifications


def test_a_fail_notifies_only_the_managers_and_owners_of_its_location(
    site, staff, manager, fridge, push_sender
):
    site.add_sibling().add_person("Lina", role="manager")
    log_reading(staff, fridge, 8)
    recipient_ids = [push.user_id for push in push_sender.sent]
    assert sorted(recipient_ids) == sorted([manager.user_id, site.owner.user_id])


def test_a_pass_notifies_nobody(staff, manager, fridge):
    log_reading(staff, fridge, 5)
    assert list_notifications(manager) == []


def test_concurrent_replays_notify_once(staff, owner, fridge, push_sender):
    log_id = generate_id()
    run_concurrently(lambda _: log_reading(staff, fridge, 8, id=log_id), 5)
    assert (len(list_notifications(owner)), len(push_sender.sent)) == (1, 1)


def test_a_manager_without_push_gets_an_email(staff, manager, fridge, push_sender, mailer):
    push_sender.user_ids_without_device.add(manager.user_id)
    log_reading(staff, fridge, 8)
    [mail] = mailer.sent
    assert (mail.recipient, mail.subject) == (
        manager.email,
        "Temperature out of range: Milk fridge",
    )


def test_the_alert_is_localized_and_quotes_the_note_as_typed(site, staff):
    manager = site.add_person("Lina", role="manager", locale="lt")
    log_reading(staff, add_fridge(site, "Freezer", (-25, -18)), -14.5, note="Shelf {0}")
    assert list_notifications(manager)[0]["body"] == (
        "−14,5 °C, leidžiama nuo −25 iki −18 °C. Rūta Kazlauskaitė, 08:00. Shelf {0}"
    )


def test_the_alert_for_an_earlier_days_reading_names_its_date(staff, manager, fridge):
    log_reading(staff, fridge, 8, occurredAt="2027-01-10T18:30:00Z")
    assert "2027-01-10 20:30" in list_notifications(manager)[0]["body"]


def test_fail_counts_use_each_locations_day_and_skip_mistakes(server, site, owner, fridge):
    sibling = site.add_sibling()
    for unit_id in (fridge, add_fridge(sibling)):
        log_reading(owner, unit_id, 8, occurredAt="2027-01-10T12:00:00Z")
        for value_c in (3, 8, 9):
            log_reading(owner, unit_id, value_c)
    send_mistake(owner, log_reading(owner, fridge, 32))
    days = {site.location_id: date(2027, 1, 11), sibling.location_id: date(2027, 1, 10)}
    counts = server.write(count_temperature_fails, days)
    assert counts == {site.location_id: 2, sibling.location_id: 1}
