from dev.demo.business import Demo


def seed_shifts(demo: Demo) -> None:
    pass
