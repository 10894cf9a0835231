# Everything is published on loopback only. nginx on the host is the one way in.
name: caravan-load

x-server: &server
  build:
    context: ..
    dockerfile: infrastructure/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgres://caravan:${POSTGRES_PASSWORD:?}@database/caravan
    S3_ENDPOINT: http://photos:8333
  depends_on:
    database: { condition: service_healthy }
    photos: { condition: service_started }
  init: true
  stop_grace_period: 30s
  restart: unless-stopped

services:
  server-1:
    <<: *server
    ports: ['127.0.0.1:3001:3000']

  server-2:
    <<: *server
    ports: ['127.0.0.1:3002:3000']

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: caravan
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=caravan]
      interval: 5s
      retries: 12
    shm_size: 1gb
    ports: ['127.0.0.1:5432:5432']
    volumes: ['database:/var/lib/postgresql/data']
    restart: unless-stopped

  photos:
    image: chrislusf/seaweedfs:4.18
    command: server -s3 -ip.bind=0.0.0.0 -master.telemetry=false
    environment:
      AWS_ACCESS_KEY_ID: ${S3_ACCESS_KEY_ID:?}
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
    ports: ['127.0.0.1:8333:8333']
    volumes: ['photos:/data']
    restart: unless-stopped

volumes:
  database:
  photos:
