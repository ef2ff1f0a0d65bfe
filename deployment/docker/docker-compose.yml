name: badlo

x-logging: &logging
  driver: local

x-build: &build
  context: ../..
  dockerfile: deployment/docker/Dockerfile

# The database is reachable only on this host's internal network, so TLS is off.
x-database-url: &database-url postgres://badlo:${POSTGRES_PASSWORD:?}@database/badlo?sslmode=disable

x-server: &server
  build: *build
  init: true
  restart: unless-stopped
  stop_grace_period: 30s
  logging: *logging
  environment:
    DATABASE_URL: *database-url
    HOST: 0.0.0.0
    TRUST_PROXY: 'true'
    METRICS_HOST: 0.0.0.0
    METRICS_PORT: 9464
    TOKEN_SECRET: ${TOKEN_SECRET:?}
    SMTP_URL: ${SMTP_URL:?}
    MAIL_FROM: ${MAIL_FROM:?}
    BATTERY_BACKEND_URL: ${BATTERY_BACKEND_URL:?}
    BATTERY_BACKEND_TOKEN: ${BATTERY_BACKEND_TOKEN:?}
    SMS_URL: ${SMS_URL:-}
    SMS_TOKEN: ${SMS_TOKEN:-}
    AUDIT_HEAD_EMAIL: ${AUDIT_HEAD_EMAIL:-}
    LOG_LEVEL: ${LOG_LEVEL:-}
  volumes:
    - photos:/var/lib/badlo/photos
  networks: [edge, data]
  depends_on:
    migrate:
      condition: service_completed_successfully
  healthcheck:
    test:
      - CMD
      - node
      - --eval
      - "fetch('http://127.0.0.1:3000/ready').then(response => process.exit(response.ok ? 0 : 1))"
    interval: 10s
    timeout: 8s
    start_period: 20s

services:
  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    shm_size: 256mb
    logging: *logging
    environment:
      POSTGRES_DB: badlo
      POSTGRES_USER: badlo
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    networks: [data]
    healthcheck:
      # Over TCP, because the image's set-up phase already answers on the Unix socket.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, badlo]
      interval: 5s
      timeout: 5s
      retries: 12

  migrate:
    build: *build
    command: [node, backend/dist/admin/main.js, migrate]
    environment:
      DATABASE_URL: *database-url
    networks: [data]
    depends_on:
      database:
        condition: service_healthy

  server-1: *server

  server-2: *server

  proxy:
    image: caddy:2
    restart: unless-stopped
    logging: *logging
    environment:
      BADLO_DOMAIN: ${BADLO_DOMAIN:?}
      BADLO_UPSTREAMS: server-1:3000 server-2:3000
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [edge]
    depends_on: [server-1, server-2]

networks:
  edge:
  data:
    internal: true

volumes:
  certificates:
  database:
  photos:
