"""HttpTranscriber runs against a local server with the shapes of OpenAI's transcription API."""

import json
import wave
from email import message_from_bytes
from http.server import BaseHTTPRequestHandler, HTTPServer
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
from tests.support.listeners import run_listener

PCM = bytes(range(200))


class TranscriptionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        content = self.rfile.read(int(self.headers["Content-Length"]))
        form = message_from_bytes(
            f"Content-Type: {self.headers['Content-Type']}\n\n".encode() + content
        )
        self.server.fields = {
            part.get_param("name", header="content-disposition"): part.get_payload(decode=True)
            for part in form.get_payload()
        }
        self.server.path, self.server.authorization = self.path, self.headers["Authorization"]
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.body).encode())


@pytest.fixture
def engine():
    with run_listener(HTTPServer(("127.0.0.1", 0), TranscriptionHandler)) as server:
        server.status, server.body = 200, {"text": "Išjunkite aparatą."}
        yield server


def transcribe(engine, url_suffix=""):
    transcriber = HttpTranscriber(HttpUrl(f"http://127.0.0.1:{engine.server_port}{url_suffix}"))
    return anyio.run(transcriber.transcribe, PCM, "lt", AsyncMock())


def test_the_recording_is_sent_as_wav_with_its_language(engine):
    assert transcribe(engine) == "Išjunkite aparatą."
    with wave.open(BytesIO(engine.fields.pop("file"))) as file:
        assert (file.getframerate(), file.readframes(len(PCM))) == (16_000, PCM)
    assert engine.fields == {"model": b"whisper-1", "language": b"lt", "response_format": b"json"}


@pytest.mark.parametrize("url_suffix", ["/asr", "/asr/", "/asr/v1", "/asr/v1/audio/transcriptions"])
def test_the_url_may_name_the_root_or_the_endpoint(engine, url_suffix):
    transcribe(engine, url_suffix)
    assert engine.path == "/asr/v1/audio/transcriptions"


def test_the_url_sets_the_model_and_api_key(engine):
    transcribe(engine, "?model=large&api_key=secret")
    assert (engine.fields["model"], engine.authorization) == (b"large", "Bearer secret")
    assert engine.path == "/v1/audio/transcriptions"


@pytest.mark.parametrize(("status", "body"), [(404, {"detail": "No model"}), (200, {"txt": ""})])
def test_a_refusal_or_malformed_response_is_an_error(engine, status, body):
    engine.status, engine.body = status, body
    with pytest.raises(TranscriberError):
        transcribe(engine)


def test_speech_that_lasts_until_the_end_is_kept():
    frame_bytes = 960
    assert len(split_utterances(decode_recording(SPEECH_PATH)[: 30 * frame_bytes])) == 1


def test_pauses_inside_one_utterance_end_sentences():
    assert len(recognize_sentences(decode_recording(SPEECH_PATH))) == 3
