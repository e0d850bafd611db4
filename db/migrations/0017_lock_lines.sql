-- Up Migration

-- The server lists, in `intercity.awaited_locks`, the ids that a transaction has queued for. At any other taken lock it
-- raises, so that the server can queue the transaction without holding a connection. Other sessions simply wait.
CREATE FUNCTION take_lock(kind integer, id uuid) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
  IF coalesce(id = ANY(nullif(current_setting('intercity.awaited_locks', true), '')::uuid[]), true) THEN
    PERFORM pg_advisory_xact_lock(kind, hashtext(id::text));
  ELSIF NOT pg_try_advisory_xact_lock(kind, hashtext(id::text)) THEN
    RAISE 'the lock is taken, and the server will try again' USING ERRCODE = 'IC001', DETAIL = id;
  END IF;
END $$;

CREATE OR REPLACE FUNCTION take_locks(user_id uuid, inventory_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM take_lock(1, user_id);
  PERFORM take_lock(2, inventory_id);
END $$;
