"""Assembles the server from the environment and the real integrations."""

import gc

import structlog
from fastapi import FastAPI

from crewmark.application import create_app
from crewmark.clock import SystemClock
from crewmark.database import Database
from crewmark.integrations.mailer import SmtpMailer
from crewmark.integrations.push_sender import GorushPushSender
from crewmark.integrations.transcriber import create_transcriber
from crewmark.integrations.translator import create_translator
from crewmark.logs import configure_logging
from crewmark.runtime import Runtime
from crewmark.settings import Settings, load_settings


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(Settings)
    database = Database(settings.database_url)
    gateway_url = settings.push_gateway_url
    structlog.get_logger().info(
        "optional_services",
        push_gateway="on" if gateway_url else "off",
        translation="on" if settings.translation_url else "off",
        transcription="on" if settings.transcription_url else "off (built-in English only)",
    )
    runtime = Runtime(
        settings=settings,
        database=database,
        clock=SystemClock(),
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        push_sender=(
            GorushPushSender(gateway_url, settings.ios_bundle_id, database) if gateway_url else None
        ),
        translator=create_translator(settings),
        transcriber=create_transcriber(settings),
    )
    app = create_app(runtime)
    # Otherwise every full collection traverses the imported modules, and stalls all requests.
    gc.freeze()
    return app
