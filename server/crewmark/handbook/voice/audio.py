from collections.abc import Iterator
from itertools import chain
from pathlib import Path

import av

from crewmark.errors import UnprocessableError
from crewmark.integrations.transcriber import BYTES_PER_SECOND, SAMPLE_BYTES, SAMPLE_RATE

MAX_DURATION_SECONDS = 300
# The app stops the recorder from a timer, which fires slightly late.
DURATION_TOLERANCE_SECONDS = 5

# FFmpeg also has playlist formats, which open the files and URLs that they name.
CONTAINER_OPTIONS = {"format_whitelist": "mov,wav,mp3,aac,ogg,flac,matroska"}


def decode_recording(path: Path) -> bytes:
    """Return the recording in the PCM format that a Transcriber takes."""
    max_bytes = (MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) * BYTES_PER_SECOND
    pcm = bytearray()
    try:
        for chunk in _decode_chunks(path):
            pcm += chunk
            if len(pcm) > max_bytes:
                message = f"The recording exceeds {MAX_DURATION_SECONDS} s."
                raise UnprocessableError("recording_too_long", message)
    # IndexError: the container has no audio stream.
    except (av.FFmpegError, IndexError):
        raise UnprocessableError("recording_damaged", "The file is not decodable audio.") from None
    return bytes(pcm)


def _decode_chunks(path: Path) -> Iterator[bytes]:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with av.open(str(path), container_options=CONTAINER_OPTIONS) as container:
        # None flushes the resampler.
        for frame in chain(container.decode(audio=0), [None]):
            for resampled in resampler.resample(frame):
                # A plane is padded beyond its samples.
                yield bytes(resampled.planes[0])[: resampled.samples * SAMPLE_BYTES]
