from typing import Protocol, TypeVar

import httpx
from pydantic import BaseModel, Field, HttpUrl, TypeAdapter, ValidationError

from crewmark.settings import Settings

REQUEST_TIMEOUT_SECONDS = 10

ResultT = TypeVar("ResultT")


class TranslatorError(Exception):
    """The engine failed, refused the request or did not answer in time."""


class Translator(Protocol):
    async def list_languages(self) -> list[str]:
        """Return the codes of the languages that English can be translated into."""

    async def translate(self, texts: list[str], source: str | None, target: str) -> list[str]:
        """Return one translation for each plain text. A `source` of None is detected."""


class _Language(BaseModel):
    code: str
    targets: list[str]


class _TranslationResult(BaseModel):
    texts: list[str] = Field(alias="translatedText")


_LANGUAGES_ADAPTER = TypeAdapter(list[_Language])
_TRANSLATION_ADAPTER = TypeAdapter(_TranslationResult)


class LibreTranslateTranslator:
    """A self-hosted LibreTranslate. An `api_key` parameter in `url` is sent in each request."""

    def __init__(self, url: HttpUrl) -> None:
        parsed_url = httpx.URL(str(url))
        self._api_key: str | None = parsed_url.params.get("api_key")
        self._base_url = parsed_url.copy_with(query=None)
        self._ssl_context = httpx.create_ssl_context()

    async def list_languages(self) -> list[str]:
        languages = await self._send_request("GET", "languages", None, _LANGUAGES_ADAPTER)
        return next((language.targets for language in languages if language.code == "en"), [])

    async def translate(self, texts: list[str], source: str | None, target: str) -> list[str]:
        body = {"q": texts, "source": source or "auto", "target": target, "format": "text"}
        credentials = {"api_key": self._api_key} if self._api_key else {}
        result = await self._send_request(
            "POST", "translate", {**body, **credentials}, _TRANSLATION_ADAPTER
        )
        if len(result.texts) != len(texts):
            raise TranslatorError(f"Sent {len(texts)} texts and received {len(result.texts)}.")
        return result.texts

    async def _send_request(
        self, method: str, path: str, body: object, adapter: TypeAdapter[ResultT]
    ) -> ResultT:
        # Only the error's type or status is reported: a response can repeat a user's text.
        try:
            async with httpx.AsyncClient(
                base_url=self._base_url, timeout=REQUEST_TIMEOUT_SECONDS, verify=self._ssl_context
            ) as client:
                response = await client.request(method, path, json=body)
            if not response.is_success:
                raise TranslatorError(f"{method} /{path} returned {response.status_code}.")
            return adapter.validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            raise TranslatorError(f"{method} /{path} failed: {type(error).__name__}.") from None


def create_translator(settings: Settings) -> Translator | None:
    return LibreTranslateTranslator(settings.translation_url) if settings.translation_url else None
