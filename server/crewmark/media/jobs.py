from collections.abc import Sequence

from anyio import to_thread
from sqlalchemy import delete, or_, select

from crewmark.context import TransactionContext
from crewmark.media.models import Media
from crewmark.media.storage import delete_files
from crewmark.transactions import SystemRunner

BATCH_SIZE = 1000


def list_unused_paths(context: TransactionContext) -> Sequence[str]:
    """Return the files that expired unattached or detached, and those of deleted locations."""
    is_unused = or_(Media.expires_at <= context.now, Media.location_id.is_(None))
    return context.session.scalars(select(Media.path).where(is_unused).limit(BATCH_SIZE)).all()


def delete_media_rows(context: TransactionContext, paths: Sequence[str]) -> None:
    context.session.execute(delete(Media).where(Media.path.in_(paths)))


async def delete_unattached_media(runner: SystemRunner) -> None:
    """Delete files before their rows, so that the next run finishes an interrupted one."""
    paths = await runner.read(list_unused_paths)
    for path in paths:
        await to_thread.run_sync(delete_files, runner.runtime.settings.media_directory, path)
    if paths:
        await runner.write(delete_media_rows, paths)
