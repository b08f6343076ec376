"""Serialized JSON bodies that a process keeps between requests."""

import hashlib
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from functools import lru_cache
from http import HTTPStatus
from threading import Lock
from typing import TypeVar

import orjson
from flask import Response, request

VersionT = TypeVar("VersionT", bound=Hashable)
ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class CachedBody:
    content: bytes
    etag: str


def cache_latest_version(build_value: Callable[[VersionT], ValueT]) -> Callable[[VersionT], ValueT]:
    """An edit makes many phones refetch at once. They wait for one rebuild, instead of each running it."""
    lock = Lock()
    build_once = lru_cache(maxsize=1)(build_value)

    def get_value(version: VersionT) -> ValueT:
        with lock:
            return build_once(version)

    return get_value


def serialize_body(body: object) -> CachedBody:
    content = orjson.dumps(body)
    return CachedBody(content, etag=hashlib.sha256(content).hexdigest()[:32])


def create_conditional_response(body: CachedBody) -> Response:
    """Clients may store the body, and must revalidate it before each use."""
    headers = {"ETag": f'"{body.etag}"', "Cache-Control": "no-cache"}
    if request.if_none_match.contains_weak(body.etag):
        return Response(status=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(body.content, mimetype="application/json", headers=headers)
