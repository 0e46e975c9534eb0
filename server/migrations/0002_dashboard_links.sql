-- Up Migration

-- An invitation is deleted with the membership of the admin who sent it.
CREATE TABLE invitations (
  id uuid PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  workspace_id uuid NOT NULL,
  inviter_id uuid NOT NULL,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('editor', 'desk', 'admin')),
  expires_at timestamptz(3) NOT NULL,
  UNIQUE (workspace_id, email),
  FOREIGN KEY (inviter_id, workspace_id) REFERENCES memberships (user_id, workspace_id) ON DELETE CASCADE
);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
