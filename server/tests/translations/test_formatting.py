import pytest

from crewmark.translations.placeholders import mask_placeholders
from crewmark.translations.segments import replace_segments


def test_markers_and_tables_never_reach_the_engine():
    markdown = "## Title\n\n1. One **now**\n   - two\n> three\n\n| a | 5 |\n| --- | --- |\n"
    expected = "## <Title>\n\n1. <One now>\n   - <two>\n> <three>\n\n| <a> | 5 |\n| --- | --- |\n"
    assert replace_segments(markdown, lambda text: f"<{text}>") == expected


def test_a_negative_number_is_not_a_list_marker():
    assert replace_segments("-18 degrees", lambda text: f"<{text}>") == "<-18 degrees>"


def test_placeholders_are_restored_in_the_translations_order():
    masked = mask_placeholders("{{name}} has {{count}} tasks in room 701")
    assert masked.text == "702 has 703 tasks in room 701"
    assert masked.restore_placeholders("701: 703 x 702") == "701: {{count}} x {{name}}"


@pytest.mark.parametrize("translation", ["Labas", "701 701", "701 {{other}}"])
def test_a_translation_with_damaged_placeholders_is_rejected(translation):
    assert mask_placeholders("Hello {{name}}").restore_placeholders(translation) is None
