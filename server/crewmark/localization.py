from dataclasses import dataclass


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template in both languages. Any other language gets English."""

    en: str
    lt: str

    def format(self, language: str, /, **values: object) -> str:
        template = self.lt if language.partition("-")[0] == "lt" else self.en
        return template.format(**values)
