CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- unaccent() is only STABLE, and an index or a generated column needs IMMUTABLE.
-- Names are qualified because pg_restore runs with an empty search_path.
CREATE FUNCTION to_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
	SELECT lower(public.unaccent('public.unaccent', value))
$$;--> statement-breakpoint
-- A LIKE pattern for texts that contain term. Escaping comes last, because
-- unaccent() turns a full-width percent sign into a wildcard.
CREATE FUNCTION to_search_pattern(term text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
	SELECT '%' || regexp_replace(public.to_search_text(term), '[\\%_]', '\\\&', 'g') || '%'
$$;
