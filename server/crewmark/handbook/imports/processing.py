"""Turns an upload into a draft, after the response to the request that started it."""

from pathlib import Path

import structlog
from anyio import BrokenWorkerProcess, fail_after, to_thread

from crewmark.errors import ApiError
from crewmark.handbook.documents.conversion import convert_document
from crewmark.handbook.imports.models import ProcedureImport
from crewmark.handbook.imports.service import (
    TIMEOUTS,
    Draft,
    Failure,
    finish_import,
    get_interrupted_result,
    save_progress,
)
from crewmark.handbook.models import ProcedureSource, TranscriptionOutcome
from crewmark.handbook.voice.audio import decode_recording
from crewmark.handbook.voice.steps import render_steps
from crewmark.integrations.transcriber import ProgressCallback, Transcriber, TranscriberError
from crewmark.localization import get_base_language
from crewmark.media.storage import get_file_path
from crewmark.questions.retrieval.language import detect_language
from crewmark.transactions import SystemRunner
from crewmark.workers import run_in_worker

logger = structlog.get_logger()


async def process_import(runner: SystemRunner, record: ProcedureImport) -> None:
    result: Draft | Failure
    try:
        with fail_after(TIMEOUTS[record.source].total_seconds()):
            result = await create_draft(runner, record)
    except ApiError as error:
        result = Failure(error.code)
    except (TimeoutError, MemoryError, BrokenWorkerProcess) as error:
        logger.warning("import_exceeded_limits", import_id=record.id, reason=type(error).__name__)
        result = get_interrupted_result(record.source, "document_too_complex")
    except TranscriberError as error:
        logger.warning("transcription_failed", import_id=record.id, reason=str(error))
        result = Draft(transcription_outcome=TranscriptionOutcome.FAILED)
    except Exception:
        logger.exception("import_failed", import_id=record.id)
        result = get_interrupted_result(record.source, "import_interrupted")
    await runner.write(finish_import, record.id, result)


async def create_draft(runner: SystemRunner, record: ProcedureImport) -> Draft:
    async def on_progress(fraction: float) -> None:
        await runner.write(save_progress, record.id, fraction)

    path = get_file_path(runner.runtime.settings.media_directory, record.media_path)
    if record.source == ProcedureSource.VOICE:
        transcriber = runner.runtime.transcriber
        return await transcribe_recording(transcriber, path, record.language, on_progress)
    title, body_markdown = await convert_document(path, on_progress)
    # The first call loads the glossary from disk.
    language = await to_thread.run_sync(detect_language, body_markdown, record.language)
    return Draft(body_markdown, title, language)


async def transcribe_recording(
    transcriber: Transcriber, path: Path, language: str, on_progress: ProgressCallback
) -> Draft:
    pcm = await run_in_worker(decode_recording, path)
    transcript = await transcriber.transcribe(pcm, get_base_language(language), on_progress)
    if transcript is None:
        return Draft(transcription_outcome=TranscriptionOutcome.NO_ENGINE)
    if steps := render_steps(transcript):
        return Draft(steps, transcription_outcome=TranscriptionOutcome.TRANSCRIBED)
    return Draft(transcription_outcome=TranscriptionOutcome.NO_SPEECH)
