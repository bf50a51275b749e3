from crewmark.transactions import SystemRunner


async def delete_unattached_media(runner: SystemRunner) -> None:
    pass
