"""Each function here runs several transactions, with the engine calls between them."""

from crewmark.integrations.translator import TranslatorError
from crewmark.pagination import Page
from crewmark.transactions import UserRunner
from crewmark.translations.cache import (
    TranslationJob,
    report_engine_failure,
    require_translator,
    translate_texts,
)
from crewmark.translations.languages import (
    BUILT_IN_LANGUAGES,
    describe_language,
    find_offering_location,
    list_location_languages,
    list_user_languages,
)
from crewmark.translations.placeholders import mask_placeholders
from crewmark.translations.records import load_source_record
from crewmark.translations.schemas import (
    InterfaceTranslationCreate,
    InterfaceTranslationResponse,
    RecordTranslationCreate,
    RecordTranslationResponse,
    TranslationLanguage,
    TranslationSettingsResponse,
)
from crewmark.translations.segments import translate_formatted_texts


async def get_settings(runner: UserRunner) -> TranslationSettingsResponse:
    codes = await runner.read(list_user_languages)
    return TranslationSettingsResponse(
        is_available=runner.runtime.translator is not None,
        languages=[describe_language(code) for code in codes],
    )


async def list_engine_languages(runner: UserRunner, location_id: str) -> Page[TranslationLanguage]:
    """Return the languages that a location can add to its `translateTo`."""
    current_codes = await runner.read(list_location_languages, location_id)
    try:
        engine_codes = await require_translator(runner.runtime).list_languages()
    except TranslatorError as error:
        raise report_engine_failure(error) from error
    # A current language stays listed after the engine has lost it, so that it can be removed.
    codes = {*current_codes, *engine_codes}.difference(BUILT_IN_LANGUAGES)
    return Page(items=[describe_language(code) for code in sorted(codes)])


async def translate_record(
    runner: UserRunner, body: RecordTranslationCreate
) -> RecordTranslationResponse:
    record = await runner.read(load_source_record, body)
    title, text, *item_texts = await translate_formatted_texts(
        runner,
        TranslationJob(record.location_id, record.language, body.language),
        [record.title or "", record.text, *record.item_texts.values()],
    )
    return RecordTranslationResponse(
        language=body.language,
        title=title or None,
        text=text,
        item_texts=dict(zip(record.item_texts, item_texts, strict=True)),
    )


async def translate_interface(
    runner: UserRunner, body: InterfaceTranslationCreate
) -> InterfaceTranslationResponse:
    location_id = await runner.read(
        lambda context: find_offering_location(
            context, sorted(context.user.members_by_location_id), body.language
        )
    )
    masked_texts = [mask_placeholders(text) for text in body.texts]
    translations = await translate_texts(
        runner,
        TranslationJob(location_id, "en", body.language),
        [masked.text for masked in masked_texts],
    )
    return InterfaceTranslationResponse(
        texts=[masked.restore_placeholders(translations[masked.text]) for masked in masked_texts]
    )
