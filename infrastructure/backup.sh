#!/usr/bin/env bash
# Usage: backup.sh save FOLDER | backup.sh restore FOLDER, with the server's settings exported.
# Needs rclone, and with DATABASE_URL PostgreSQL's client programs.
set -euo pipefail
umask 077

action=${1:?Say save or restore}
folder=${2:?Name the folder of the backup}
embedded=${DATA_DIR:-data}/database

store=${DATA_DIR:-data}/photos
if [ -n "${S3_BUCKET:-}" ]; then
  store=:s3:$S3_BUCKET
  export RCLONE_S3_PROVIDER=Other RCLONE_S3_ENDPOINT=$S3_ENDPOINT RCLONE_S3_REGION=${S3_REGION:-eu-central-1}
  export RCLONE_S3_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID RCLONE_S3_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY
fi
# The journal says what was taken back after a backup, so it is no part of one. The mark shows that
# a store is the one that was in use then.
without_journal=(--exclude '/journal/**' --exclude /journal-kept)
journal_days=30

refuse() {
  echo "$1" >&2
  exit 2
}

case $action in
  save)
    mkdir -p "$folder/photos"
    # The database first: a photo is stored before its row, so the copy holds every photo named.
    if [ -n "${DATABASE_URL:-}" ]; then
      dump=$folder/database.dump
      pg_dump --format=custom --file="$dump.partial" "$DATABASE_URL"
    else
      dump=$folder/database.tar
      [ ! -e "$embedded/postmaster.pid" ] || refuse 'Stop the server first. If it crashed, start and stop it once.'
      tar -cf "$dump.partial" -C "$embedded" .
    fi
    rclone --quiet mkdir "$store"
    date | rclone --quiet rcat "$store/journal-kept"
    rclone --quiet sync "${without_journal[@]}" "$store" "$folder/photos"
    mv "$dump.partial" "$dump"
    ;;
  restore)
    # Neither way changes anything unless the database is empty.
    if [ -n "${DATABASE_URL:-}" ]; then
      dump=$folder/database.dump
      pg_restore --single-transaction --no-owner --dbname="$DATABASE_URL" "$dump"
    else
      dump=$folder/database.tar
      [ ! -e "$embedded" ] || refuse "$embedded already exists. Move it away first, and leave the rest."
      mkdir -p "$embedded.unfinished"
      tar -xf "$dump" -C "$embedded.unfinished"
      mv "$embedded.unfinished" "$embedded"
    fi
    rclone --quiet mkdir "$store"
    mark=$(rclone --quiet lsf --max-depth 1 --files-only --include /journal-kept "$store")
    if [ -z "$mark" ] || [ -n "$(find "$dump" -mtime +$((journal_days - 1)))" ]; then
      echo '{"kind":"journalLost"}' | rclone --quiet rcat "$store/journal/lost-$(date +%s).json"
      echo 'No journal reaches back to this backup, so everyone is signed out and no trip stays shared.' >&2
      echo 'Accounts that were deleted since the backup are not known, and are back.' >&2
    fi
    rclone --quiet copy "${without_journal[@]}" "$folder/photos" "$store"
    ;;
  *)
    refuse 'Say save or restore'
    ;;
esac
