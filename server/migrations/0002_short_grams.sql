-- Every substring of one or two characters, for searches too short to hold a trigram.
CREATE FUNCTION list_short_grams(source text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
	SELECT substr(source, start, size)
	FROM generate_series(1, char_length(source)) start, generate_series(1, 2) size
);
