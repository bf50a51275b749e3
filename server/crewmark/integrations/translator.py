from typing import Protocol

from crewmark.settings import Settings


class Translator(Protocol):
    pass


def create_translator(settings: Settings) -> Translator | None:
    return None
