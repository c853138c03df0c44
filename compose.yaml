name: multisport

services:
  app:
    build: .
    restart: unless-stopped
    # The server gives requests 20 s to finish, and jobs 5 s more.
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:3000:3000
    # Any setting of docs/hosting.md can go in .env.
    env_file:
      - path: .env
        required: false
    environment:
      DATABASE_URL: postgres://multisport@db/multisport
      PGPASSWORD: ${POSTGRES_PASSWORD:?Put a POSTGRES_PASSWORD in .env}
      # The port is published on loopback only. Without SMTP_URL, sign-in codes are in `docker compose logs app`.
      ALLOW_CONSOLE_MAIL: 'true'
    volumes:
      - data:/data
    depends_on:
      db:
        condition: service_healthy

  db:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: multisport
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Put a POSTGRES_PASSWORD in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U multisport
      interval: 5s
      retries: 20

volumes:
  data:
  postgres:
