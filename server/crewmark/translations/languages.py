"""Which languages a member may translate into, and what they are called."""

from babel import Locale, UnknownLocaleError
from sqlalchemy import select

from crewmark.businesses.models import Location
from crewmark.context import RequestContext
from crewmark.errors import UnprocessableError
from crewmark.members.access import require_member
from crewmark.translations.schemas import TranslationLanguage

BUILT_IN_LANGUAGES = ("en", "lt")


def describe_language(code: str) -> TranslationLanguage:
    try:
        name = Locale.parse(code, sep="-").display_name or code
    except (UnknownLocaleError, ValueError):
        name = code
    return TranslationLanguage(code=code, name=name[:1].upper() + name[1:])


def list_location_languages(context: RequestContext, location_id: str) -> list[str]:
    require_member(context, location_id)
    return context.session.get_one(Location, location_id).translate_to


def list_user_languages(context: RequestContext) -> list[str]:
    """Return the caller's locale and their locations' languages, without the built-in ones."""
    code_lists = context.session.scalars(
        select(Location.translate_to).where(Location.id.in_(context.user.members_by_location_id))
    )
    return sorted({context.user.locale}.union(*code_lists).difference(BUILT_IN_LANGUAGES))


def find_offering_location(context: RequestContext, location_ids: list[str], language: str) -> str:
    """Return the first of `location_ids` at which the caller may translate into `language`."""
    is_always_offered = language in (*BUILT_IN_LANGUAGES, context.user.locale)
    for location_id in location_ids:
        if is_always_offered or language in list_location_languages(context, location_id):
            return location_id
    raise UnprocessableError(
        "language_not_offered", f"language {language} is not in the location's translateTo."
    )
