import canonicalize from 'canonicalize';

/** Serializes `value` according to RFC 8785. */
export function serializeCanonicalJson(value: unknown): string {
  const json = canonicalize(value);
  if (json === undefined) {
    throw new TypeError(`Invalid value: expected a JSON value, received ${typeof value}`);
  }
  return json;
}
