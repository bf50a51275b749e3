import csv
from datetime import datetime
from io import BytesIO, StringIO

import pdfplumber

from tests.shifts.factories import create_manual_shift


def request_report(person, site, name="hours", file_format="json", **params):
    """The default range is the previous week and the first test day."""
    defaults = {"locationId": site.location_id, "from": "2027-01-04", "to": "2027-01-11"}
    return person.get(f"/reports/{name}", params={**defaults, "format": file_format, **params})


def read_csv(response, delimiter=","):
    assert response.status_code == 200, response.text
    text = response.content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline=""), delimiter=delimiter))


def read_pdf_pages(content):
    with pdfplumber.open(BytesIO(content)) as pdf:
        return [page.extract_text() for page in pdf.pages]


def add_shift(site, person, local_start, hours=8):
    """Add a manual shift in Vilnius winter time. Over 12 `hours`, it awaits review."""
    clock_in_at = datetime.fromisoformat(f"{local_start}+02:00")
    return create_manual_shift(site.owner, person, clock_in_at, hours)
