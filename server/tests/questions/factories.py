from crewmark.handbook.models import Procedure, ProcedureStatus, ProcedureVersion
from crewmark.orm import generate_id
from crewmark.questions.translation_requests import resolve_translation_requests
from tests.support.server import read_json

TILL_STEPS = "1. Print the Z report.\n2. Leave a float of €100."
LITHUANIAN_TILL_STEPS = "1. Atspausdinkite Z ataskaitą.\n2. Palikite 100 € likutį."
UNCOVERED_QUESTION = "Can I bring my dog?"


def create_procedure(
    site, title="Closing the till", body=TILL_STEPS, language="en", status="published"
):
    def insert(context):
        procedure = Procedure(
            location_id=site.location_id,
            title=title,
            body_markdown=body,
            language=language,
            status=ProcedureStatus(status),
            updated_at=context.now,
            updated_by=site.owner.membership_id,
            created_at=context.now,
            created_by_user_id=site.owner.user_id,
        )
        context.insert(procedure)
        return procedure.id

    return site.server.write(insert)


def update_procedure(site, procedure_id, **fields):
    def update(context):
        procedure = context.session.get_one(Procedure, procedure_id)
        for name, value in fields.items():
            setattr(procedure, name, value)
        procedure.revision += "body_markdown" in fields

    site.server.write(update)


def create_lithuanian_version(site, procedure_id):
    def insert(context):
        procedure = context.session.get_one(Procedure, procedure_id)
        context.insert(
            ProcedureVersion(
                procedure_id=procedure_id,
                language="lt",
                title="Kasos uždarymas",
                body_markdown=LITHUANIAN_TILL_STEPS,
                source_revision=procedure.revision,
                updated_at=context.now,
                updated_by=site.owner.membership_id,
            )
        )
        resolve_translation_requests(context, procedure)

    site.server.write(insert)


def post_question(person, site, text, question_id=None):
    body = {"id": question_id or generate_id(), "locationId": site.location_id, "text": text}
    return person.post("/questions", json=body)


def ask(person, site, text=UNCOVERED_QUESTION, question_id=None):
    return read_json(post_question(person, site, text, question_id))


def post_reply(person, question, text="Only on the terrace."):
    return person.post(f"/questions/{question['id']}/reply", json={"text": text})


def list_questions(person, site, **filters):
    response = person.get("/questions", params={"locationId": site.location_id, **filters})
    return read_json(response)["items"]


def list_translation_requests(person, site):
    response = person.get("/translation-requests", params={"locationId": site.location_id})
    return read_json(response)["items"]


def list_pushes(push_sender):
    return [(push.user_id, push.data["kind"]) for push in push_sender.sent]
