name: waidkreis

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ["80:80", "443:443", "443:443/udp"]
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
    volumes:
      - ./proxy:/etc/caddy:ro
      - certificates:/data

  backend:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 40s
    env_file: .env
    environment:
      DATABASE_URL: postgres://waidkreis@database/waidkreis
      PGPASSWORD: ${POSTGRES_PASSWORD}
      TRUSTED_PROXIES: uniquelocal
      LEGAL_DIR: /legal
    volumes:
      - media:/media-files
      - ./data/legal:/legal:ro
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: waidkreis
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "--host", "127.0.0.1", "--username", "waidkreis"]
      interval: 5s
      retries: 12

volumes:
  certificates:
  database:
  media:
