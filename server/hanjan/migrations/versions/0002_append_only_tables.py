"""Make the ledgers and the audit log append-only."""

from alembic import op

revision = "0002"
down_revision = "0001"

TABLE_NAMES = ("card_transactions", "reward_entries", "audit_entries")


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'Table % is append-only.', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
        END $$
    """)
    for table_name in TABLE_NAMES:
        op.execute(f"""
            CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()
        """)


def downgrade() -> None:
    op.execute("DROP FUNCTION refuse_change CASCADE")
