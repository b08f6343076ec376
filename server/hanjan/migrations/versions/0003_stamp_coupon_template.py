"""Add the template of the coupon that 12 stamps grant."""

from alembic import op

revision = "0003"
down_revision = "0002"

TEMPLATE_ID = "00000000-0000-7000-8000-000000000001"


def upgrade() -> None:
    op.execute(f"""
        INSERT INTO coupon_templates (id, created_at, name, name_en, kind, value, valid_day_count)
        VALUES ('{TEMPLATE_ID}', now(), '스탬프 무료 음료', 'Stamp reward drink', 'free_drink', 0, 30)
    """)


def downgrade() -> None:
    op.execute(f"DELETE FROM coupon_templates WHERE id = '{TEMPLATE_ID}'")
