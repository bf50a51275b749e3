import pytest

from crewmark.questions.retrieval.language import detect_language


@pytest.mark.parametrize(
    ("text", "default", "expected"),
    [
        ("Kaip uždaryti kasą?", "en", "lt"),
        ("kaip uzdaryti kasa", "en", "lt"),
        ("KUR GESINTUVAS", "en", "lt"),
        ("How do I close the till?", "lt", "en"),
        ("Is Rūta working today?", "lt", "en"),
        ("How do I close the till?", "pl", "en"),
        ("wifi?", "lt", "lt"),
        ("???", "en-GB", "en"),
        ("Jak zamknąć kasę?", "pl", "pl"),
        ("Як закрити касу?", "uk", "uk"),
    ],
)
def test_the_language_comes_from_the_text_unless_it_is_ambiguous(text, default, expected):
    assert detect_language(text, default) == expected
