from dev.demo.business import Demo


def seed_questions(demo: Demo) -> None:
    pass
