"""Every route in openapi.json, with a valid request and who may make it."""

from tests.media.factories import create_image
from tests.routes.request import NEW_ID, Access, Ref, Route
from tests.shifts.factories import build_position
from tests.tasks.factories import TODAY

PUBLIC, ANY_ACCOUNT, MEMBER, AUTHOR, MANAGER, BUSINESS_MANAGER, OWNER = Access

LOCATION = {"locationId": Ref("location_id")}
NEW = {"id": NEW_ID}
NEW_AT_LOCATION = NEW | LOCATION
REASON = NEW | {"reason": "Checked the rota"}
TEXT = {"text": "Hello"}
RANGE = LOCATION | {"from": "2027-01-04", "to": TODAY}
CSV_RANGE = RANGE | {"format": "csv"}
NEW_LOCATION = NEW | {"name": "Bakery", "timezone": "Europe/Vilnius", "language": "en"}
INVITE_CODE = {"code": Ref("foreign_invite_code")}
DONE_TASK = {"task_id": Ref("done_task_id")}
LIKE = {"kind": "like"}
LITHUANIAN = {"language": "lt"}
PROCEDURE_TEXT = {"title": "Closing", "bodyMarkdown": "1. Lock the door."}
TEMPLATE = NEW_AT_LOCATION | {
    "title": "Sweep",
    "assigneeRoleTag": "Barista",
    "startDate": TODAY,
    "dueTime": "15:00",
    "recurrence": {"type": "daily"},
}
MANUAL_SHIFT = REASON | {
    "membershipId": Ref("member_id"),
    "clockInAt": "2027-01-10T06:00:00Z",
    "clockOutAt": "2027-01-10T14:00:00Z",
}

