from fastapi import APIRouter

import crewmark.shifts.models  # noqa: F401

router = APIRouter(tags=["shifts"])
