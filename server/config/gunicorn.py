"""gunicorn configuration: `gunicorn -c python:config.gunicorn`."""

import os

from config.settings.base import LOGGING

wsgi_app = "config.wsgi:application"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Receipt checks wait on a store for seconds, so one thread per worker would block searches.
threads = 8
preload_app = True
control_socket_disable = True
# Longer than a load balancer's usual 60 s idle timeout, so that the balancer closes first.
keepalive = 75
# A stalled database would otherwise hold every thread, and block receipt checks too.
raw_env = ["DATABASE_READ_TIMEOUT_SECONDS=3"]

logconfig_dict = LOGGING
# Method, path, status and milliseconds: no client address, query string or header.
access_log_format = "%(m)s %(U)s %(s)s %(M)sms"
