# Tidyjar, PostgreSQL and a TLS proxy on one machine. Copy .env.example to .env first.
name: tidyjar

x-defaults: &defaults
  restart: unless-stopped
  logging:
    driver: local

services:
  database:
    <<: *defaults
    image: postgres:15-alpine
    environment:
      POSTGRES_USER: tidyjar
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the image's temporary server for initialization listens only on its socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=tidyjar]
      interval: 5s
      retries: 12

  server:
    <<: *defaults
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://tidyjar:${POSTGRES_PASSWORD}@database/tidyjar
      PUBLIC_URL: https://${DOMAIN:?set it in .env}
      TRUSTED_PROXIES: 1
    volumes:
      - media:/data/media
    depends_on:
      database:
        condition: service_healthy
    stop_grace_period: 30s

  proxy:
    <<: *defaults
    image: caddy:2-alpine
    command: caddy reverse-proxy --from ${DOMAIN} --to server:3000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data

volumes:
  database:
  media:
  certificates:
