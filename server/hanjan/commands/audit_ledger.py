import click
from flask.cli import with_appcontext

from hanjan.services.ledger_audit.invariants import INVARIANTS


@click.command("audit-ledger")
@with_appcontext
def audit_ledger() -> None:
    """Check the ledger's invariants, and name the rows that break them. Takes no locks."""
    failure_count = 0
    for number, invariant in enumerate(INVARIANTS, start=1):
        click.echo(f"[{number}/{len(INVARIANTS)}] {invariant.description}: ", nl=False)
        violations = invariant.list_violations()
        click.echo("FAILED" if violations else "ok")
        for violation in violations:
            click.echo(f"    {invariant.row_name} {violation}")
        failure_count += bool(violations)
    if failure_count:
        raise click.ClickException(f"{failure_count} of {len(INVARIANTS)} invariants failed.")
