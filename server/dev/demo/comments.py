from dev.demo.business import Demo


def seed_comments(demo: Demo) -> None:
    pass
