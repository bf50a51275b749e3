from tests.food_safety.factories import (
    add_fridge,
    create_check,
    log_reading,
    send_mistake,
    send_task_action,
    set_modules,
)
from tests.reports.factories import read_csv, read_pdf_pages, request_report
from tests.tasks.factories import (
    DAILY,
    check_item,
    complete_task,
    create_checklist,
    create_task,
    create_template,
    edit_template,
)


def export_rows(site, name, *headers, **params):
    rows = read_csv(request_report(site.owner, site, name, "csv", **params))
    return [tuple(row[header] for header in headers) for row in rows]


def export_pdf_text(site, name):
    return "\n".join(read_pdf_pages(request_report(site.owner, site, name, "pdf").content))


def test_a_reading_is_exported_as_numbers_and_its_note_as_text(site, staff):
    log_reading(staff, add_fridge(site, "Freezer", (-25, -18)), -18, note="-18 again")
    rows = export_rows(site, "compliance", "Temperature °C", "Result", "Note or corrective action")
    assert rows == [("-18.0", "Pass", "'-18 again")]


def test_a_mistake_is_exported_with_its_reading(site, staff, manager):
    send_mistake(manager, log_reading(staff, add_fridge(site), 32), "Meant 3.2")
    correction = "Marked as a mistake by Marta Balčiūnė, 2027-01-11 08:00: Meant 3.2"
    rows = export_rows(site, "compliance", "Temperature °C", "Result", "Correction")
    assert rows == [("32.0", "Fail (mistake)", correction)]


def test_the_receipt_time_is_shown_only_after_a_delay_of_over_ten_minutes(site, staff):
    fridge = add_fridge(site)
    for local_time in ("07:49", "07:50"):
        log_reading(staff, fridge, 3, occurredAt=f"2027-01-11T{local_time}:00+02:00")
    assert export_rows(site, "compliance", "Time", "Received") == [
        ("2027-01-11 07:49", "2027-01-11 08:00"),
        ("2027-01-11 07:50", ""),
    ]


def test_a_reopened_check_shows_its_withdrawn_sign_off(site, staff, manager, clock):
    task_id = create_check(site)
    complete_task(staff, task_id)
    send_task_action(manager, task_id, "reopen")
    clock.advance(hours=8)
    rows = export_rows(site, "compliance", "Result", "Recorded by")
    assert rows == [("Withdrawn", staff.name), ("Missed", "")]


def test_the_record_leaves_out_ordinary_tasks_and_checks_not_yet_due(site, staff):
    complete_task(staff, create_task(site))
    create_check(site)
    assert export_rows(site, "compliance", "Result") == []


def test_the_records_of_switched_off_modules_stay_exportable(site, staff):
    log_reading(staff, add_fridge(site), 3)
    complete_task(staff, create_check(site))
    set_modules(site, [])
    assert export_rows(site, "compliance", "Type") == [("Temperature",), ("Cleaning",)]


def test_the_record_has_no_rows_of_other_locations(site, other_site):
    for location in (other_site, site.add_sibling()):
        log_reading(location.owner, add_fridge(location), 3)
        complete_task(location.owner, create_check(location))
    assert export_rows(site, "compliance", "Type") == []


def test_the_compliance_pdf_counts_no_mistakes(site, staff, manager):
    fridge = add_fridge(site)
    for value_c in (3, 4, 8):
        log_reading(staff, fridge, value_c)
    send_mistake(manager, log_reading(staff, fridge, 32))
    complete_task(staff, create_check(site))
    assert "3 1 1 0\nTemperature readings Failed readings" in export_pdf_text(site, "compliance")


def test_the_task_csv_has_each_outcome_and_sign_off(site, staff, manager, clock):
    checklist = create_checklist(site, ["Rinse"], ["Polish"])
    done = create_task(site, dueTime="09:00", checklistId=checklist["id"])
    skipped = create_task(site, dueTime="10:00")
    create_task(site, dueTime="11:00")
    check_item(staff, done)
    complete_task(staff, done)
    send_task_action(manager, skipped, "skip", "No water")
    clock.advance(hours=4)
    assert export_rows(site, "tasks", "Status", "Checklist", "Reason for skipping") == [
        ("Done on time", "Rinse: Rūta Kazlauskaitė, 2027-01-11 08:00\nPolish: not checked", ""),
        ("Skipped", "", "No water (Marta Balčiūnė)"),
        ("Overdue", "", ""),
    ]


def test_instances_dropped_by_a_schedule_change_are_left_out(site):
    template = create_template(site, recurrence=DAILY)
    edit_template(site, template, recurrence={"type": "weekly", "weekdays": [3]})
    assert export_rows(site, "tasks", "Business day", to="2027-01-17") == [("2027-01-13",)]


def test_the_task_pdf_lists_who_completed_a_task(site, staff):
    complete_task(staff, create_task(site, title="Mop"))
    assert f"15:00 Mop Barista Done on time {staff.name}" in export_pdf_text(site, "tasks")
