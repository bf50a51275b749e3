from dev.demo.business import Demo


def seed_tasks(demo: Demo) -> None:
    pass