ROUTES = [
    Route("GET /health", PUBLIC),
    Route("GET /timezones", PUBLIC),
    Route("POST /auth/code", PUBLIC, {"email": "nida@example.com"}),
    Route("POST /auth/verify", PUBLIC, Ref("sign_in_body")),
    # Account
    Route("POST /auth/refresh", ANY_ACCOUNT),
    Route("POST /auth/logout", ANY_ACCOUNT),
    Route("GET /me", ANY_ACCOUNT),
    Route("PATCH /me", ANY_ACCOUNT, {"name": "Nida"}),
    Route("DELETE /me", ANY_ACCOUNT),
    Route("GET /me/sole-ownerships", ANY_ACCOUNT),
    Route("PUT /me/device", ANY_ACCOUNT, {"token": "token-1", "platform": "ios"}),
    Route("DELETE /me/device", ANY_ACCOUNT),
    Route("GET /notifications", ANY_ACCOUNT),
    Route("GET /notifications/unread-count", ANY_ACCOUNT),
    Route("PUT /notifications/read", ANY_ACCOUNT),
    Route("PUT /notifications/{notification_id}/read", AUTHOR),
    # Businesses
    Route("POST /businesses", ANY_ACCOUNT, NEW_LOCATION | {"locationName": "Shop"}),
    Route("PATCH /businesses/{business_id}", OWNER, {"name": "Birch"}),
    Route("DELETE /businesses/{business_id}", OWNER, query={"name": "Linden Coffee"}),
    Route("GET /businesses/{business_id}/usage", BUSINESS_MANAGER),
    Route("GET /businesses/{business_id}/overview", OWNER),
    Route("POST /locations", OWNER, NEW_LOCATION | {"businessId": Ref("business_id")}),
    Route("GET /locations/{location_id}/summary", MANAGER),
    Route("PATCH /locations/{location_id}", OWNER, {"radiusM": 200}),
    # Team
    Route("GET /members", MEMBER, query=LOCATION),
    Route("POST /members", MANAGER, NEW_AT_LOCATION | {"kind": "robot", "displayName": "Mop"}),
    Route("GET /members/{member_id}", MANAGER),
    Route("PATCH /members/{member_id}", MANAGER, {"roleTags": ["Baker"]}),
    Route("DELETE /members/{member_id}", MANAGER),
    Route(
        "POST /members/{member_id}/locations", MANAGER, {"locationId": Ref("sibling_location_id")}
    ),
    Route("GET /invites", MANAGER, query=LOCATION),
    Route("POST /invites", MANAGER, NEW_AT_LOCATION | {"role": "staff"}),
    Route("POST /invites/preview", ANY_ACCOUNT, INVITE_CODE),
    Route("POST /invites/accept", ANY_ACCOUNT, INVITE_CODE),
    Route("POST /invites/{invite_id}/resend", MANAGER),
    Route("DELETE /invites/{invite_id}", MANAGER),
    # Shifts
    Route("POST /shifts/clock-in", MEMBER, NEW_AT_LOCATION | {"position": build_position()}),
    Route("POST /shifts/clock-out", AUTHOR, {"shiftId": Ref("open_shift_id"), "position": None}),
    Route("GET /shifts/current", MEMBER, query=LOCATION),
    Route("GET /shifts/my-week", MEMBER, query=LOCATION),
    Route("GET /shifts/attendance", MANAGER, query=LOCATION),
    Route("GET /shifts/review-queue", MANAGER, query=LOCATION),
    Route("GET /shifts", MEMBER, query=RANGE),
    Route("POST /shifts", MANAGER, MANUAL_SHIFT),
    Route("GET /shifts/{shift_id}", MEMBER),
    Route("PATCH /shifts/{shift_id}", MANAGER, REASON | {"clockOutAt": "2027-01-08T14:00:00Z"}),
    Route(
        "POST /shifts/{shift_id}/clock-out",
        MANAGER,
        REASON,
        path_params={"shift_id": Ref("open_shift_id")},
    ),
    Route("POST /shifts/{shift_id}/void", MANAGER, REASON),
    Route("POST /shifts/{shift_id}/approve", MANAGER),
    Route("PUT /shifts/{shift_id}/note", AUTHOR, TEXT),
    # Tasks
    Route("GET /tasks", MEMBER, query=LOCATION),
    Route("GET /tasks/overdue-groups", MEMBER, query=LOCATION),
    Route("GET /tasks/overdue", MEMBER, query=LOCATION),
    Route("POST /tasks/skip-day", MANAGER, LOCATION | REASON | {"day": TODAY}),
    Route("POST /tasks/reopen-day", MANAGER, LOCATION | {"day": TODAY}),
    Route("GET /tasks/{task_id}", MEMBER),
    Route("PUT /tasks/{task_id}/items/{item_id}", MEMBER, {"checked": True}),
    Route(
        "PUT /tasks/{task_id}/photo",
        AUTHOR,
        {"photoPath": Ref("photo_path")},
        refusal_code="media_not_found",
    ),
    Route("POST /tasks/{task_id}/complete", MEMBER, NEW),
    Route(
        "POST /tasks/{task_id}/undo",
        AUTHOR,
        NEW,
        path_params=DONE_TASK,
        refusal_code="task_already_completed",
    ),
    Route("POST /tasks/{task_id}/reopen", MANAGER, REASON, path_params=DONE_TASK),
    Route("POST /tasks/{task_id}/skip", MANAGER, REASON),
    Route("GET /task-templates", MANAGER, query=LOCATION),
    Route("POST /task-templates", MANAGER, TEMPLATE),
    Route("GET /task-templates/{template_id}", MANAGER),
    Route("PATCH /task-templates/{template_id}", MANAGER, {"title": "Mop"}),
    Route("POST /task-templates/{template_id}/skip-overdue", MANAGER, REASON),
    Route("GET /checklists", MANAGER, query=LOCATION),
    Route(
        "POST /checklists",
        MANAGER,
        NEW_AT_LOCATION | {"name": "Closing", "items": [TEXT | {"required": True}]},
    ),
    Route("GET /checklists/{checklist_id}", MANAGER),
    Route("PATCH /checklists/{checklist_id}", MANAGER, {"name": "Closing"}),
    Route("DELETE /checklists/{checklist_id}", MANAGER),
    # Comments and media
    Route("GET /tasks/{task_id}/comments", MEMBER),
    Route("POST /tasks/{task_id}/comments", MEMBER, NEW | TEXT),
    Route("GET /tasks/{task_id}/comments/changes", MEMBER, query={"since": 0}),
    Route("PUT /tasks/{task_id}/read-marker", MEMBER, {"commentId": Ref("comment_id")}),
    Route("PUT /tasks/{task_id}/mute", MEMBER, {"muted": True}),
    Route("GET /tasks/{task_id}/audience", MEMBER),
    Route("PATCH /comments/{comment_id}", AUTHOR, TEXT),
    Route("DELETE /comments/{comment_id}", MEMBER),
    Route("PUT /comments/{comment_id}/reactions/{kind}", MEMBER, path_params=LIKE),
    Route("DELETE /comments/{comment_id}/reactions/{kind}", MEMBER, path_params=LIKE),
    Route("POST /media", MEMBER, LOCATION, file=create_image()),
    Route("GET /media/{path}", MEMBER, path_params={"path": Ref("attached_photo_path")}),
    # Food safety and reports
    Route("GET /temperature-units", MEMBER, query=LOCATION),
    Route("POST /temp-logs", MEMBER, NEW | {"equipmentId": Ref("equipment_id"), "valueC": 3}),
    Route("GET /temp-logs", MEMBER, query={"equipmentId": Ref("equipment_id")}),
    Route("PUT /temp-logs/{log_id}/mistake", MANAGER, REASON),
    Route("GET /checks", MEMBER, query=LOCATION | {"kind": "cleaning"}),
    Route("GET /reports/hours", MANAGER, query=CSV_RANGE),
    Route("GET /reports/tasks", MANAGER, query=CSV_RANGE),
    Route("GET /reports/compliance", MANAGER, query=CSV_RANGE),
    # Handbook
    Route("GET /procedures", MEMBER, query=LOCATION),
    Route("POST /procedures", MANAGER, NEW_AT_LOCATION | PROCEDURE_TEXT | {"language": "en"}),
    Route("GET /procedures/{procedure_id}", MEMBER),
    Route("PATCH /procedures/{procedure_id}", MANAGER, {"title": "Till", "baseRevision": 1}),
    Route("DELETE /procedures/{procedure_id}", MANAGER),
    Route(
        "PUT /procedures/{procedure_id}/versions/{language}",
        MANAGER,
        PROCEDURE_TEXT | {"sourceRevision": 1, "baseRevision": 1},
        path_params=LITHUANIAN,
    ),
    Route("DELETE /procedures/{procedure_id}/versions/{language}", MANAGER, path_params=LITHUANIAN),
    Route("GET /procedure-languages", MANAGER, query=LOCATION),
    # An import belongs to the manager who uploaded its file, who is the owner here.
    Route(
        "POST /procedure-imports",
        OWNER,
        NEW_AT_LOCATION | LITHUANIAN | {"source": "document", "path": Ref("document_path")},
        refusal_code="media_not_found",
    ),
    Route("GET /procedure-imports/{import_id}", OWNER),
    # Questions and translation
    Route("POST /questions", MEMBER, NEW_AT_LOCATION | TEXT),
    Route("GET /questions", MEMBER, query=LOCATION),
    Route("GET /questions/inbox-count", MANAGER, query=LOCATION),
    Route("GET /questions/{question_id}", MEMBER),
    Route("POST /questions/{question_id}/escalate", AUTHOR),
    Route("POST /questions/{question_id}/reply", MANAGER, TEXT),
    Route(
        "POST /questions/{question_id}/procedure",
        MANAGER,
        path_params={"question_id": Ref("resolved_question_id")},
    ),
    Route("GET /translation-requests", MANAGER, query=LOCATION),
    Route("GET /translations/settings", ANY_ACCOUNT),
    Route("GET /translations/languages", MEMBER, query=LOCATION),
    Route(
        "POST /translations",
        MEMBER,
        {"kind": "comment", "recordId": Ref("comment_id"), "language": "en"},
    ),
    Route(
        "POST /translations/interface",
        MEMBER,
        {"language": Ref("offered_language"), "texts": ["Save"]},
        refusal_code="language_not_offered",
    ),
]
