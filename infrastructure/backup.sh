#!/usr/bin/env bash
# Usage: backup.sh save FOLDER | backup.sh restore FOLDER, with the server's settings exported.
# Needs rclone, and with DATABASE_URL PostgreSQL's client programs.
set -euo pipefail
umask 077

refuse() {
  echo "$1" >&2
  exit 2
}

# tar and rclone take a relative path with a colon, such as a time of day, for another machine.
absolute() { [[ $1 == /* ]] && echo "$1" || echo "$PWD/$1"; }
has_files() { [ -n "$(ls -A "$1" 2>/dev/null)" ]; }

usage='Usage: backup.sh save FOLDER, or backup.sh restore FOLDER'
[ $# = 2 ] && [ -n "$2" ] || refuse "$usage"
action=$1
folder=$(absolute "$2")
data=$(absolute "${DATA_DIR:-data}")
embedded=$data/database
dump=$folder/database.tar
[ -z "${DATABASE_URL:-}" ] || dump=$folder/database.dump

store=$data/photos
if [ -n "${S3_BUCKET:-}" ]; then
  store=:s3:$S3_BUCKET
  export RCLONE_S3_PROVIDER=Other RCLONE_S3_ENDPOINT=$S3_ENDPOINT RCLONE_S3_REGION=${S3_REGION:-eu-central-1}
  export RCLONE_S3_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID RCLONE_S3_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY
fi
# The journal says what was taken back after a backup, so it is no part of one. The mark shows that
# a store is the one that was in use then.
without_journal=(--exclude '/journal/**' --exclude /journal-kept)
journal_days=30

case $action in
  save)
    # Saving removes from this folder whatever the store lacks.
    if has_files "$folder/photos"; then
      [ -e "$dump" ] || [ -e "$dump.partial" ] || refuse "$folder/photos holds other files than such a backup's. Name another folder."
      [ -n "${S3_BUCKET:-}" ] || [ -d "$store" ] || refuse "There is no $store. Set DATA_DIR as the server has it."
    fi
    [ -n "${DATABASE_URL:-}" ] || [ -d "$embedded" ] || refuse "There is no $embedded. Set DATABASE_URL or DATA_DIR as the server has it."
    mkdir -p "$folder/photos"
    # The database first: a photo is stored before its row, so the copy holds every photo named.
    if [ -n "${DATABASE_URL:-}" ]; then
      pg_dump --format=custom --file="$dump.partial" "$DATABASE_URL"
    else
      [ ! -e "$embedded/postmaster.pid" ] || refuse 'Stop the server first. If it crashed, start and stop it once.'
      tar -cf "$dump.partial" -C "$embedded" .
    fi
    rclone --quiet mkdir "$store"
    date | rclone --quiet rcat "$store/journal-kept"
    rclone --quiet sync "${without_journal[@]}" "$store" "$folder/photos"
    mv "$dump.partial" "$dump"
    ;;
  restore)
    [ -f "$dump" ] || refuse "There is no $dump. Check the folder, and set DATABASE_URL only for a backup of PostgreSQL."
    # Neither way changes anything unless the database is empty.
    if [ -n "${DATABASE_URL:-}" ]; then
      pg_restore --single-transaction --no-owner --dbname="$DATABASE_URL" "$dump"
    else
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
    # A copy of the backup may have lost this folder if it was empty.
    if [ -d "$folder/photos" ]; then
      rclone --quiet copy "${without_journal[@]}" "$folder/photos" "$store"
    else
      echo "There is no $folder/photos, so no photo was restored." >&2
    fi
    ;;
  *)
    refuse 'Say save or restore'
    ;;
esac
