from fastapi import APIRouter
from sqlalchemy import select

from crewmark.schemas import ApiModel
from crewmark.transactions import AnonymousRunner

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
async def get_health(runner: AnonymousRunner) -> HealthResponse:
    await runner.read(lambda context: context.session.scalar(select(1)))
    return HealthResponse(status="ok")
