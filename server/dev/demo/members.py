from dev.demo.business import Demo


def seed_members(demo: Demo) -> None:
    pass
