"""Development tooling: the dev entry, fake gateways, seed data and test logins. Not in the wheel."""
