import re
import wave
from collections.abc import Awaitable, Callable
from functools import cache
from io import BytesIO
from typing import Protocol

import httpx
from pocketsphinx import Decoder, Segmenter
from pydantic import BaseModel, HttpUrl, ValidationError

from crewmark.settings import Settings
from crewmark.workers import run_in_worker

# Audio is passed around as mono, signed 16-bit PCM at this rate.
SAMPLE_RATE = 16_000
SAMPLE_BYTES = 2
BYTES_PER_SECOND = SAMPLE_RATE * SAMPLE_BYTES

# A decoder frame lasts 10 ms.
MIN_SENTENCE_PAUSE_FRAMES = 30

ENDPOINT_PATH = "/v1/audio/transcriptions"
DEFAULT_MODEL = "whisper-1"
REQUEST_TIMEOUT = httpx.Timeout(480, connect=10)

# Receives the completed fraction, from 0 to 1.
ProgressCallback = Callable[[float], Awaitable[None]]


class TranscriberError(Exception):
    """The engine failed, refused the request or did not answer in time."""


class Transcriber(Protocol):
    async def transcribe(
        self, pcm: bytes, language: str, on_progress: ProgressCallback
    ) -> str | None:
        """Return punctuated text, or None if `language`, an ISO 639 code, is not supported."""


def split_utterances(pcm: bytes) -> list[bytes]:
    # Segmenter drops an utterance that lasts until the stream ends on a frame boundary.
    trailing_silence = bytes(BYTES_PER_SECOND)
    segments = Segmenter(sample_rate=SAMPLE_RATE).segment(BytesIO(pcm + trailing_silence))
    return [segment.pcm for segment in segments]


@cache
def load_decoder() -> Decoder:
    return Decoder(samprate=SAMPLE_RATE, loglevel="FATAL")


def recognize_sentences(pcm: bytes) -> list[str]:
    decoder = load_decoder()
    # The cached decoder would otherwise keep the noise estimate of another recording.
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(pcm, full_utt=True)
    decoder.end_utt()
    # Segmenter finds no pause in a noisy room, but the decoder's word timings still show them.
    sentences: list[list[str]] = []
    previous_end_frame = 0
    for segment in decoder.seg() or ():
        # Silence and noise are written as <sil> and [NOISE].
        if segment.word.startswith(("<", "[")):
            continue
        if not sentences or segment.start_frame - previous_end_frame >= MIN_SENTENCE_PAUSE_FRAMES:
            sentences.append([])
        # An alternative pronunciation is written as "the(2)".
        sentences[-1].append(re.sub(r"\(\d+\)$", "", segment.word))
        previous_end_frame = segment.end_frame
    return [f"{' '.join(words).capitalize()}." for words in sentences]


class PocketsphinxTranscriber:
    """The built-in engine. It has no punctuation, so each pause ends a sentence."""

    async def transcribe(
        self, pcm: bytes, language: str, on_progress: ProgressCallback
    ) -> str | None:
        if language != "en":
            return None
        utterances = await run_in_worker(split_utterances, pcm)
        sentences = []
        for count, utterance in enumerate(utterances, start=1):
            sentences += await run_in_worker(recognize_sentences, utterance)
            await on_progress(count / len(utterances))
        return " ".join(sentences)


class _Transcription(BaseModel):
    text: str


def encode_wav(pcm: bytes) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(SAMPLE_BYTES)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(pcm)
    return output.getvalue()


class HttpTranscriber:
    """A self-hosted `/v1/audio/transcriptions` endpoint.

    `url` is the server's root, its `/v1` or the endpoint itself. It may carry the parameters
    `model` and `api_key`, which are sent as a form field and a bearer token.
    """

    def __init__(self, url: HttpUrl) -> None:
        parsed_url = httpx.URL(str(url))
        prefix = parsed_url.path.rstrip("/").removesuffix(ENDPOINT_PATH).removesuffix("/v1")
        self._url = parsed_url.copy_with(path=prefix + ENDPOINT_PATH, query=None)
        self._model = parsed_url.params.get("model", DEFAULT_MODEL)
        api_key = parsed_url.params.get("api_key")
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._ssl_context = httpx.create_ssl_context()

    async def transcribe(
        self, pcm: bytes, language: str, on_progress: ProgressCallback
    ) -> str | None:
        # Only the error's type or status is reported: a response can repeat what was said.
        try:
            async with httpx.AsyncClient(
                timeout=REQUEST_TIMEOUT, verify=self._ssl_context, headers=self._headers
            ) as client:
                response = await client.post(
                    self._url,
                    data={"model": self._model, "language": language, "response_format": "json"},
                    files={"file": ("recording.wav", encode_wav(pcm), "audio/wav")},
                )
            if not response.is_success:
                raise TranscriberError(f"POST {ENDPOINT_PATH} returned {response.status_code}.")
            return _Transcription.model_validate_json(response.content).text
        except (httpx.HTTPError, ValidationError) as error:
            message = f"POST {ENDPOINT_PATH} failed: {type(error).__name__}."
            raise TranscriberError(message) from None


def create_transcriber(settings: Settings) -> Transcriber:
    url = settings.transcription_url
    return HttpTranscriber(url) if url else PocketsphinxTranscriber()
