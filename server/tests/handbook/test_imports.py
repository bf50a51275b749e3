from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from reportlab.platypus import PageBreak

from crewmark.handbook.imports import processing, router, service
from crewmark.handbook.models import ProcedureSource
from crewmark.integrations.transcriber import BYTES_PER_SECOND, TranscriberError, encode_wav
from crewmark.orm import generate_id
from tests.handbook.documents import SPEECH_PATH, create_paragraph, create_pdf
from tests.handbook.factories import get_procedure, list_titles, patch_procedure, post_procedure
from tests.media.factories import post_file
from tests.support.server import START_TIME, read_error, read_json

FILES = {
    "document": ("document", "Closing_the_till.txt", b"1. Print the report."),
    "voice": ("recording", "recording.m4a", SPEECH_PATH.read_bytes()),
}


def build_request(site, source="document", file_name=None, content=None, **fields):
    kind, default_name, default_content = FILES[source]
    file_fields = (content or default_content, file_name or default_name)
    path = read_json(post_file(site.owner, site, *file_fields, kind=kind))["path"]
    request = {"id": generate_id(), "locationId": site.location_id, "language": "en"}
    return {**request, "source": source, "path": path, **fields}


def post_import(person, request):
    """The test client returns after background tasks, so the import has finished by then."""
    return person.post("/procedure-imports", json=request)


def get_import(person, request):
    return person.get(f"/procedure-imports/{request['id']}")


def start_import(site, *arguments, **fields):
    request = build_request(site, *arguments, **fields)
    read_json(post_import(site.owner, request))
    return request


def import_draft(site, *arguments, **fields):
    return read_json(get_procedure(site.owner, start_import(site, *arguments, **fields)))


@pytest.fixture
def stopped_processing(monkeypatch):
    """Leaves imports as a server process that died would."""
    monkeypatch.setattr(router, "process_import", AsyncMock())


def test_a_document_becomes_a_draft_named_after_the_file(site, staff):
    draft = import_draft(site)
    assert (draft["title"], draft["bodyMarkdown"]) == ("Closing the till", "1. Print the report.")
    assert (draft["status"], draft["source"]) == ("draft", "document")
    assert list_titles(staff, site) == []


def test_the_response_precedes_the_conversion(site, owner):
    request = build_request(site)
    response = post_import(owner, request)
    assert (response.status_code, response.json()["status"]) == (202, "processing")
    assert read_json(get_import(owner, request))["status"] == "done"


def test_the_documents_language_is_detected(site):
    assert import_draft(site, content="Įdėkite pinigus į seifą.".encode())["language"] == "lt"


def test_a_long_pdf_reports_progress(site, monkeypatch):
    fractions = []
    monkeypatch.setattr(processing, "save_progress", lambda _, __, value: fractions.append(value))
    pages = [item for i in range(20) for item in (create_paragraph(f"Item {i}."), PageBreak())]
    draft = import_draft(site, file_name="MANUAL.PDF", content=create_pdf(pages))
    assert draft["bodyMarkdown"].split("\n\n") == [f"Item {i}." for i in range(20)]
    assert fractions == [0.5, 1]


def test_a_refused_document_leaves_no_draft(site, owner):
    result = read_json(get_import(owner, start_import(site, file_name="till.pdf")))
    assert (result["status"], result["errorCode"]) == ("failed", "document_damaged")
    assert list_titles(owner, site) == []


def test_a_conversion_is_stopped_at_its_timeout(site, owner, monkeypatch):
    monkeypatch.setitem(service.TIMEOUTS, ProcedureSource.DOCUMENT, timedelta(0))
    assert read_json(get_import(owner, start_import(site)))["errorCode"] == "document_too_complex"


def test_a_repeated_request_creates_one_draft(site, owner):
    assert read_json(post_import(owner, start_import(site)))["status"] == "done"
    assert list_titles(owner, site) == ["Closing the till"]


def test_only_the_uploading_manager_has_access(site, other_site, manager, staff):
    request = build_request(site)
    assert read_error(post_import(staff, request)) == (403, "forbidden")
    assert read_error(post_import(manager, request)) == (422, "media_not_found")
    read_json(post_import(site.owner, request))
    assert get_import(other_site.owner, request).status_code == 404


def test_english_speech_becomes_steps(site):
    draft = import_draft(site, "voice", title="Voice note")
    assert (draft["title"], draft["transcriptionOutcome"]) == ("Voice note", "transcribed")
    steps = draft["bodyMarkdown"].splitlines()
    assert [step[:2] for step in steps] == ["1.", "2.", "3."]
    assert "close the window" in steps[2]


def test_without_an_engine_the_draft_has_the_recording(site, manager):
    draft = import_draft(site, "voice", language="lt")
    assert (draft["bodyMarkdown"], draft["transcriptionOutcome"]) == ("", "noEngine")
    assert manager.get(f"/media/{draft['recordingPath']}").content == SPEECH_PATH.read_bytes()


def test_silence_gives_an_empty_draft(site):
    draft = import_draft(site, "voice", content=encode_wav(bytes(BYTES_PER_SECOND)))
    assert draft["transcriptionOutcome"] == "noSpeech"


def test_staff_do_not_get_the_recording(site, owner, staff):
    draft = import_draft(site, "voice", language="lt")
    read_json(patch_procedure(owner, draft, bodyMarkdown="1. Stop.", status="published"))
    assert read_json(get_procedure(staff, draft))["recordingPath"] is None
    assert staff.get(f"/media/{draft['recordingPath']}").status_code == 404


def test_deleting_the_draft_deletes_its_recording(site, owner):
    draft = import_draft(site, "voice", language="lt")
    owner.delete(f"/procedures/{draft['id']}")
    assert owner.get(f"/media/{draft['recordingPath']}").status_code == 404


def test_concurrent_imports_are_limited(site, owner, stopped_processing):
    for _ in range(service.MAX_PROCESSING_COUNT):
        start_import(site)
    assert read_error(post_import(owner, build_request(site))) == (409, "too_many_imports")


def test_abandoned_imports_are_closed(server, site, owner, clock, stopped_processing):
    document_request, voice_request = start_import(site), start_import(site, "voice")
    clock.set_now(START_TIME + timedelta(minutes=11))
    server.run_jobs()
    assert read_json(get_import(owner, document_request))["errorCode"] == "import_interrupted"
    assert read_json(get_procedure(owner, voice_request))["recordingPath"] == voice_request["path"]


class TestFailingEngine:
    @pytest.fixture
    def runtime(self, runtime):
        transcriber = AsyncMock(**{"transcribe.side_effect": TranscriberError("Returned 500.")})
        return replace(runtime, transcriber=transcriber)

    def test_the_draft_keeps_the_recording(self, site):
        draft = import_draft(site, "voice")
        assert draft["transcriptionOutcome"] == "failed"
        assert site.owner.get(f"/media/{draft['recordingPath']}").status_code == 200


def test_a_procedure_cannot_take_the_id_of_an_unfinished_import(site, owner, stopped_processing):
    response = post_procedure(owner, site, id=start_import(site)["id"])
    assert read_error(response) == (409, "id_conflict")
