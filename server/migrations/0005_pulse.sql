-- The dispatches that count in a technician's Pulse: those they accepted or declined, and the
-- offers that their company missed since their account was created. Cancelled ones count nowhere.
CREATE FUNCTION get_pulse_dispatches(user_id uuid, window_days integer, at_time timestamptz)
RETURNS TABLE (id uuid, state dispatch_state, accept_seconds integer, arrival_seconds integer)
LANGUAGE sql STABLE
AS $$
  SELECT dispatches.id, get_effective_state(state, expires_at, at_time),
    extract(epoch FROM accepted_at - offered_at)::integer,
    extract(epoch FROM arrived_at - accepted_at)::integer
  FROM users
  JOIN dispatches ON dispatches.company_id = users.company_id
  WHERE users.id = user_id
    -- Hours, because the length of a day depends on the connection's time zone.
    AND offered_at >= at_time - window_days * interval '24 hours'
    AND state <> 'cancelled'
    AND (
      technician_id = users.id
      OR (get_effective_state(state, expires_at, at_time) = 'expired'
        AND offered_at >= users.created_at))
$$;
