#!/usr/bin/env bash
# Usage: backup.sh save FOLDER | backup.sh restore FOLDER, with the server's settings exported.
# Needs PostgreSQL's client programs and rclone.
set -euo pipefail
umask 077

action=${1:?Say save or restore}
folder=${2:?Name the folder of the backup}
: "${DATABASE_URL:?Set DATABASE_URL}"

photos=${DATA_DIR:-data}/photos
if [ -n "${S3_BUCKET:-}" ]; then
  photos=:s3:$S3_BUCKET
  export RCLONE_S3_PROVIDER=Other RCLONE_S3_ENDPOINT=$S3_ENDPOINT RCLONE_S3_REGION=${S3_REGION:-eu-central-1}
  export RCLONE_S3_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID RCLONE_S3_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY
fi

case $action in
  save)
    mkdir -p "$folder/photos"
    # The database first: a photo is stored before its row, so the copy holds every photo named.
    pg_dump --format=custom --file="$folder/database.partial" "$DATABASE_URL"
    rclone --quiet mkdir "$photos"
    rclone --quiet sync "$photos" "$folder/photos"
    mv "$folder/database.partial" "$folder/database.dump"
    ;;
  restore)
    # Without --clean, so it fails and changes nothing unless the database is empty.
    pg_restore --single-transaction --no-owner --dbname="$DATABASE_URL" "$folder/database.dump"
    rclone --quiet copy "$folder/photos" "$photos"
    ;;
  *)
    echo 'Say save or restore' >&2
    exit 2
    ;;
esac
