"""One record of every kind at a site, each created on first use."""

import re
from datetime import timedelta
from functools import cached_property

from crewmark.orm import generate_id
from tests.comments.factories import create_comment
from tests.food_safety.factories import add_fridge, log_reading
from tests.handbook.factories import create_procedure, put_version
from tests.media.factories import post_file, upload_photo
from tests.members.factories import create_invite
from tests.questions.factories import ask, post_reply
from tests.shifts.factories import clock_in, create_manual_shift
from tests.support.server import START_TIME, read_json
from tests.tasks.factories import (
    complete_task,
    create_checklist,
    create_task,
    create_template,
    get_task,
)


class Records:
    """Where a record has an author or assignee, it is `staff`."""

    def __init__(self, site, staff, manager):
        self.site = site
        self.staff = staff
        self.manager = manager
        self.location_id = site.location_id
        self.business_id = site.business_id
        self.member_id = staff.membership_id

    @cached_property
    def sibling_location_id(self):
        sibling = self.site.add_sibling()
        sibling.add_member(self.manager, role="manager")
        return sibling.location_id

    @cached_property
    def checklist_id(self):
        return create_checklist(self.site)["id"]

    @cached_property
    def template_id(self):
        return create_template(self.site)["id"]

    @cached_property
    def task_id(self):
        checklist = create_checklist(self.site, required=())
        return create_task(self.site, checklistId=checklist["id"])

    @cached_property
    def item_id(self):
        return get_task(self.staff, self.task_id)["checklistItems"][0]["id"]

    @cached_property
    def done_task_id(self):
        task_id = create_task(self.site)
        read_json(complete_task(self.staff, task_id))
        return task_id

    @cached_property
    def comment_id(self):
        return create_comment(self.staff, self.task_id)["id"]

    @cached_property
    def photo_path(self):
        return upload_photo(self.staff, self.site)

    @cached_property
    def attached_photo_path(self):
        create_comment(self.staff, self.task_id, photoPaths=[self.photo_path])
        return self.photo_path

    @cached_property
    def notification_id(self):
        create_task(self.site)
        return read_json(self.staff.get("/notifications"))["items"][0]["id"]

    @cached_property
    def open_shift_id(self):
        shift_id = clock_in(self.staff, self.site)["id"]
        self.site.server.runtime.clock.advance(minutes=5)
        return shift_id

    @cached_property
    def shift_id(self):
        """A shift that is flagged for its length."""
        clock_in_at = START_TIME - timedelta(days=3)
        return create_manual_shift(self.site.owner, self.staff, clock_in_at, hours=13)["id"]

    @cached_property
    def invite(self):
        return create_invite(self.site.owner, self.site, email="nida@example.com")

    @cached_property
    def invite_id(self):
        return self.invite["id"]

    @property
    def foreign_invite_code(self):
        """A new code each time, for another business."""
        other_site = self.site.server.create_site("Inviting business")
        return create_invite(other_site.owner, other_site)["code"]

    @cached_property
    def equipment_id(self):
        return add_fridge(self.site)

    @cached_property
    def log_id(self):
        return log_reading(self.staff, self.equipment_id, 3)["id"]

    @cached_property
    def procedure_id(self):
        procedure = create_procedure(self.site)
        read_json(put_version(self.site.owner, procedure))
        return procedure["id"]

    @property
    def document_path(self):
        """A new upload each time, since an import deletes its document."""
        response = post_file(self.site.owner, self.site, b"1. Lock.", "till.txt", kind="document")
        return read_json(response)["path"]

    @cached_property
    def import_id(self):
        body = {"id": generate_id(), "locationId": self.location_id, "path": self.document_path}
        body |= {"source": "document", "language": "en"}
        return read_json(self.site.owner.post("/procedure-imports", json=body))["id"]

    @cached_property
    def question_id(self):
        return ask(self.staff, self.site)["id"]

    @cached_property
    def resolved_question_id(self):
        return read_json(post_reply(self.site.owner, ask(self.staff, self.site)))["id"]

    @property
    def sign_in_body(self):
        """A new address each time, since a code works once."""
        email = f"{generate_id()}@example.com"
        self.site.server.client.post("/auth/code", json={"email": email})
        [code] = re.findall(r"\d{6}", self.site.server.runtime.mailer.sent[-1].text)
        return {"email": email, "code": code}

    @cached_property
    def offered_language(self):
        self.site.owner.patch(f"/locations/{self.location_id}", json={"translateTo": ["pl"]})
        return "pl"
