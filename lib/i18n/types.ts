type LithuanianKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${"one" | "few" | "many" | "other"}`
  : Key;

/**
 * The keys of `English`, with all four Lithuanian plural forms for each plural key:
 * `_one` (1, 21), `_few` (2 to 9), `_many` (fractions) and `_other` (0, 10 to 20).
 */
export type LithuanianCatalog<English> = {
  [Key in keyof English as LithuanianKey<Key>]: English[Key] extends string
    ? string
    : LithuanianCatalog<English[Key]>;
};

/** One catalog file: its texts, and its error texts keyed by the server's error code. */
export type Namespace = { texts: object; errors: Record<string, string> };

export type Catalog<Namespaces extends Record<string, Namespace>> = {
  [Name in keyof Namespaces]: Namespaces[Name]["texts"];
} & { errors: Record<string, string> };
