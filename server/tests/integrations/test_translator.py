"""Runs against a local server with the request and response shapes of LibreTranslate's app.py."""

import anyio
import pytest
from pydantic import HttpUrl

from crewmark.integrations.translator import LibreTranslateTranslator, TranslatorError
from dev.processes import find_free_port
from tests.support.listeners import run_json_listener


@pytest.fixture
def engine():
    with run_json_listener() as listener:
        yield listener


def create_translator(port, path=""):
    return LibreTranslateTranslator(HttpUrl(f"http://127.0.0.1:{port}{path}"))


def test_texts_are_sent_as_one_plain_text_batch(engine):
    engine.response = 200, {"translatedText": ["Vienas", "Du"]}
    translator = create_translator(engine.port)
    assert anyio.run(translator.translate, ["One", "Two"], None, "lt") == ["Vienas", "Du"]
    expected_body = {"q": ["One", "Two"], "source": "auto", "target": "lt", "format": "text"}
    assert engine.requests == [("/translate", expected_body)]


def test_the_urls_path_prefix_and_api_key_are_used(engine):
    engine.response = 200, {"translatedText": ["Vienas"]}
    translator = create_translator(engine.port, "/engine?api_key=secret")
    anyio.run(translator.translate, ["One"], "en", "lt")
    ((path, body),) = engine.requests
    assert (path, body["api_key"]) == ("/engine/translate", "secret")


def test_languages_are_the_targets_of_english(engine):
    languages = [
        {"code": "pl", "name": "Polish", "targets": ["en"]},
        {"code": "en", "name": "English", "targets": ["lt", "pl"]},
    ]
    engine.response = 200, languages
    assert anyio.run(create_translator(engine.port).list_languages) == ["lt", "pl"]


@pytest.mark.parametrize(
    "response",
    [
        (400, {"error": "xx is not supported"}),
        (429, {"error": "Slowdown"}),
        (200, {"translatedText": []}),
        (200, "<html>"),
    ],
)
def test_a_refusal_or_a_malformed_response_is_a_translator_error(engine, response):
    engine.response = response
    with pytest.raises(TranslatorError):
        anyio.run(create_translator(engine.port).translate, ["One"], "en", "lt")


def test_an_unreachable_engine_is_a_translator_error():
    with pytest.raises(TranslatorError):
        anyio.run(create_translator(find_free_port()).list_languages)
