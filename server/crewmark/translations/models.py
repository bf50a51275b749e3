from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import Base, LocationId


class CachedTranslation(Base):
    """Belongs to a location, so that deleting a business deletes its translated text too."""

    __tablename__ = "cached_translations"

    location_id: Mapped[LocationId] = mapped_column(primary_key=True)
    language: Mapped[str] = mapped_column(primary_key=True)
    # SHA-256 of the source language and the source text.
    source_hash: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
