"""Keeps each location's search index in memory.

Every question first reads the revision of each published text and compares it with the index, so
any number of server processes answer from the current handbook without signalling each other.
"""

from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from threading import Lock
from typing import NamedTuple

from sqlalchemy import and_, bindparam, select

from crewmark.context import TransactionContext
from crewmark.handbook.models import Procedure, ProcedureStatus, ProcedureVersion
from crewmark.questions.retrieval.documents import Document, analyze_document
from crewmark.questions.retrieval.index import HandbookIndex

MAX_CACHED_LOCATION_COUNT = 128

_IS_PUBLISHED = and_(
    Procedure.location_id == bindparam("location_id"), Procedure.status == ProcedureStatus.PUBLISHED
)
_KEY_QUERY = (
    select(Procedure.id, Procedure.revision, Procedure.id, Procedure.revision, Procedure.updated_at)
    .where(_IS_PUBLISHED)
    .union_all(
        select(
            Procedure.id,
            Procedure.revision,
            ProcedureVersion.id,
            ProcedureVersion.revision,
            ProcedureVersion.updated_at,
        )
        .join_from(Procedure, ProcedureVersion)
        .where(_IS_PUBLISHED, ProcedureVersion.source_revision == Procedure.revision)
    )
)


class TextKey(NamedTuple):
    """Identifies one revision of a procedure's original text, or of a current version."""

    procedure_id: str
    procedure_revision: int
    text_id: str
    text_revision: int
    updated_at: datetime

    @property
    def is_original(self) -> bool:
        return self.text_id == self.procedure_id


class SourceText(NamedTuple):
    title: str
    body_markdown: str
    language: str


@dataclass(frozen=True)
class IndexedHandbook:
    documents: dict[TextKey, Document]
    index: HandbookIndex


@dataclass(frozen=True)
class HandbookSnapshot:
    """The published handbook as one transaction saw it, as a difference from the cache."""

    location_id: str
    keys: set[TextKey]
    cached_documents: dict[TextKey, Document]
    uncached_texts: dict[TextKey, SourceText]


class _CacheEntry:
    def __init__(self) -> None:
        self.handbook: IndexedHandbook | None = None
        self.build_lock = Lock()


@lru_cache(maxsize=MAX_CACHED_LOCATION_COUNT)
def _get_cache_entry(location_id: str) -> _CacheEntry:
    return _CacheEntry()


def read_handbook(context: TransactionContext, location_id: str) -> HandbookSnapshot:
    cached_handbook = _get_cache_entry(location_id).handbook
    cached_documents = cached_handbook.documents if cached_handbook else {}
    rows = context.session.execute(_KEY_QUERY, {"location_id": location_id})
    keys = {TextKey(*row) for row in rows}
    uncached_keys = {key.text_id: key for key in keys if key not in cached_documents}
    uncached_texts = {}
    for model in (Procedure, ProcedureVersion) if uncached_keys else ():
        columns = select(model.id, model.title, model.body_markdown, model.language)
        for text_id, *text in context.session.execute(columns.where(model.id.in_(uncached_keys))):
            uncached_texts[uncached_keys[text_id]] = SourceText(*text)
    return HandbookSnapshot(location_id, keys, cached_documents, uncached_texts)


def index_handbook(snapshot: HandbookSnapshot) -> IndexedHandbook:
    """Return the index of `snapshot`, analyzing only changed texts. Call it in a worker thread."""
    entry = _get_cache_entry(snapshot.location_id)
    with entry.build_lock:
        if not entry.handbook or entry.handbook.documents.keys() != snapshot.keys:
            documents = {
                key: snapshot.cached_documents.get(key)
                or analyze_document(key.procedure_id, *snapshot.uncached_texts[key])
                for key in sorted(snapshot.keys)
            }
            entry.handbook = IndexedHandbook(documents, HandbookIndex(list(documents.values())))
        return entry.handbook
