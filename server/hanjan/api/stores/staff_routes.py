from http import HTTPStatus
from uuid import UUID

from hanjan.api.common.access import get_current_user
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.menu.schemas import SoldOutRequestSchema
from hanjan.api.stores.schemas import CardAcceptanceRequestSchema, PauseRequestSchema, StoreStateSchema
from hanjan.extensions import db
from hanjan.services.menu.sold_out import set_item_sold_out
from hanjan.services.stores.controls import pause_store, resume_store, set_card_excluded
from hanjan.services.stores.queries import StoreState, get_store_state

blueprint = Blueprint("staff_store", __name__)


@blueprint.get("/staff/store")
@blueprint.require_store_staff
@blueprint.response(HTTPStatus.OK, StoreStateSchema)
def get_staff_store(store_id: UUID) -> StoreState:
    """Get the caller's store with its pause and its sold-out items."""
    return get_store_state(store_id)


@blueprint.put("/staff/store/card-acceptance")
@blueprint.require_store_staff
@blueprint.arguments(CardAcceptanceRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, StoreStateSchema)
def update_card_acceptance(store_id: UUID, card_excluded: bool) -> StoreState:
    """Set whether the store refuses the prepaid card."""
    set_card_excluded(get_current_user().id, store_id, card_excluded=card_excluded)
    db.session.commit()
    return get_store_state(store_id)


@blueprint.put("/staff/store/pause")
@blueprint.require_store_staff
@blueprint.arguments(PauseRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, StoreStateSchema)
def pause_new_orders(store_id: UUID, minutes: int) -> StoreState:
    """Refuse new orders for `minutes` from now."""
    pause_store(get_current_user().id, store_id, minutes)
    db.session.commit()
    return get_store_state(store_id)


@blueprint.delete("/staff/store/pause")
@blueprint.require_store_staff
@blueprint.response(HTTPStatus.OK, StoreStateSchema)
def resume_new_orders(store_id: UUID) -> StoreState:
    """End the pause early."""
    resume_store(get_current_user().id, store_id)
    db.session.commit()
    return get_store_state(store_id)


@blueprint.put("/staff/menu/<uuid:menu_item_id>/sold-out")
@blueprint.require_store_staff
@blueprint.arguments(SoldOutRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, StoreStateSchema)
def update_sold_out(store_id: UUID, menu_item_id: UUID, is_sold_out: bool) -> StoreState:
    """Mark an item sold out or available at the store."""
    set_item_sold_out(get_current_user().id, store_id, menu_item_id, is_sold_out=is_sold_out)
    db.session.commit()
    return get_store_state(store_id)
