from http import HTTPStatus

from flask import Response
from flask_smorest.fields import Upload
from marshmallow import Schema
from werkzeug.datastructures import FileStorage

from hanjan.api.common.access import get_current_user, require_role
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.downloads import document_workbook_response, send_workbook
from hanjan.api.media.uploads import allow_upload
from hanjan.api.stores.admin_schemas import StoreExportQuerySchema, StoreImportReportSchema
from hanjan.api.stores.workbook.files import MAX_FILE_BYTES
from hanjan.api.stores.workbook.reading import read_store_sheet
from hanjan.api.stores.workbook.writing import write_store_workbook
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.services.stores.importing import ImportPlan, import_stores, plan_store_import
from hanjan.services.stores.queries import list_active_stores

blueprint = Blueprint("admin_store_workbook", __name__)


class WorkbookUploadSchema(Schema):
    file = Upload(required=True)


@blueprint.get("/admin/stores/export")
@require_role(Role.OPERATOR)
@blueprint.arguments(StoreExportQuerySchema, location="query", as_kwargs=True)
@document_workbook_response(blueprint)
def export_store_workbook(language: str) -> Response:
    """Download the stores as a workbook that can be edited and imported."""
    return send_workbook(write_store_workbook(list_active_stores(), language), "hanjan-stores.xlsx")


@blueprint.post("/admin/stores/import/preview")
@require_role(Role.OPERATOR)
@allow_upload(MAX_FILE_BYTES)
@blueprint.arguments(WorkbookUploadSchema, location="files", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, StoreImportReportSchema)
def preview_store_import(file: FileStorage) -> ImportPlan:
    """Report what importing a workbook would change, and its errors by row. Writes nothing."""
    return plan_store_import(read_store_sheet(file.read()))


@blueprint.post("/admin/stores/import")
@require_role(Role.OPERATOR)
@allow_upload(MAX_FILE_BYTES)
@blueprint.arguments(WorkbookUploadSchema, location="files", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, StoreImportReportSchema)
def import_store_workbook(file: FileStorage) -> ImportPlan:
    """Create and update stores from a workbook. With any error in it, nothing changes."""
    plan = import_stores(get_current_user().id, read_store_sheet(file.read()))
    db.session.commit()
    return plan
