from dataclasses import replace

import pytest

from tests.questions.factories import (
    LITHUANIAN_TILL_STEPS,
    TILL_STEPS,
    ask,
    create_lithuanian_version,
    create_procedure,
    list_pushes,
    list_translation_requests,
    update_procedure,
)

LITHUANIAN_QUESTION = "Kaip uždaryti kasą?"


class TestWithTranslator:
    def test_a_lithuanian_procedure_is_quoted_as_written(self, site, staff):
        procedure_id = create_procedure(site, "Kasos uždarymas", LITHUANIAN_TILL_STEPS, "lt")
        question = ask(staff, site, LITHUANIAN_QUESTION)
        assert (question["language"], question["answer"]) == ("lt", LITHUANIAN_TILL_STEPS)
        assert question["citedProcedureIds"] == [procedure_id]

    def test_a_version_is_preferred_to_machine_translation(self, site, staff):
        procedure_id = create_procedure(site)
        create_lithuanian_version(site, procedure_id)
        question = ask(staff, site, LITHUANIAN_QUESTION)
        assert (question["answer"], question["citedProcedureIds"]) == (
            LITHUANIAN_TILL_STEPS,
            [procedure_id],
        )

    def test_an_english_procedure_is_translated_and_labeled(self, site, staff):
        create_procedure(site, body="1. Print the Z report.")
        question = ask(staff, site, LITHUANIAN_QUESTION)
        assert question["answer"] == "1. Atspausdinkite Z ataskaitą."
        assert question["quotation"]["source"] == "machineTranslation"
        assert list_translation_requests(site.owner, site) == []

    def test_a_question_in_a_third_language_is_searched_in_english(self, site):
        create_procedure(site, body="1. Print the Z report.")
        question = ask(site.add_person(locale="uk"), site, "Як закрити касу?")
        assert question["answer"] == "1. Роздрукуйте Z-звіт."

    def test_an_engine_failure_gives_the_original(self, site, staff, runtime):
        create_procedure(site)
        runtime.translator.is_failing = True
        question = ask(staff, site, LITHUANIAN_QUESTION)
        assert (question["answer"], question["quotation"]["source"]) == (TILL_STEPS, "untranslated")


class TestWithoutTranslator:
    @pytest.fixture
    def runtime(self, runtime):
        return replace(runtime, translator=None)

    def test_an_english_procedure_is_quoted_untranslated(self, site, staff):
        create_procedure(site)
        question = ask(staff, site, LITHUANIAN_QUESTION)
        assert (question["answer"], question["quotation"]["source"]) == (TILL_STEPS, "untranslated")

    def test_an_out_of_date_version_is_not_quoted(self, site, staff):
        procedure_id = create_procedure(site)
        create_lithuanian_version(site, procedure_id)
        update_procedure(site, procedure_id, body_markdown="Leave €150.")
        assert ask(staff, site, LITHUANIAN_QUESTION)["answer"] == "Leave €150."

    def test_several_askers_make_one_translation_request(self, site, staff, manager, push_sender):
        create_procedure(site)
        for person in (staff, staff, site.add_person()):
            ask(person, site, LITHUANIAN_QUESTION)
        (request,) = list_translation_requests(manager, site)
        assert (request["language"], request["askerCount"]) == ("lt", 2)
        assert list_pushes(push_sender) == [(manager.user_id, "translationRequested")]

    def test_publishing_the_version_notifies_the_asker(self, site, staff, manager):
        procedure_id = create_procedure(site)
        ask(staff, site, LITHUANIAN_QUESTION)
        create_lithuanian_version(site, procedure_id)
        (notification,) = staff.get("/notifications").json()["items"]
        assert (notification["kind"], notification["targetId"]) == (
            "translationPublished",
            procedure_id,
        )
        assert list_translation_requests(manager, site) == []

    def test_deleting_the_procedure_deletes_its_notifications(self, site, staff, manager):
        procedure_id = create_procedure(site)
        ask(staff, site, LITHUANIAN_QUESTION)
        assert manager.delete(f"/procedures/{procedure_id}").status_code == 204
        assert manager.get("/notifications").json()["items"] == []

    def test_staff_cannot_list_translation_requests(self, site, staff):
        assert staff.get(f"/translation-requests?locationId={site.location_id}").status_code == 403
