"""Serialized JSON bodies that a process keeps between requests."""

import hashlib
from dataclasses import dataclass
from http import HTTPStatus

import orjson
from flask import Response, request


@dataclass(frozen=True)
class CachedBody:
    content: bytes
    etag: str


def serialize_body(body: object) -> CachedBody:
    content = orjson.dumps(body)
    return CachedBody(content, etag=hashlib.sha256(content).hexdigest()[:32])


def create_conditional_response(body: CachedBody) -> Response:
    """Clients may store the body, and must revalidate it before each use."""
    headers = {"ETag": f'"{body.etag}"', "Cache-Control": "no-cache"}
    if request.if_none_match.contains_weak(body.etag):
        return Response(status=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(body.content, mimetype="application/json", headers=headers)
