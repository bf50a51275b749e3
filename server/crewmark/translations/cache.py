"""Translates plain texts through the cache. The engine is never called inside a transaction."""

from dataclasses import dataclass
from hashlib import sha256

import anyio
import structlog
from sqlalchemy import select

from crewmark.context import TransactionContext
from crewmark.errors import UnavailableError, UnprocessableError
from crewmark.integrations.translator import Translator, TranslatorError
from crewmark.runtime import Runtime
from crewmark.transactions import UserRunner
from crewmark.translations.models import CachedTranslation

BATCH_SIZE = 25
# Under the app's 15 s. Finished batches are cached, so a retry continues where this stopped.
DEFAULT_TIMEOUT_SECONDS = 12

logger = structlog.get_logger()


@dataclass(frozen=True)
class TranslationJob:
    location_id: str
    # None lets the engine detect the language.
    source: str | None
    target: str
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS

    def hash_text(self, text: str) -> str:
        return sha256(f"{self.source}\n{text}".encode()).hexdigest()


def require_translator(runtime: Runtime) -> Translator:
    if not runtime.translator:
        raise UnprocessableError("translation_off", "CREWMARK_TRANSLATION_URL is not set.")
    return runtime.translator


def report_engine_failure(error: Exception) -> UnavailableError:
    """Log `error` and return the refusal for the caller."""
    logger.warning("translation_failed", reason=repr(error))
    return UnavailableError("translation_failed", "The translation engine did not respond.")


async def translate_texts(
    runner: UserRunner, job: TranslationJob, texts: list[str]
) -> dict[str, str]:
    """Return the translation of each of `texts`. A text without letters stays as it is."""
    translator = require_translator(runner.runtime)
    translations = {
        text: text for text in texts if job.source == job.target or not any(map(str.isalpha, text))
    }
    translations |= await runner.read(_load_translations, job, texts)
    missing_texts = [text for text in dict.fromkeys(texts) if text not in translations]
    deadline = anyio.current_time() + job.timeout_seconds
    for start in range(0, len(missing_texts), BATCH_SIZE):
        batch = missing_texts[start : start + BATCH_SIZE]
        try:
            with anyio.fail_after(deadline - anyio.current_time()):
                results = await translator.translate(batch, job.source, job.target)
        except (TranslatorError, TimeoutError) as error:
            raise report_engine_failure(error) from error
        # An empty result would silently drop a step.
        translated = {
            text: result.strip() or text for text, result in zip(batch, results, strict=True)
        }
        await runner.write(_store_translations, job, translated)
        translations |= translated
    return translations


def _load_translations(
    context: TransactionContext, job: TranslationJob, texts: list[str]
) -> dict[str, str]:
    texts_by_hash = {job.hash_text(text): text for text in texts}
    rows = context.session.execute(
        select(CachedTranslation.source_hash, CachedTranslation.text).where(
            CachedTranslation.location_id == job.location_id,
            CachedTranslation.language == job.target,
            CachedTranslation.source_hash.in_(texts_by_hash),
        )
    )
    return {texts_by_hash[source_hash]: text for source_hash, text in rows}


def _store_translations(
    context: TransactionContext, job: TranslationJob, translations: dict[str, str]
) -> None:
    # Another request may have stored the same text during the engine call.
    stored_texts = _load_translations(context, job, list(translations))
    context.session.add_all(
        CachedTranslation(
            location_id=job.location_id,
            language=job.target,
            source_hash=job.hash_text(text),
            text=translation,
            created_at=context.now,
        )
        for text, translation in translations.items()
        if text not in stored_texts
    )
