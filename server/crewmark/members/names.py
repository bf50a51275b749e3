from collections.abc import Iterable

from sqlalchemy import bindparam, select

from crewmark.context import TransactionContext
from crewmark.members.models import Membership

NAMES_QUERY = select(Membership.id, Membership.display_name).where(
    Membership.id.in_(bindparam("ids", expanding=True))
)


def get_display_names(
    context: TransactionContext, membership_ids: Iterable[str | None]
) -> dict[str, str]:
    """Return the names by membership id in one query, inactive members included."""
    rows = context.execute(NAMES_QUERY, {"ids": list(set(filter(None, membership_ids)))})
    return {row.id: row.display_name for row in rows.all()}
