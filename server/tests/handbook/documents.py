"""Builds sample documents and recordings."""

from io import BytesIO
from pathlib import Path

import docx
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate

# Synthesized with eSpeak NG: "Open the door. Turn on the light. Then close the window."
SPEECH_PATH = Path(__file__).parent / "fixtures" / "speech.m4a"


def create_docx(build):
    """Return the bytes of a document that `build(document)` fills."""
    document, output = docx.Document(), BytesIO()
    build(document)
    document.save(output)
    return output.getvalue()


def parse_word_xml(xml):
    return parse_xml(xml.replace(">", f" {nsdecls('w')}>", 1))


def create_paragraph(text, style="BodyText", **options):
    return Paragraph(text, getSampleStyleSheet()[style], **options)


def create_pdf(flowables, on_page=lambda canvas, document: None, **options):
    output = BytesIO()
    SimpleDocTemplate(output, **options).build(flowables, on_page, on_page)
    return output.getvalue()
