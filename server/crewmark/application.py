from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from crewmark.accounts.router import router as accounts_router
from crewmark.auth.router import router as auth_router
from crewmark.businesses.router import router as businesses_router
from crewmark.checklists.router import router as checklists_router
from crewmark.comments.router import router as comments_router
from crewmark.error_handlers import ErrorResponse, add_error_handlers
from crewmark.food_safety.router import router as food_safety_router
from crewmark.handbook.router import router as handbook_router
from crewmark.health import router as health_router
from crewmark.media.router import router as media_router
from crewmark.members.router import router as members_router
from crewmark.middleware import BodyLimitMiddleware, RequestLogMiddleware
from crewmark.notifications.router import router as notifications_router
from crewmark.questions.router import router as questions_router
from crewmark.reports.router import router as reports_router
from crewmark.runtime import Runtime
from crewmark.scheduler import run_scheduler
from crewmark.shifts.router import router as shifts_router
from crewmark.tasks.router import router as tasks_router
from crewmark.translations.router import router as translations_router

# Routes are matched in order, so the busiest come first.
ROUTERS = (
    comments_router,
    tasks_router,
    shifts_router,
    notifications_router,
    auth_router,
    media_router,
    members_router,
    businesses_router,
    checklists_router,
    food_safety_router,
    handbook_router,
    questions_router,
    translations_router,
    reports_router,
    accounts_router,
    health_router,
)


def create_app(runtime: Runtime) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with run_scheduler(runtime):
            yield
        runtime.database.close()

    app = FastAPI(
        title="Crewmark",
        version="1.0.0",
        lifespan=lifespan,
        responses={"4XX": {"model": ErrorResponse, "description": "Refusal"}},
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.runtime = runtime
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware, clock=runtime.clock)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
