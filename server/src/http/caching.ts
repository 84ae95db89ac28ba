/** For a file whose path changes whenever its content does. */
export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';
