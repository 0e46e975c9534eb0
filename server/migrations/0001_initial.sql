-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  locale text NOT NULL,
  mfa_enabled boolean NOT NULL,
  password_hash text NOT NULL
);

-- id is the SHA-256 of the bearer token.
CREATE TABLE sessions (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- id is the SHA-256 of the challenge id that the client holds.
CREATE TABLE mfa_challenges (
  id text PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE rate_limit_counters (
  key text PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE workspaces (
  id uuid PRIMARY KEY,
  name text NOT NULL
);

CREATE TABLE memberships (
  user_id uuid NOT NULL REFERENCES users,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  role text NOT NULL CHECK (role IN ('editor', 'desk', 'admin')),
  PRIMARY KEY (user_id, workspace_id)
);
CREATE INDEX memberships_by_workspace ON memberships (workspace_id);

CREATE TABLE tickers (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  title text NOT NULL,
  status text NOT NULL CHECK (status IN ('scheduled', 'running', 'ended')),
  lock_reason text NOT NULL CHECK (lock_reason IN ('none', 'paused', 'ended', 'archived')),
  authors_hidden boolean NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  reopened_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  -- The updated_at of the ticker's latest entry change.
  entry_cursor timestamptz(3) NOT NULL
);
CREATE INDEX tickers_by_workspace ON tickers (workspace_id);
CREATE INDEX tickers_due ON tickers (starts_at) WHERE status = 'scheduled';

-- entry_id has no foreign key because a photo is uploaded before its entry exists.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  image_path text NOT NULL UNIQUE,
  entry_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  sha256 text NOT NULL,
  state text NOT NULL CHECK (state IN ('uploading', 'uploaded', 'attached', 'removed')),
  alt text NOT NULL,
  width integer,
  height integer,
  updated_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX photos_by_upload_key ON photos (entry_id, author_id, sha256) WHERE state <> 'removed';
CREATE INDEX photos_unattached ON photos (updated_at) WHERE state <> 'attached';

-- ticker_id is NULL in the tombstone of an entry that was deleted before it arrived.
CREATE TABLE entries (
  id uuid PRIMARY KEY,
  ticker_id uuid REFERENCES tickers,
  author_id uuid NOT NULL REFERENCES users,
  headline text NOT NULL,
  body text NOT NULL,
  image_path text,
  image_alt text,
  image_width integer,
  image_height integer,
  state text NOT NULL CHECK (state IN ('draft', 'scheduled', 'published', 'deleted')),
  missed boolean NOT NULL DEFAULT false,
  scheduled_for timestamptz(3),
  published_at timestamptz(3),
  edited_at timestamptz(3),
  pinned_at timestamptz(3),
  client_created_at timestamptz(3) NOT NULL,
  client_seq bigint NOT NULL,
  revision integer NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX entries_by_change ON entries (ticker_id, updated_at);
CREATE INDEX entries_published ON entries (ticker_id, published_at) WHERE state = 'published';
CREATE INDEX entries_unpublished ON entries (ticker_id) WHERE state IN ('draft', 'scheduled');
CREATE INDEX entries_pinned ON entries (ticker_id, pinned_at)
  WHERE state = 'published' AND pinned_at IS NOT NULL;
CREATE INDEX entries_due ON entries (scheduled_for) WHERE state = 'scheduled' AND NOT missed;

-- Kept for good: a phone may replay a write after any time offline.
CREATE TABLE idempotency_keys (
  entry_id uuid NOT NULL,
  key text NOT NULL,
  PRIMARY KEY (entry_id, key)
);

-- Notifications hold ids only, because a long entry exceeds NOTIFY's 8,000-byte payload.
CREATE FUNCTION notify_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  payload json;
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'entries' THEN
      payload = json_build_object('type', 'entry.changed', 'tickerId', NEW.ticker_id, 'entryId', NEW.id, 'revision', NEW.revision);
    WHEN 'tickers' THEN
      payload = json_build_object('type', 'ticker.changed', 'tickerId', NEW.id);
    WHEN 'sessions' THEN
      payload = json_build_object('type', 'session.ended', 'sessionId', OLD.id);
    WHEN 'memberships' THEN
      payload = json_build_object('type', 'membership.ended', 'userId', OLD.user_id, 'workspaceId', OLD.workspace_id);
  END CASE;
  PERFORM pg_notify('scenewire_changes', payload::text);
  RETURN NULL;
END
$$;

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE ON entries
  FOR EACH ROW EXECUTE FUNCTION notify_change();
CREATE TRIGGER notify_change AFTER UPDATE OF updated_at ON tickers
  FOR EACH ROW EXECUTE FUNCTION notify_change();
CREATE TRIGGER notify_change AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_change();
CREATE TRIGGER notify_change AFTER DELETE ON memberships
  FOR EACH ROW EXECUTE FUNCTION notify_change();
