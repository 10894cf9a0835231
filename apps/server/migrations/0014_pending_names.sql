ALTER INDEX "pitches_named" RESET (fastupdate), SET (gin_pending_list_limit = 256);
