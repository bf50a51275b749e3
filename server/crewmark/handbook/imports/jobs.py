from datetime import timedelta

from sqlalchemy import delete, select

from crewmark.context import TransactionContext
from crewmark.handbook.imports.models import ImportStatus, ProcedureImport
from crewmark.handbook.imports.service import finish_import, get_interrupted_result
from crewmark.transactions import SystemRunner

FINISHED_IMPORT_RETENTION = timedelta(days=1)


def expire_imports(context: TransactionContext) -> None:
    abandoned_imports = context.session.execute(
        select(ProcedureImport.id, ProcedureImport.source).where(
            ProcedureImport.deadline_at <= context.now,
            ProcedureImport.status == ImportStatus.PROCESSING,
        )
    )
    for import_id, source in abandoned_imports.all():
        finish_import(context, import_id, get_interrupted_result(source, "import_interrupted"))
    context.session.flush()
    context.session.execute(
        delete(ProcedureImport).where(
            ProcedureImport.deadline_at <= context.now - FINISHED_IMPORT_RETENTION
        )
    )


async def close_abandoned_imports(runner: SystemRunner) -> None:
    """Finish the imports of a server process that stopped, and delete old import records."""
    await runner.write(expire_imports)
