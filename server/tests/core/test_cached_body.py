import time
from concurrent.futures import ThreadPoolExecutor

from hanjan.api.common.cached_body import cache_latest_version


def test_concurrent_requests_share_one_rebuild():
    built_versions = []

    @cache_latest_version
    def build_body(version):
        built_versions.append(version)
        time.sleep(0.05)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(build_body, [1] * 8))

    assert built_versions == [1]
