CREATE TYPE trade AS ENUM ('hvac', 'plumbing', 'well', 'septic', 'appliance', 'electrical');
CREATE TYPE user_role AS ENUM ('technician', 'hub_electrician');

CREATE TABLE spheres (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended')),
  time_zone text NOT NULL,
  default_rate_cents integer NOT NULL CHECK (default_rate_cents >= 0)
);

CREATE TABLE payout_rates (
  sphere_id uuid NOT NULL REFERENCES spheres,
  trade trade NOT NULL,
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  PRIMARY KEY (sphere_id, trade)
);

CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sphere_id uuid NOT NULL REFERENCES spheres,
  key_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  revoked_at timestamptz
);

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sphere_id uuid NOT NULL REFERENCES spheres,
  name text NOT NULL,
  trade trade NOT NULL
);
CREATE INDEX companies_by_sphere ON companies (sphere_id, trade);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  phone text,
  role user_role NOT NULL,
  photo_id uuid,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL,
  deactivated_at timestamptz
);
CREATE INDEX users_by_company ON users (company_id);

CREATE VIEW company_summaries AS
SELECT id, name, trade, sphere_id,
  (SELECT count(*) FROM users WHERE company_id = companies.id AND deactivated_at IS NULL)
    AS active_tech_count
FROM companies;

-- A row with no uploaded_at reserves the ID for its owner until the file arrives.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  taken_at timestamptz,
  uploaded_at timestamptz
);
ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES photos;

-- A row with a user_id is a password reset code for that user.
CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid REFERENCES users,
  email text NOT NULL,
  display_name text NOT NULL,
  role user_role NOT NULL,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  used_at timestamptz,
  revoked_at timestamptz
);
CREATE INDEX invitations_by_email ON invitations (email);

-- One row for each sign-in. Deleting it revokes all of its tokens.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  push_token_hash bytea UNIQUE
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE token_pairs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX token_pairs_by_session ON token_pairs (session_id);

-- rate-limiter-flexible defines these columns.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  key uuid NOT NULL,
  request_hash bytea NOT NULL,
  response_body json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);
