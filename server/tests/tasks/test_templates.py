from tests.tasks.factories import DAILY, create_checklist, create_template, list_instance_ids


def test_daily_template_has_instances_for_today_and_seven_more_days(site):
    template = create_template(site, recurrence=DAILY, checklistId=create_checklist(site)["id"])

    assert len(list_instance_ids(site, template["id"])) == 8
