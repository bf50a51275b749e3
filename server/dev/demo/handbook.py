import tomllib
from pathlib import Path

from pydantic import BaseModel

from crewmark.handbook import service
from crewmark.handbook.models import ProcedureStatus
from crewmark.handbook.schemas import ProcedureCreate, ProcedureUpdate, ProcedureVersionSave
from crewmark.orm import generate_id
from dev.demo.business import LINA, MARTA, Demo


class DemoText(BaseModel):
    title: str
    body: str


class DemoProcedure(DemoText):
    days_ago: int
    at_riverside: bool = False
    language: str = "en"
    status: ProcedureStatus = ProcedureStatus.PUBLISHED
    versions: dict[str, DemoText] = {}
    # Appended two days ago, which leaves the versions out of date.
    later_addition: str = ""


def seed_procedure(demo: Demo, procedure: DemoProcedure) -> None:
    location, author = (demo.riverside, LINA) if procedure.at_riverside else (demo.old_town, MARTA)
    context = demo.get_context(author, demo.get_instant(procedure.days_ago, "14:20"))
    request = ProcedureCreate(
        id=generate_id(),
        location_id=location.id,
        title=procedure.title,
        body_markdown=procedure.body,
        language=procedure.language,
        status=procedure.status,
    )
    service.create_procedure(context, request)
    for language, text in procedure.versions.items():
        version = ProcedureVersionSave(title=text.title, body_markdown=text.body, source_revision=1)
        service.save_version(context, request.id, language, version)
    if procedure.later_addition:
        context.now = demo.get_instant(2, "11:05")
        body = procedure.body + procedure.later_addition
        service.update_procedure(
            context, request.id, ProcedureUpdate(body_markdown=body, base_revision=1)
        )


def seed_handbook(demo: Demo) -> None:
    handbook = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    for procedure in handbook["procedures"]:
        seed_procedure(demo, DemoProcedure.model_validate(procedure))
