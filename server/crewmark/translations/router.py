from fastapi import APIRouter

from crewmark.pagination import Page
from crewmark.schemas import LocationIdQuery
from crewmark.transactions import UserRunner
from crewmark.translations import service
from crewmark.translations.schemas import (
    InterfaceTranslationCreate,
    InterfaceTranslationResponse,
    RecordTranslationCreate,
    RecordTranslationResponse,
    TranslationLanguage,
    TranslationSettingsResponse,
)

router = APIRouter(tags=["translations"])


@router.get("/translations/settings")
async def get_translation_settings(runner: UserRunner) -> TranslationSettingsResponse:
    return await service.get_settings(runner)


@router.get("/translations/languages")
async def list_translation_languages(
    location_id: LocationIdQuery, runner: UserRunner
) -> Page[TranslationLanguage]:
    return await service.list_engine_languages(runner, location_id)


@router.post("/translations")
async def translate_record(
    body: RecordTranslationCreate, runner: UserRunner
) -> RecordTranslationResponse:
    return await service.translate_record(runner, body)


@router.post("/translations/interface")
async def translate_interface(
    body: InterfaceTranslationCreate, runner: UserRunner
) -> InterfaceTranslationResponse:
    return await service.translate_interface(runner, body)
