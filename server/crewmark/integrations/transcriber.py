from typing import Protocol

from crewmark.settings import Settings


class Transcriber(Protocol):
    pass


def create_transcriber(settings: Settings) -> Transcriber:
    return object()
