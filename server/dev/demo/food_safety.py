from dev.demo.business import Demo


def seed_food_safety(demo: Demo) -> None:
    pass
