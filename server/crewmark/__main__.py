# Worker processes run this module too, and do not need the CLI's imports.
if __name__ == "__main__":
    from crewmark.cli import cli

    cli(prog_name="python -m crewmark")
