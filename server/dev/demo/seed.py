from sqlalchemy.orm import Session

from crewmark.runtime import Runtime
from dev.demo.business import Demo
from dev.demo.comments import seed_comments
from dev.demo.food_safety import seed_food_safety
from dev.demo.handbook import seed_handbook
from dev.demo.members import seed_members
from dev.demo.questions import seed_questions
from dev.demo.shifts import seed_shifts
from dev.demo.tasks import seed_tasks

SEEDS = (
    seed_members,
    seed_shifts,
    seed_tasks,
    seed_comments,
    seed_food_safety,
    seed_handbook,
    seed_questions,
)


def seed_demo(runtime: Runtime) -> None:
    def run_seeds(session: Session) -> None:
        demo = Demo(session, runtime.settings, runtime.clock.get_now())
        for seed in SEEDS:
            seed(demo)

    runtime.database.write_sync(run_seeds)
