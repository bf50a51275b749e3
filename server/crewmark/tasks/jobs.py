from crewmark.transactions import SystemRunner


async def generate_task_instances(runner: SystemRunner) -> None:
    pass
