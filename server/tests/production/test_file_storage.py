from uuid import uuid4

import pytest
from moto.server import ThreadedMotoServer

from hanjan.environment import load_settings
from hanjan.gateways.files import DiskFileStorage
from hanjan.gateways.protocols import GatewayUnavailableError
from hanjan.production import create_file_storage


@pytest.fixture(scope="module")
def s3_port():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield server.get_host_and_port()[1]
    server.stop()


@pytest.fixture
def create_s3_storage(environment):
    def create_storage(port):
        s3_variables = {
            "MEDIA_DIRECTORY": "",
            "S3_BUCKET": uuid4().hex,
            "S3_REGION": "us-east-1",
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{port}",
            "S3_ACCESS_KEY_ID": "testing",
            "S3_SECRET_ACCESS_KEY": "testing",
        }
        return create_file_storage(load_settings(environment | s3_variables))

    return create_storage


@pytest.fixture(params=["disk", "s3"])
def storage(request, environment, create_s3_storage, s3_port):
    if request.param == "disk":
        return create_file_storage(load_settings(environment))
    storage = create_s3_storage(s3_port)
    storage.client.create_bucket(Bucket=storage.bucket)
    return storage


def test_saved_file_is_read_back(storage):
    storage.save("photo.webp", b"content")

    assert storage.read("photo.webp") == b"content"


def test_deleted_file_is_missing_and_can_be_deleted_again(storage):
    storage.save("photo.webp", b"content")

    for _ in range(2):
        storage.delete("photo.webp")

    assert storage.read("photo.webp") is None


def test_missing_bucket_is_a_failure_and_not_a_missing_file(create_s3_storage, s3_port):
    with pytest.raises(GatewayUnavailableError):
        create_s3_storage(s3_port).read("photo.webp")


def test_unreachable_bucket_is_reported(create_s3_storage, closed_port):
    with pytest.raises(GatewayUnavailableError):
        create_s3_storage(closed_port).save("photo.webp", b"content")


def test_failed_disk_write_is_reported(tmp_path):
    storage = DiskFileStorage(tmp_path / "unmounted")
    storage.directory.rmdir()

    with pytest.raises(GatewayUnavailableError):
        storage.save("photo.webp", b"content")
