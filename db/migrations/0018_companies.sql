-- Up Migration

ALTER TABLE organizations
  ADD COLUMN name_ar text,
  ADD COLUMN logo uuid REFERENCES photos,
  -- While it is set the company sells nothing. What it has sold stays valid.
  ADD COLUMN suspended_at timestamptz;
CREATE INDEX suspended_organizations ON organizations (id) WHERE suspended_at IS NOT NULL;
CALL keep_photos_of('organizations', 'logo');

ALTER TABLE users ADD COLUMN level text CHECK (level IN ('driver', 'clerk', 'manager'));
-- Staff could do everything before there were levels.
UPDATE users SET level = 'manager' WHERE org_id IS NOT NULL;
ALTER TABLE users ADD CONSTRAINT staff_have_a_level CHECK ((level IS NULL) = (org_id IS NULL));

-- By phone number, since its owner may have no account yet.
CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations,
  phone text NOT NULL,
  level text NOT NULL CHECK (level IN ('driver', 'clerk', 'manager')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'accepted', 'declined', 'withdrawn')),
  invited_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  -- The row goes then, whatever its status.
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_open_invitation ON invitations (phone, organization_id) WHERE status = 'open';
CREATE INDEX invitations_by_organization ON invitations (organization_id, created_at);
CREATE INDEX invitations_by_expiry ON invitations (expires_at);

-- Whom the actor worked for at the time, so that a company still sees what a former member did.
ALTER TABLE audit_log ADD COLUMN organization_id uuid;
ALTER TABLE audit_log DISABLE TRIGGER append_only;
UPDATE audit_log SET organization_id = u.org_id FROM users u WHERE u.id = actor_id AND u.org_id IS NOT NULL;
ALTER TABLE audit_log ENABLE TRIGGER append_only;
