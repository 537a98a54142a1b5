CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text NOT NULL UNIQUE,
  topic text NOT NULL,
  title text NOT NULL,
  summary text NOT NULL,
  -- Empty when the article applies to every trade.
  trades trade[] NOT NULL,
  event_kind text,
  display_order integer,
  reading_minutes integer NOT NULL,
  -- An HTML fragment.
  body text NOT NULL,
  updated_at timestamptz NOT NULL
);
