from datetime import timedelta

from sqlalchemy import delete

from crewmark.context import TransactionContext
from crewmark.transactions import SystemRunner
from crewmark.translations.models import CachedTranslation

CACHE_LIFETIME = timedelta(days=30)


def delete_cached_rows(context: TransactionContext) -> None:
    is_expired = CachedTranslation.created_at < context.now - CACHE_LIFETIME
    context.session.execute(delete(CachedTranslation).where(is_expired))


async def delete_expired_translations(runner: SystemRunner) -> None:
    await runner.write(delete_cached_rows)
