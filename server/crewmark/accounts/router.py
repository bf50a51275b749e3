from fastapi import APIRouter

from crewmark.accounts import service
from crewmark.accounts.schemas import SoleOwnership
from crewmark.pagination import Page
from crewmark.transactions import UserRunner

router = APIRouter(tags=["accounts"])


@router.get("/me/sole-ownerships")
async def list_sole_ownerships(runner: UserRunner) -> Page[SoleOwnership]:
    return await runner.read(service.list_sole_ownerships)


@router.delete("/me", status_code=204)
async def delete_account(runner: UserRunner) -> None:
    await runner.write(service.delete_account)
