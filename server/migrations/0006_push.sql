-- Triggers publish on the channel "push", so no code path can change these rows unannounced.

CREATE FUNCTION build_push_message(message_type text, dispatch_id uuid) RETURNS json
LANGUAGE sql STABLE
AS $$
  SELECT json_build_object(
    'type', message_type, 'dispatchId', dispatches.id, 'trade', trade,
    'circuitLabel', slot ->> 'label', 'eventKind', kind, 'locality', locality)
  FROM dispatches
  JOIN sites ON sites.id = dispatches.site_id
  JOIN signature_events AS events
    ON (events.sphere_id, events.id) = (dispatches.sphere_id, dispatches.event_id)
  WHERE dispatches.id = dispatch_id
$$;

CREATE FUNCTION notify_dispatch_changed() RETURNS trigger
LANGUAGE plpgsql
AS $$
DECLARE
  message_type text :=
    CASE WHEN NEW.state IN ('offered', 'cancelled') THEN NEW.state::text ELSE 'withdrawn' END;
BEGIN
  -- An offer is in the whole company's queue; an accepted job, only in its technician's.
  PERFORM pg_notify('push', json_build_object(
    'recipient', CASE
      WHEN OLD.technician_id IS NULL THEN json_build_object('companyId', NEW.company_id)
      ELSE json_build_object('userId', OLD.technician_id)
    END,
    'message', build_push_message(message_type, NEW.id))::text);
  RETURN NULL;
END
$$;

-- Deferred to the commit, so that a revocation or suspension in the same transaction is
-- delivered first and closes the socket before the message reaches it.
CREATE CONSTRAINT TRIGGER dispatch_offered AFTER INSERT ON dispatches
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (NEW.state = 'offered')
EXECUTE FUNCTION notify_dispatch_changed();

CREATE CONSTRAINT TRIGGER dispatch_withdrawn_or_cancelled AFTER UPDATE OF state ON dispatches
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (OLD.state <> NEW.state AND (OLD.state = 'offered' OR NEW.state = 'cancelled'))
EXECUTE FUNCTION notify_dispatch_changed();

CREATE FUNCTION notify_push_token_revoked() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  PERFORM pg_notify('push', json_build_object(
    'recipient', json_build_object('tokenHash', encode(OLD.push_token_hash, 'hex')),
    'closeReason', 'unauthenticated')::text);
  RETURN NULL;
END
$$;

CREATE TRIGGER push_token_revoked AFTER DELETE OR UPDATE OF push_token_hash ON sessions
FOR EACH ROW WHEN (OLD.push_token_hash IS NOT NULL)
EXECUTE FUNCTION notify_push_token_revoked();

CREATE FUNCTION notify_sphere_suspended() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
  PERFORM pg_notify('push', json_build_object(
    'recipient', json_build_object('sphereId', NEW.id),
    'closeReason', 'sphere_suspended')::text);
  RETURN NULL;
END
$$;

CREATE TRIGGER sphere_suspended AFTER UPDATE OF status ON spheres
FOR EACH ROW WHEN (NEW.status = 'suspended')
EXECUTE FUNCTION notify_sphere_suspended();
