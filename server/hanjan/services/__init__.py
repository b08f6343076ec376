"""The business rules, a package per area. Services know no HTTP."""
