def seed_gifts() -> None:
    """Add the sample gifts."""
