from typing import Annotated, Any

from fastapi import APIRouter, Query, Response

from crewmark.reports.exports import COMPLIANCE_EXPORT, HOURS_EXPORT, TASKS_EXPORT, Export
from crewmark.reports.hours import build_hours_response
from crewmark.reports.schemas import ExportQuery, HoursReportQuery, HoursReportResponse
from crewmark.reports.scope import ReportScope, resolve_scope
from crewmark.reports.worker import build_report
from crewmark.transactions import UserRunner

MEDIA_TYPES = {"csv": "text/csv", "pdf": "application/pdf"}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}
}

router = APIRouter(tags=["reports"])


async def build_file_response(
    runner: UserRunner, export: Export, file_format: str, scope: ReportScope
) -> Response:
    builder = export.build_csv if file_format == "csv" else export.build_pdf
    content = await build_report(runner.runtime.settings.database_url, builder, scope)
    file_name = f"{export.get_file_stem(scope)}.{file_format}"
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return Response(content, headers=headers, media_type=MEDIA_TYPES[file_format])


@router.get("/reports/hours", response_model=HoursReportResponse, responses=FILE_RESPONSES)
async def get_hours_report(
    query: Annotated[HoursReportQuery, Query()], runner: UserRunner
) -> HoursReportResponse | Response:
    scope = await runner.read(resolve_scope, query, query.membership_id)
    if query.format == "json":
        database_url = runner.runtime.settings.database_url
        return await build_report(database_url, build_hours_response, scope)
    return await build_file_response(runner, HOURS_EXPORT, query.format, scope)


@router.get("/reports/tasks", response_class=Response, responses=FILE_RESPONSES)
async def export_task_report(
    query: Annotated[ExportQuery, Query()], runner: UserRunner
) -> Response:
    scope = await runner.read(resolve_scope, query)
    return await build_file_response(runner, TASKS_EXPORT, query.format, scope)


@router.get("/reports/compliance", response_class=Response, responses=FILE_RESPONSES)
async def export_compliance_report(
    query: Annotated[ExportQuery, Query()], runner: UserRunner
) -> Response:
    scope = await runner.read(resolve_scope, query)
    return await build_file_response(runner, COMPLIANCE_EXPORT, query.format, scope)
