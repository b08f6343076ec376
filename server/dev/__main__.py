"""The dev entry: `python -m dev serve`."""

from gevent import monkey

# Modules bind the blocking standard library when imported, so the patch comes first.
monkey.patch_all()

from dev.serve import run_command  # noqa: E402

run_command()
