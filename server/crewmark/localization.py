from dataclasses import dataclass


def get_base_language(language: str) -> str:
    """Return "pt" for "pt-BR"."""
    return language.partition("-")[0]


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template in both languages. Any other language gets English."""

    en: str
    lt: str

    def format(self, language: str, /, **values: object) -> str:
        template = self.lt if get_base_language(language) == "lt" else self.en
        return template.format(**values)
