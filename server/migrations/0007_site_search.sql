-- Ignores case and accents, and treats the curly apostrophe that iOS types as a straight one.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN replace(lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g')), '’', '''');

-- One LIKE pattern for each word of the search, with its wildcards escaped.
CREATE FUNCTION build_search_patterns(search text) RETURNS SETOF text
LANGUAGE sql IMMUTABLE
AS $$
  SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
  FROM regexp_split_to_table(normalize_search_text(search), '[\s,-]+') AS word
$$;

ALTER TABLE sites ADD search_text text NOT NULL GENERATED ALWAYS AS (
  normalize_search_text(address || ' ' || locality || ' ' || customer_first_name)) STORED;

-- The included columns let a search and its counts read only the index.
CREATE INDEX sites_by_company ON sites (company_id, updated_at, id) INCLUDE (state, search_text);
