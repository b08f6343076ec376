def seed_history() -> None:
    """Add the sample order history and coupons."""
