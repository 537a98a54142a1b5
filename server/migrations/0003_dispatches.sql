CREATE TYPE dispatch_state AS ENUM (
  'offered', 'accepted', 'en_route', 'on_site', 'completed', 'declined', 'expired', 'cancelled'
);

-- Immutable, so the planner inlines it and matches the partial indexes below.
CREATE FUNCTION is_open(state dispatch_state) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN state IN ('offered', 'accepted', 'en_route', 'on_site');

-- An offer is expired from expires_at on, even before the expiry task has updated its row.
CREATE FUNCTION get_effective_state(state dispatch_state, expires_at timestamptz, at_time timestamptz)
RETURNS dispatch_state
LANGUAGE sql IMMUTABLE
RETURN CASE WHEN state = 'offered' AND expires_at <= at_time THEN 'expired' ELSE state END;

-- slot and equipment are snapshots, and slot_id has no foreign key, so later edits change no event.
CREATE TABLE signature_events (
  sphere_id uuid NOT NULL REFERENCES spheres,
  id text NOT NULL,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  slot_id uuid NOT NULL,
  slot jsonb NOT NULL,
  equipment jsonb,
  detected_at timestamptz NOT NULL,
  kind text NOT NULL
    CHECK (kind IN ('current_rise', 'current_drop', 'short_cycling', 'no_draw', 'noise')),
  baseline_amps double precision NOT NULL,
  current_amps double precision NOT NULL,
  baseline_watts double precision NOT NULL,
  current_watts double precision NOT NULL,
  sparkline json NOT NULL,
  series json NOT NULL,
  unassigned_reason text
    CHECK (unassigned_reason IN ('no_company', 'no_trade', 'site_not_handed_off', 'sphere_suspended')),
  PRIMARY KEY (sphere_id, id)
);
CREATE INDEX signature_events_by_time ON signature_events (sphere_id, detected_at);
CREATE INDEX signature_events_by_site ON signature_events (site_id);
CREATE INDEX unassigned_events_by_slot ON signature_events (sphere_id, slot_id)
  WHERE unassigned_reason IS NOT NULL;

CREATE TABLE dispatches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sphere_id uuid NOT NULL,
  event_id text NOT NULL,
  site_id uuid NOT NULL REFERENCES sites,
  slot_id uuid NOT NULL,
  trade trade NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  -- The technician who accepted or declined.
  technician_id uuid REFERENCES users,
  state dispatch_state NOT NULL DEFAULT 'offered',
  version integer NOT NULL DEFAULT 1,
  payout_cents integer NOT NULL,
  offered_at timestamptz(3) NOT NULL,
  expires_at timestamptz NOT NULL,
  accepted_at timestamptz,
  en_route_at timestamptz,
  arrived_at timestamptz,
  completed_at timestamptz,
  declined_at timestamptz,
  cancelled_at timestamptz,
  decline_reason text,
  FOREIGN KEY (sphere_id, event_id) REFERENCES signature_events
);
CREATE UNIQUE INDEX one_open_dispatch_per_slot ON dispatches (slot_id) WHERE is_open(state);
CREATE INDEX open_dispatches ON dispatches (sphere_id, company_id) WHERE is_open(state);
CREATE INDEX offers_by_expiry ON dispatches (expires_at) WHERE state = 'offered';
CREATE INDEX dispatches_by_circuit ON dispatches (site_id, slot_id);
CREATE INDEX dispatches_by_event ON dispatches (sphere_id, event_id);
CREATE INDEX dispatches_by_time ON dispatches (sphere_id, offered_at);
CREATE INDEX dispatches_by_company ON dispatches (company_id, offered_at);

CREATE TABLE outcomes (
  id uuid PRIMARY KEY,
  dispatch_id uuid NOT NULL UNIQUE REFERENCES dispatches,
  category text NOT NULL
    CHECK (category IN ('equipment_fault', 'wiring', 'false_alarm', 'customer_misuse', 'other')),
  finding text NOT NULL,
  work_done text NOT NULL,
  parts jsonb NOT NULL,
  fixed boolean NOT NULL,
  follow_up boolean NOT NULL,
  photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 10),
  submitted_at timestamptz NOT NULL
);

CREATE TABLE earnings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dispatch_id uuid NOT NULL UNIQUE REFERENCES dispatches,
  sphere_id uuid NOT NULL REFERENCES spheres,
  technician_id uuid NOT NULL REFERENCES users,
  amount_cents integer NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'paid')),
  earned_at timestamptz(3) NOT NULL,
  -- YYYY-MM of earned_at in the sphere's time zone.
  month text NOT NULL
);
-- The included columns let monthly totals read only the index.
CREATE INDEX earnings_by_technician ON earnings (technician_id, earned_at, id)
  INCLUDE (month, state, amount_cents);
CREATE INDEX earnings_by_month ON earnings (sphere_id, month);
