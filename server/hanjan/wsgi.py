"""The production entry of gunicorn, and of commands: `flask --app hanjan.wsgi db upgrade`."""

from hanjan.production import create_production_app

app = create_production_app()
