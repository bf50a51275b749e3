import pytest

from crewmark.errors import UnprocessableError
from crewmark.handbook.voice.audio import decode_recording
from crewmark.handbook.voice.steps import split_steps
from crewmark.integrations.transcriber import BYTES_PER_SECOND, encode_wav


@pytest.mark.parametrize(
    ("transcript", "expected_steps"),
    [
        (" Stop it.  Clean it!\n", ["Stop it.", "Clean it!"]),
        ("Stop it and then clean it.", ["Stop it.", "And then clean it."]),
        ("Step one, stop it. Step 2. Repeat step one.", ["Stop it.", "Repeat step one."]),
        ("First. Stop it.", ["First, stop it."]),
        ("If it beeps, then stop it.", ["If it beeps, then stop it."]),
        ("Add 1.5 l. Wait 5 min. longer.", ["Add 1.5 l.", "Wait 5 min. longer."]),
        ("Pirmas žingsnis: išjunkite, tada išvalykite.", ["Išjunkite.", "Tada išvalykite."]),
        ("", []),
    ],
)
def test_a_transcript_is_split_into_steps(transcript, expected_steps):
    assert split_steps(transcript) == expected_steps


def decode_content(tmp_path, content):
    path = tmp_path / "recording.m4a"
    path.write_bytes(content)
    return decode_recording(path)


def test_a_five_minute_recording_is_decoded_whole(tmp_path):
    pcm = bytes(range(256)) * (300 * BYTES_PER_SECOND // 256)
    assert decode_content(tmp_path, encode_wav(pcm)) == pcm


def test_a_longer_recording_is_refused(tmp_path):
    with pytest.raises(UnprocessableError, match="recording_too_long"):
        decode_content(tmp_path, encode_wav(bytes(306 * BYTES_PER_SECOND)))


@pytest.mark.parametrize(
    "content", [b"Not audio", b"ffconcat version 1.0\nfile other.wav\n"], ids=["text", "playlist"]
)
def test_a_file_that_is_not_audio_is_refused(tmp_path, content):
    (tmp_path / "other.wav").write_bytes(encode_wav(bytes(BYTES_PER_SECOND)))
    with pytest.raises(UnprocessableError, match="recording_damaged"):
        decode_content(tmp_path, content)
