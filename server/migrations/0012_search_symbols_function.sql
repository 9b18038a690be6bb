-- The characters of a search text other than a-z, 0-9 and the space. An index
-- of them finds the terms that have no trigram: punctuation, emoji, and one or
-- two Chinese, Japanese or Thai characters.
CREATE FUNCTION to_search_symbols(search_text text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
	SELECT string_to_array(regexp_replace(search_text, '[a-z0-9 ]+', '', 'g'), NULL)
$$;
