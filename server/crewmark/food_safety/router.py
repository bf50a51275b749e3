from fastapi import APIRouter

from crewmark.food_safety import models  # noqa: F401

router = APIRouter(tags=["food safety"])
