from sqlalchemy import bindparam, select

from crewmark.auth.models import User
from crewmark.businesses.models import Location
from crewmark.context import RequestContext, TransactionContext
from crewmark.members.access import require_manager
from crewmark.members.models import Membership
from crewmark.pagination import Page
from crewmark.translations.languages import BUILT_IN_LANGUAGES, describe_language
from crewmark.translations.schemas import TranslationLanguage

_TEAM_LANGUAGE_QUERY = (
    select(User.locale)
    .join(Membership, Membership.user_id == User.id)
    .where(Membership.location_id == bindparam("location_id"), Membership.active)
    .union(select(Location.language).where(Location.id == bindparam("location_id")))
)


def list_team_languages(context: TransactionContext, location_id: str) -> list[str]:
    """Return the location's language and those of its active members."""
    return sorted(context.session.scalars(_TEAM_LANGUAGE_QUERY, {"location_id": location_id}))


def list_writing_languages(context: RequestContext, location_id: str) -> Page[TranslationLanguage]:
    """Return the languages that the editor offers."""
    require_manager(context, location_id)
    translate_to = context.session.get_one(Location, location_id).translate_to
    codes = [*BUILT_IN_LANGUAGES, *list_team_languages(context, location_id), *translate_to]
    return Page(items=[describe_language(code) for code in dict.fromkeys(codes)])
