import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from hanjan.gateways.files import report_storage_errors

# Two attempts together stay below the app's 15 seconds.
CLIENT_CONFIG = Config(connect_timeout=2, read_timeout=4, retries={"total_max_attempts": 2})


class S3FileStorage:
    """Files in a private bucket. Without `access_key_id`, boto3 finds the machine's own role."""

    def __init__(
        self,
        *,
        bucket: str,
        region: str,
        endpoint_url: str | None,
        access_key_id: str | None,
        secret_access_key: str | None,
    ) -> None:
        self.bucket = bucket
        self.client = boto3.Session(access_key_id, secret_access_key, region_name=region).client(
            "s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG
        )

    @report_storage_errors(BotoCoreError, ClientError)
    def save(self, name: str, content: bytes) -> None:
        self.client.put_object(Bucket=self.bucket, Key=name, Body=content)

    @report_storage_errors(BotoCoreError, ClientError)
    def read(self, name: str) -> bytes | None:
        try:
            return self.client.get_object(Bucket=self.bucket, Key=name)["Body"].read()
        except self.client.exceptions.NoSuchKey:
            return None

    @report_storage_errors(BotoCoreError, ClientError)
    def delete(self, name: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=name)
