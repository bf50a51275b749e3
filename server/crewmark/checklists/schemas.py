from typing import Annotated

from pydantic import Field

from crewmark.checklists.models import ChecklistItem
from crewmark.pagination import PageQuery
from crewmark.schemas import ApiModel, Id, Name, Title


class ChecklistItemInput(ApiModel):
    """An edit sends each remaining item's `id`, so that its checks on open tasks are kept."""

    id: Id | None = None
    text: Title
    required: bool


ItemInputs = Annotated[list[ChecklistItemInput], Field(min_length=1, max_length=100)]


class ChecklistCreate(ApiModel):
    id: Id
    location_id: Id
    name: Name
    items: ItemInputs


class ChecklistUpdate(ApiModel):
    name: Name | None = None
    items: ItemInputs | None = None


class ChecklistQuery(PageQuery):
    location_id: Id


class ChecklistResponse(ApiModel):
    id: str
    location_id: str
    name: str
    items: list[ChecklistItem]
    # The titles of the current templates that use it.
    task_titles: list[str]
