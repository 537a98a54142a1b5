-- The included columns let Pulse read only these indexes, where one technician's rows are adjacent.
CREATE INDEX dispatches_by_technician ON dispatches (technician_id, offered_at)
  INCLUDE (id, state, accepted_at, arrived_at) WHERE technician_id IS NOT NULL;
CREATE INDEX unanswered_offers_by_company ON dispatches (company_id, offered_at)
  INCLUDE (id, state, expires_at) WHERE state IN ('offered', 'expired');

-- The dispatches that count in a technician's Pulse: those they accepted or declined, and the
-- offers that their company missed since their account was created. Cancelled ones count nowhere.
-- The window is in hours, because the length of a day depends on the connection's time zone.
CREATE FUNCTION get_pulse_dispatches(user_id uuid, window_days integer, at_time timestamptz)
RETURNS TABLE (
  id uuid, state dispatch_state, offered_at timestamptz, accept_seconds integer, arrival_seconds integer)
LANGUAGE sql STABLE
AS $$
  SELECT * FROM (
    SELECT id, state, offered_at,
      extract(epoch FROM accepted_at - offered_at)::integer,
      extract(epoch FROM arrived_at - accepted_at)::integer
    FROM dispatches
    WHERE technician_id = user_id AND state <> 'cancelled'
    UNION ALL
    SELECT dispatches.id, 'expired', offered_at, NULL, NULL
    FROM users
    JOIN dispatches ON dispatches.company_id = users.company_id
    WHERE users.id = user_id AND offered_at >= users.created_at
      AND state IN ('offered', 'expired')
      AND get_effective_state(state, expires_at, at_time) = 'expired'
  ) AS jobs
  WHERE offered_at >= at_time - window_days * interval '24 hours'
$$;
