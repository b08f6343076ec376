def seed_cards() -> None:
    """Add the sample cards."""
