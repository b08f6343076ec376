"""Two gunicorn instances and two Celery workers, and the faults that a test injects into them."""

from contextlib import ExitStack
from dataclasses import replace
from urllib.parse import urlsplit

import psutil

from dev.databases import connect_to_server, get_database_name
from dev.loopback.deployment import kill_process_group

INSTANCE_COUNT = 2
APPLICATION_NAME = "hanjan-faults"


class Cluster(ExitStack):
    def __init__(self, deployment, database_url, postgresql_proxy, redis_proxy):
        super().__init__()
        deployment.environment["PGAPPNAME"] = APPLICATION_NAME
        self.database_url = database_url
        self.postgresql_proxy = postgresql_proxy
        self.redis_proxy = redis_proxy
        # A directory each, for the scheduler's state file.
        self.deployments = [
            replace(deployment, directory=deployment.directory / str(index))
            for index in range(INSTANCE_COUNT)
        ]
        self.servers = []
        self.workers = []

    def start_processes(self):
        for deployment in self.deployments:
            deployment.directory.mkdir()
            self.workers.append(self.enter_context(deployment.run_worker()))
            self.servers.append(self.enter_context(deployment.run_web_server()))

    def list_faults(self):
        """Each takes the index of an instance."""
        return [
            self.kill_web_worker,
            self.terminate_backends,
            self.cut_redis_connections,
            self.kill_celery_worker,
            self.cut_postgresql_connections,
            self.kill_gunicorn,
        ]

    def kill_web_worker(self, index):
        for child in psutil.Process(self.servers[index].process.pid).children():
            child.kill()

    def kill_gunicorn(self, index):
        server = self.servers[index]
        # The port is free once the worker has exited too.
        children = psutil.Process(server.process.pid).children()
        kill_process_group(server.process)
        psutil.wait_procs(children, timeout=5)
        self.servers[index] = self.enter_context(
            self.deployments[index].run_web_server(port=urlsplit(server.url).port)
        )

    def kill_celery_worker(self, index):
        kill_process_group(self.workers[index])
        self.workers[index] = self.enter_context(self.deployments[index].run_worker())

    def cut_redis_connections(self, _index):
        self.redis_proxy.cut_connections()

    def cut_postgresql_connections(self, _index):
        self.postgresql_proxy.cut_connections()

    def terminate_backends(self, _index):
        with connect_to_server(self.database_url) as connection:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = %s AND application_name = %s",
                [get_database_name(self.database_url), APPLICATION_NAME],
            )
