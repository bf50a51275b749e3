from dev.demo.business import Demo


def seed_handbook(demo: Demo) -> None:
    pass
