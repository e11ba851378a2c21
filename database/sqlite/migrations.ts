const INITIAL_SCHEMA = `
  CREATE TABLE flights (
    flight_key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    status TEXT NOT NULL CHECK (status IN ('recording', 'completed', 'interrupted')),
    origin_label TEXT,
    destination_label TEXT,
    started_at_ms INTEGER NOT NULL,
    utc_offset_min INTEGER NOT NULL,
    layout TEXT NOT NULL,
    ended_at_ms INTEGER,
    duration_s INTEGER NOT NULL DEFAULT 0,
    air_time_s INTEGER,
    distance_m REAL NOT NULL DEFAULT 0,
    max_speed_mps REAL,
    max_altitude_m REAL,
    avg_smoothness REAL,
    gps_coverage_ratio REAL NOT NULL DEFAULT 0,
    smoothness_duration_s REAL NOT NULL DEFAULT 0,
    smoothness_score_sum REAL NOT NULL DEFAULT 0,
    dna_seed TEXT NOT NULL DEFAULT '',
    departure_year INTEGER GENERATED ALWAYS AS (
      strftime('%Y', started_at_ms / 1000 + utc_offset_min * 60, 'unixepoch')
    ) STORED
  );
  CREATE UNIQUE INDEX flights_single_active ON flights ((status <> 'completed'))
    WHERE status <> 'completed';
  CREATE INDEX flights_by_start ON flights (started_at_ms, id);
  CREATE INDEX flights_totals ON flights (status, departure_year, distance_m, duration_s);

  CREATE TABLE track_points (
    flight_key INTEGER NOT NULL REFERENCES flights (flight_key) ON DELETE CASCADE,
    point_index INTEGER NOT NULL,
    time_ms INTEGER NOT NULL,
    fix_time_ms INTEGER,
    received_ms INTEGER NOT NULL,
    latitude_e7 INTEGER,
    longitude_e7 INTEGER,
    altitude_cm INTEGER,
    msl_altitude_cm INTEGER,
    speed_cmps INTEGER,
    heading_cdeg INTEGER,
    accuracy_mm INTEGER,
    vertical_rate_cmps INTEGER,
    is_accepted INTEGER NOT NULL,
    is_after_resume INTEGER NOT NULL,
    PRIMARY KEY (flight_key, point_index)
  ) WITHOUT ROWID;

  CREATE TABLE phase_segments (
    flight_id TEXT NOT NULL REFERENCES flights (id) ON DELETE CASCADE,
    segment_index INTEGER NOT NULL,
    phase TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER,
    PRIMARY KEY (flight_id, segment_index)
  ) WITHOUT ROWID;

  CREATE TABLE moments (
    id TEXT PRIMARY KEY,
    flight_id TEXT NOT NULL REFERENCES flights (id) ON DELETE CASCADE,
    time_ms INTEGER NOT NULL,
    latitude_deg REAL,
    longitude_deg REAL,
    label TEXT
  );
  CREATE INDEX moments_by_flight ON moments (flight_id, time_ms);

  -- History reads only dna_json, which comes first so that no overflow page is loaded.
  CREATE TABLE flight_graphics (
    flight_id TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
    dna_json TEXT NOT NULL,
    trace_json TEXT NOT NULL,
    profile_json TEXT NOT NULL
  );

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    flight_id TEXT REFERENCES flights (id) ON DELETE SET NULL,
    timing TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    folded_title TEXT NOT NULL,
    folded_body TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX notes_by_creation ON notes (created_at_ms, id);
  CREATE INDEX notes_by_flight ON notes (flight_id);

  CREATE TABLE note_drafts (
    note_id TEXT PRIMARY KEY,
    flight_id TEXT REFERENCES flights (id) ON DELETE SET NULL,
    timing TEXT NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
`;

/** The migration at index N takes `user_version` from N to N + 1. Never edit a released one. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
