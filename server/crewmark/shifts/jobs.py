from crewmark.transactions import SystemRunner


async def close_expired_shifts(runner: SystemRunner) -> None:
    pass
