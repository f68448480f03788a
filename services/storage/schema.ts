/**
 * Entry n takes a database from version n to n + 1. A released entry is never
 * edited. `seq` gives "newest first" an order that no clock change can upset.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    toneStyle TEXT NOT NULL,
    frequencyHz INTEGER NOT NULL,
    tier TEXT NOT NULL,
    playbackWpm INTEGER NOT NULL,
    farnsworth INTEGER NOT NULL,
    vibration INTEGER NOT NULL,
    volume REAL NOT NULL,
    sensitivity INTEGER NOT NULL,
    keySound INTEGER NOT NULL,
    keyButtons INTEGER NOT NULL
  );
  CREATE TABLE Progress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    level INTEGER NOT NULL,
    totalXp INTEGER NOT NULL,
    streak INTEGER NOT NULL,
    bestStreak INTEGER NOT NULL,
    lastActiveDate TEXT,
    xpToday INTEGER NOT NULL
  );
  CREATE TABLE LessonSession (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    startedAt TEXT NOT NULL,
    level INTEGER NOT NULL,
    prompts INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    accuracy REAL NOT NULL,
    xp INTEGER NOT NULL,
    errors TEXT NOT NULL
  );
  CREATE INDEX LessonSessionByLevel ON LessonSession (level);
  CREATE TABLE CharStat (
    char TEXT PRIMARY KEY NOT NULL,
    attempts INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    lastSeen TEXT NOT NULL
  );
  CREATE TABLE SavedMessage (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL,
    source TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
  `,
];
