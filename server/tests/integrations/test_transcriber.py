"""HttpTranscriber runs against a local server with the shapes of OpenAI's transcription API."""

import wave
from io import BytesIO
from unittest.mock import AsyncMock

import anyio
import pytest
from pydantic import HttpUrl

from crewmark.handbook.voice.audio import decode_recording
from crewmark.integrations.transcriber import (
    HttpTranscriber,
    TranscriberError,
    recognize_sentences,
    split_utterances,
)
from tests.handbook.documents import SPEECH_PATH
from tests.support.listeners import run_json_listener

PCM = bytes(range(200))


@pytest.fixture
def engine():
    with run_json_listener((200, {"text": "Išjunkite aparatą."})) as listener:
        yield listener


def transcribe(engine, url_suffix=""):
    transcriber = HttpTranscriber(HttpUrl(f"http://127.0.0.1:{engine.port}{url_suffix}"))
    return anyio.run(transcriber.transcribe, PCM, "lt", AsyncMock())


def test_the_recording_is_sent_as_wav_with_its_language(engine):
    assert transcribe(engine) == "Išjunkite aparatą."
    [(_, fields)] = engine.requests
    with wave.open(BytesIO(fields.pop("file"))) as file:
        assert (file.getframerate(), file.readframes(len(PCM))) == (16_000, PCM)
    assert fields == {"model": b"whisper-1", "language": b"lt", "response_format": b"json"}


@pytest.mark.parametrize("url_suffix", ["/asr", "/asr/", "/asr/v1", "/asr/v1/audio/transcriptions"])
def test_the_url_may_name_the_root_or_the_endpoint(engine, url_suffix):
    transcribe(engine, url_suffix)
    [(path, _)] = engine.requests
    assert path == "/asr/v1/audio/transcriptions"


def test_the_url_sets_the_model_and_api_key(engine):
    transcribe(engine, "?model=large&api_key=secret")
    [(path, fields)] = engine.requests
    assert (fields["model"], engine.last_headers["Authorization"]) == (b"large", "Bearer secret")
    assert path == "/v1/audio/transcriptions"


@pytest.mark.parametrize(("status", "body"), [(404, {"detail": "No model"}), (200, {"txt": ""})])
def test_a_refusal_or_malformed_response_is_an_error(engine, status, body):
    engine.response = status, body
    with pytest.raises(TranscriberError):
        transcribe(engine)


def test_speech_that_lasts_until_the_end_is_kept():
    frame_bytes = 960
    assert len(split_utterances(decode_recording(SPEECH_PATH)[: 30 * frame_bytes])) == 1


def test_pauses_inside_one_utterance_end_sentences():
    assert len(recognize_sentences(decode_recording(SPEECH_PATH))) == 3
