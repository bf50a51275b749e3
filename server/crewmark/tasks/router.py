from fastapi import APIRouter

from crewmark.tasks.template_router import router as template_router

router = APIRouter(tags=["tasks"])
router.include_router(template_router)
