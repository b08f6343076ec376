def seed_notices() -> None:
    """Add the sample notices and level benefits."""
