-- Up Migration

-- Any write can carry a key. A repeat gets the stored answer, or the record that `result_id` names as it is then.
ALTER TABLE idempotency_keys
  -- A call with no token has the nil id for its user.
  DROP CONSTRAINT idempotency_keys_user_id_fkey,
  ALTER result_id DROP NOT NULL,
  ADD answer_sealed text,
  -- An answer to staff, or to a sign-in: it is erased whenever any account is.
  ADD may_name_others boolean NOT NULL DEFAULT false;
-- Sealed text does not compress.
ALTER TABLE idempotency_keys ALTER answer_sealed SET STORAGE EXTERNAL;
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);
CREATE INDEX idempotency_keys_naming_others ON idempotency_keys (user_id) WHERE may_name_others AND answer_sealed IS NOT NULL;
