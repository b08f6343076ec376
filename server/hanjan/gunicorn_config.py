"""`gunicorn --config python:hanjan.gunicorn_config`. `PORT`, `WEB_CONCURRENCY` and flags apply as usual.

The app is not preloaded: psycopg blocks the whole worker if it is imported before gevent's patch.
"""

from hanjan.json_logging import build_logging_config

wsgi_app = "hanjan.wsgi:app"
# Each open socket holds a connection, which would use up a threaded worker.
worker_class = "gevent"
worker_connections = 5000
# Above a load balancer's usual 60 seconds, so that it never reuses a connection that is closing.
keepalive = 75
# Longer than a gateway call, so that a charge in flight finishes before a restart.
graceful_timeout = 20
# TRUSTED_PROXY_COUNT alone decides which forwarded headers count.
forwarded_allow_ips = ""
control_socket_disable = True
logconfig_dict = build_logging_config("INFO")
