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
  `
  ALTER TABLE Settings RENAME TO Settings1;
  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fields TEXT NOT NULL
  );
  INSERT INTO Settings
  SELECT id, json_object(
    'toneStyle', toneStyle, 'frequencyHz', frequencyHz, 'tier', tier,
    'playbackWpm', playbackWpm, 'farnsworth', farnsworth,
    'vibration', vibration, 'volume', volume, 'sensitivity', sensitivity,
    'keySound', keySound, 'keyButtons', keyButtons
  ) FROM Settings1;
  DROP TABLE Settings1;

  ALTER TABLE LessonSession ADD kind TEXT NOT NULL DEFAULT 'lesson';
  ALTER TABLE LessonSession ADD practice INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE LessonSession ADD endedAt TEXT;
  ALTER TABLE LessonSession ADD overallWpm INTEGER;
  DROP INDEX LessonSessionByLevel;
  CREATE INDEX LessonSessionByKind ON LessonSession (kind);

  CREATE TABLE Attempt (
    sessionSeq INTEGER NOT NULL,
    position INTEGER NOT NULL,
    token TEXT NOT NULL,
    skill TEXT NOT NULL,
    answered TEXT,
    answerMs INTEGER,
    helped INTEGER NOT NULL,
    PRIMARY KEY (sessionSeq, position)
  ) WITHOUT ROWID;

  ALTER TABLE CharStat RENAME TO CharStat1;
  CREATE TABLE CharStat (
    char TEXT NOT NULL,
    skill TEXT NOT NULL DEFAULT 'echo',
    attempts INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    lastSeen TEXT NOT NULL,
    recent TEXT NOT NULL DEFAULT '[]',
    medianMs REAL,
    reviewedOn TEXT,
    intervalDays INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (char, skill)
  );
  INSERT INTO CharStat (char, attempts, correct, lastSeen)
  SELECT char, attempts, correct, lastSeen FROM CharStat1;
  DROP TABLE CharStat1;

  CREATE TABLE LevelBest (
    level INTEGER NOT NULL,
    kind TEXT NOT NULL,
    accuracy REAL NOT NULL,
    PRIMARY KEY (level, kind)
  );
  INSERT INTO LevelBest
  SELECT level, kind, max(accuracy) FROM LessonSession GROUP BY level, kind;

  CREATE TABLE PracticeDay (
    date TEXT PRIMARY KEY NOT NULL,
    sessions INTEGER NOT NULL
  );
  INSERT INTO PracticeDay
  SELECT date(startedAt, 'localtime') AS day, count(*) FROM LessonSession
  WHERE day IS NOT NULL GROUP BY day;
  `,
];
