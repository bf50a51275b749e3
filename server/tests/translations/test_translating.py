from dataclasses import replace
from functools import partial

import anyio
import pytest

from crewmark.translations import cache, service
from tests.comments.factories import create_comment
from tests.questions.factories import ask, create_procedure, post_reply
from tests.support.server import read_error, read_json
from tests.tasks.factories import create_checklist, create_task


def translate(person, kind, record_id, language="lt"):
    body = {"kind": kind, "recordId": record_id, "language": language}
    return person.post("/translations", json=body)


def translate_interface(person, texts, language="pl"):
    return person.post("/translations/interface", json={"language": language, "texts": texts})


def offer_polish(site):
    read_json(site.owner.patch(f"/locations/{site.location_id}", json={"translateTo": ["pl"]}))


def get_settings(person):
    return read_json(person.get("/translations/settings"))


def test_a_comment_is_translated(site, staff):
    comment = create_comment(staff, create_task(site), "Out of oat milk")
    assert read_json(translate(staff, "comment", comment["id"]))["text"] == "[lt] Out of oat milk"


def test_a_task_is_translated_with_its_checklist(site, staff):
    checklist = create_checklist(site, required=["Flush"], optional=[])
    task_id = create_task(site, title="Prepare", description="Early", checklistId=checklist["id"])
    translation = read_json(translate(staff, "task", task_id))
    assert (translation["title"], translation["text"]) == ("[lt] Prepare", "[lt] Early")
    assert list(translation["itemTexts"].values()) == ["[lt] Flush"]


def test_a_procedure_keeps_its_numbered_steps(site, staff):
    procedure_id = create_procedure(site, body="1. One\n2. Two")
    translation = read_json(translate(staff, "procedure", procedure_id))
    assert translation["text"] == "1. [lt] One\n2. [lt] Two"


def test_a_reply_is_translated(site, staff, manager):
    question = ask(staff, site)
    post_reply(manager, question, "Certainly")
    assert read_json(translate(staff, "reply", question["id"]))["text"] == "[lt] Certainly"


def test_records_hidden_from_the_caller_never_reach_the_engine(site, staff, manager, runtime):
    task_id = create_task(site, assigneeId=manager.membership_id, assigneeRoleTag=None)
    question = ask(site.add_person(), site)
    post_reply(manager, question)
    hidden_records = [
        ("task", task_id),
        ("comment", create_comment(manager, task_id)["id"]),
        ("procedure", create_procedure(site, status="draft")),
        ("procedure", create_procedure(site.add_sibling())),
        ("question", question["id"]),
        ("reply", question["id"]),
    ]
    assert {translate(staff, *record).status_code for record in hidden_records} == {404}
    assert runtime.translator.translated_texts == []


def test_a_text_is_sent_to_the_engine_once(site, staff, manager, runtime):
    procedure_id = create_procedure(site, "Title", "Body")
    for person in (staff, manager):
        translate(person, "procedure", procedure_id)
    assert runtime.translator.translated_texts == ["Title", "Body"]


def test_a_cached_translation_is_deleted_after_30_days(server, staff, runtime, clock):
    translate_interface(staff, ["Old"], "lt")
    clock.advance(days=29)
    translate_interface(staff, ["New"], "lt")
    clock.advance(days=2)
    server.run_jobs()
    translate_interface(staff, ["Old", "New"], "lt")
    assert runtime.translator.translated_texts == ["Old", "New", "Old"]


def test_only_the_locations_languages_are_offered(site, staff):
    procedure_id = create_procedure(site)
    refusal = translate(staff, "procedure", procedure_id, "pl")
    offer_polish(site)
    assert read_error(refusal) == (422, "language_not_offered")
    assert read_json(translate(staff, "procedure", procedure_id, "pl"))["title"] == "Zamykanie kasy"


def test_an_engine_failure_can_be_retried(site, staff, runtime):
    procedure_id = create_procedure(site)
    runtime.translator.is_failing = True
    assert read_error(translate(staff, "procedure", procedure_id)) == (503, "translation_failed")
    runtime.translator.is_failing = False
    assert translate(staff, "procedure", procedure_id).is_success


def test_the_database_stays_available_during_an_engine_call(site, staff, runtime, monkeypatch):
    async def translate_after_writing(texts, source, target):
        with anyio.fail_after(cache.DEFAULT_TIMEOUT_SECONDS / 2):
            return await runtime.database.write(lambda session: texts)

    monkeypatch.setattr(runtime.translator, "translate", translate_after_writing)
    assert translate(staff, "procedure", create_procedure(site)).is_success


def test_an_engine_that_never_answers_times_out(site, staff, runtime, monkeypatch):
    monkeypatch.setattr(runtime.translator, "translate", lambda *_: anyio.sleep_forever())
    monkeypatch.setattr(service, "TranslationJob", partial(cache.TranslationJob, timeout_seconds=0))
    response = translate(staff, "procedure", create_procedure(site))
    assert read_error(response) == (503, "translation_failed")


def test_interface_texts_keep_their_placeholders(site, staff):
    offer_polish(site)
    response = translate_interface(staff, ["Sent to {{name}}", "{{count}}"])
    assert read_json(response)["texts"] == ["[pl] Sent to {{name}}", "{{count}}"]


def test_settings_name_the_locations_languages(site, staff):
    offer_polish(site)
    expected = {"isAvailable": True, "languages": [{"code": "pl", "name": "Polski"}]}
    assert get_settings(staff) == expected


def test_the_picker_lists_the_engines_other_languages(site, owner):
    page = read_json(owner.get(f"/translations/languages?locationId={site.location_id}"))
    assert [language["code"] for language in page["items"]] == ["de", "es", "lv", "pl", "ru", "uk"]


class TestWithoutTranslator:
    @pytest.fixture
    def runtime(self, runtime):
        return replace(runtime, translator=None)

    def test_settings_say_that_it_is_unavailable(self, site, staff):
        assert get_settings(staff)["isAvailable"] is False

    def test_translating_is_refused(self, site, staff):
        response = translate(staff, "procedure", create_procedure(site))
        assert read_error(response) == (422, "translation_off")
