from fastapi import APIRouter

import crewmark.handbook.models  # noqa: F401

router = APIRouter(tags=["handbook"])
