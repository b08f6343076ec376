from uuid import UUID

MEMBER_EMAIL = "member@example.com"
MEMBER_PHONE = "+821012345678"
SECOND_MEMBER_EMAIL = "friend@example.com"
SECOND_MEMBER_PHONE = "+821023456789"
STAFF_EMAIL = "staff@example.com"
OPERATOR_EMAIL = "operator@example.com"

# Open 24 hours, with drive-through and delivery.
STAFF_STORE_ID = UUID("00000000-0000-7000-8000-000000000101")
STAFF_STORE_LAT = 37.5447
STAFF_STORE_LNG = 127.0557
