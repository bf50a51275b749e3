import pytest

from crewmark.settings import Settings, load_settings

VALID_ENVIRONMENT = {
    "CREWMARK_SECRET_KEY": "k" * 32,
    "CREWMARK_SMTP_URL": "smtps://mail.example.com",
    "CREWMARK_MAIL_FROM": "Crewmark <crewmark@example.com>",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_optional_services_are_off_by_default():
    settings = load_settings(Settings)
    assert settings.push_gateway_url is settings.translation_url is None


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("CREWMARK_SECRET_KEY", ""),
        ("CREWMARK_SECRET_KEY", "short-secret"),
        ("CREWMARK_SMTP_URL", "https://mail.example.com"),
        ("CREWMARK_MAIL_FROM", "Crewmark"),
        ("CREWMARK_DATABASE_URL", "mysql://localhost/crewmark"),
        ("CREWMARK_PUSH_GATEWAY_URL", "gorush"),
    ],
)
def test_an_invalid_setting_exits_with_one_line_that_names_it(monkeypatch, name, value):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=f"^[^\n]*{name}[^\n]*$"):
        load_settings(Settings)


def test_an_invalid_secret_is_not_printed(monkeypatch):
    monkeypatch.setenv("CREWMARK_SECRET_KEY", "short-secret")
    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)
    assert "short-secret" not in str(exit_info.value)
