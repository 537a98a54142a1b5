CREATE TABLE sites (
  id uuid PRIMARY KEY,
  sphere_id uuid NOT NULL REFERENCES spheres,
  company_id uuid NOT NULL REFERENCES companies,
  installer_id uuid NOT NULL REFERENCES users,
  address text NOT NULL,
  locality text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  customer_first_name text NOT NULL,
  access_notes text,
  state text NOT NULL CHECK (state IN ('draft', 'mapped', 'handed_off')),
  handed_off_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  updated_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz(3) NOT NULL,
  -- The latest version saved by a user other than updated_by; 0 when there is none.
  previous_editor_version integer NOT NULL DEFAULT 0,
  CHECK ((state = 'handed_off') = (handed_off_at IS NOT NULL))
);
CREATE INDEX sites_by_sphere ON sites (sphere_id);

CREATE TABLE panels (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  position integer NOT NULL,
  name text NOT NULL,
  main_amps integer NOT NULL CHECK (main_amps >= 10),
  UNIQUE (site_id, position)
);

CREATE TABLE slots (
  id uuid PRIMARY KEY,
  panel_id uuid NOT NULL REFERENCES panels ON DELETE CASCADE,
  slot_number integer NOT NULL CHECK (slot_number BETWEEN 1 AND 84),
  breaker_amps integer NOT NULL CHECK (breaker_amps >= 10),
  poles integer NOT NULL CHECK (poles IN (1, 2)),
  label text NOT NULL,
  sensor_id text,
  -- { type, make, model, serial, photoIds }
  equipment jsonb,
  UNIQUE (panel_id, slot_number),
  CHECK (poles = 1 OR slot_number <= 82)
);

-- Every photo that a site, one of its revisions or one of its events refers to.
CREATE TABLE site_photos (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  photo_id uuid NOT NULL REFERENCES photos,
  PRIMARY KEY (site_id, photo_id)
);
CREATE INDEX site_photos_by_photo ON site_photos (photo_id);

CREATE TABLE site_revisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites,
  revision_number integer NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  previous_site jsonb NOT NULL,
  UNIQUE (site_id, revision_number)
);
