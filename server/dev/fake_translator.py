"""A stand-in for LibreTranslate. It knows the demo's sentences, and tags any other text."""

import tomllib
from pathlib import Path

from crewmark.integrations.translator import TranslatorError

LANGUAGES = ["de", "en", "es", "lt", "lv", "pl", "ru", "uk"]
PHRASES_PATH = Path(__file__).parent / "demo" / "translations.toml"


class FakeTranslator:
    def __init__(self) -> None:
        self.is_failing = False
        self.translated_texts: list[str] = []
        phrases = tomllib.loads(PHRASES_PATH.read_text(encoding="utf-8"))["phrases"]
        self._phrases_by_text = {text: phrase for phrase in phrases for text in phrase.values()}

    async def list_languages(self) -> list[str]:
        self._raise_if_failing()
        return LANGUAGES

    async def translate(self, texts: list[str], source: str | None, target: str) -> list[str]:
        self._raise_if_failing()
        if target not in LANGUAGES:
            raise TranslatorError(f"target {target} is not supported.")
        self.translated_texts += texts
        return [
            self._phrases_by_text.get(text, {}).get(target, f"[{target}] {text}") for text in texts
        ]

    def _raise_if_failing(self) -> None:
        if self.is_failing:
            raise TranslatorError("is_failing is set.")
