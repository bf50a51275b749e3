from crewmark.shifts.closing import close_all_expired_shifts
from crewmark.transactions import SystemRunner


async def close_expired_shifts(runner: SystemRunner) -> None:
    await runner.write(close_all_expired_shifts)
