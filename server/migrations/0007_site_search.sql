-- Ignores case, and treats the curly apostrophe that iOS types as a straight one.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN replace(lower(value), '’', '''');

-- True when the site has every word of the search. strpos, unlike LIKE, has no wildcards.
CREATE FUNCTION matches_search(site sites, search text) RETURNS boolean
LANGUAGE sql STABLE
AS $$
  SELECT NOT EXISTS (
    SELECT FROM regexp_split_to_table(normalize_search_text(search), '[\s,]+') AS word
    WHERE strpos(
      normalize_search_text(concat_ws(' ', site.address, site.locality, site.customer_first_name)),
      word) = 0)
$$;
