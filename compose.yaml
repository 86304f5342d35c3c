# NOT RUN: `docker compose config` accepts it, but it has never met a Docker engine. See docs/operating.md.
# Put POSTGRES_PASSWORD (letters and digits) and SMTP_URL with MAIL_FROM, or SMS_URL, in a .env file beside this one.
services:
  api:
    build:
      context: .
      args: [MAPBOX_TOKEN, SENTRY_DSN]
    restart: unless-stopped
    # Passes on a stop signal that comes before the server listens.
    init: true
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: '3000'
      DATABASE_URL: postgres://yvo:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/yvo
      REDIS_URL: redis://redis
      TRUSTED_PROXIES: '1'
    # Reachable only by the HTTPS proxy on this host.
    ports: ['127.0.0.1:3000:3000']
    stop_grace_period: 30s
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_started }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: yvo
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=yvo]
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    command: [redis-server, --save, '']

volumes:
  database:
