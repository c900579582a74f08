"""Prints the size in bytes of the SQLite file that holds the JSON [key, value] pairs on stdin."""

import json
import sqlite3
import sys
import tempfile
from contextlib import closing
from pathlib import Path

# The table of AsyncStorage on Android, from its ReactDatabaseSupplier.java.
CREATE_TABLE = "CREATE TABLE catalystLocalStorage (key TEXT PRIMARY KEY, value TEXT NOT NULL)"
INSERT_ROW = "INSERT OR REPLACE INTO catalystLocalStorage VALUES (?, ?)"

with tempfile.TemporaryDirectory() as temporary_directory:
    database_path = Path(temporary_directory, "RKStorage")
    with closing(sqlite3.connect(database_path)) as connection:
        connection.execute("PRAGMA page_size = 4096")
        connection.execute(CREATE_TABLE)
        connection.executemany(INSERT_ROW, json.load(sys.stdin.buffer))
        connection.commit()
    print(database_path.stat().st_size)
