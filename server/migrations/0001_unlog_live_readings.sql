-- Every cart replaces its reading every 2 s, so the readings need no write-ahead log and no flush on commit.
ALTER TABLE "live_readings" SET UNLOGGED;
