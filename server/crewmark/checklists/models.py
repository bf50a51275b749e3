from pydantic import TypeAdapter
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.model_list import ModelList
from crewmark.orm import ClientRecord, LocationId
from crewmark.schemas import ApiModel


class ChecklistItem(ApiModel):
    id: str
    text: str
    required: bool
    order: int


class Checklist(ClientRecord):
    __tablename__ = "checklists"

    location_id: Mapped[LocationId] = mapped_column(index=True)
    name: Mapped[str]
    items: Mapped[list[ChecklistItem]] = mapped_column(ModelList(TypeAdapter(list[ChecklistItem])))
