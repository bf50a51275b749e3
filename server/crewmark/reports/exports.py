"""The three exports, and their files."""

import re
from dataclasses import dataclass
from unicodedata import normalize

from sqlalchemy.orm import Session

from crewmark.localization import LocalizedText
from crewmark.reports import labels
from crewmark.reports.compliance_export import build_compliance_csv, build_compliance_pdf
from crewmark.reports.csv_writer import write_csv
from crewmark.reports.document import CsvTable, PdfContent
from crewmark.reports.hours_export import build_hours_csv, build_hours_pdf
from crewmark.reports.scope import ReportScope
from crewmark.reports.tasks_export import build_tasks_csv, build_tasks_pdf
from crewmark.reports.worker import ReportBuilder


@dataclass(frozen=True)
class Export:
    title: LocalizedText
    build_table: ReportBuilder[CsvTable]
    build_content: ReportBuilder[PdfContent]

    def build_csv(self, session: Session, scope: ReportScope) -> bytes:
        return write_csv(self.build_table(session, scope), scope.language)

    def build_pdf(self, session: Session, scope: ReportScope) -> bytes:
        # Deferred, so that only a worker that writes a PDF loads ReportLab and the fonts.
        from crewmark.reports.pdf_writer import write_pdf

        return write_pdf(scope.translate(self.title), self.build_content(session, scope), scope)

    def get_file_stem(self, scope: ReportScope) -> str:
        """Return a name that is safe in a header: "hours-report-old-town-2027-01-04-2027-01-10"."""
        name = f"{scope.translate(self.title)} {scope.subject_name} {scope.period}"
        ascii_name = normalize("NFKD", name).encode("ascii", "ignore").decode()
        return "-".join(re.findall(r"[a-z0-9]+", ascii_name.lower()))


HOURS_EXPORT = Export(labels.HOURS_TITLE, build_hours_csv, build_hours_pdf)
TASKS_EXPORT = Export(labels.TASKS_TITLE, build_tasks_csv, build_tasks_pdf)
COMPLIANCE_EXPORT = Export(labels.COMPLIANCE_TITLE, build_compliance_csv, build_compliance_pdf)
