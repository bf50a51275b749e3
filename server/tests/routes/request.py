"""A valid request for a route, and who may make it."""

import json
from dataclasses import dataclass, field
from enum import Enum, auto
from string import Formatter

from crewmark.orm import generate_id
from dev.export_openapi import OUTPUT_PATH

OPENAPI = json.loads(OUTPUT_PATH.read_text(encoding="utf-8"))


class Access(Enum):
    PUBLIC = auto()
    ANY_ACCOUNT = auto()
    # Any active member of the record's location; for a staff member, their own records.
    MEMBER = auto()
    AUTHOR = auto()
    MANAGER = auto()
    # A manager of any location of the business.
    BUSINESS_MANAGER = auto()
    OWNER = auto()


@dataclass(frozen=True)
class Ref:
    """Stands for an attribute of Records."""

    name: str


NEW_ID = Ref("new_id")


def resolve_references(value, records):
    if isinstance(value, dict):
        return {key: resolve_references(item, records) for key, item in value.items()}
    if isinstance(value, Ref):
        return generate_id() if value == NEW_ID else getattr(records, value.name)
    return value


@dataclass(frozen=True)
class Route:
    """A path parameter that `path_params` omits is the attribute of Records with its name."""

    name: str
    access: Access
    body: dict | None = None
    query: dict = field(default_factory=dict)
    path_params: dict = field(default_factory=dict)
    file: bytes | None = None
    # An error code that refuses a caller too, besides 403 and 404.
    refusal_code: str | None = None

    @property
    def method(self):
        return self.name.split()[0]

    @property
    def path(self):
        return self.name.split()[1]

    def build_parts(self, records):
        """Return the request's "path", "query" and "body" values."""
        names = [name for _, name, _, _ in Formatter().parse(self.path) if name]
        path_params = {name: Ref(name) for name in names} | self.path_params
        parts = {"path": path_params, "query": self.query, "body": self.body}
        return resolve_references(parts, records)

    def send(self, client, parts):
        if self.file:
            content = {"data": parts["body"], "files": {"file": ("photo.jpg", self.file)}}
        else:
            content = {"json": parts["body"]}
        url = self.path.format(**parts["path"])
        return client.request(self.method, url, params=parts["query"], **content)
