/** The fields that were edited. Sending only these keeps what others changed meanwhile. */
export function changedFields<Fields extends object>(
  before: Partial<Fields>,
  after: Fields,
): Partial<Fields> {
  const changed = (Object.keys(after) as (keyof Fields)[]).filter(
    (name) => after[name] !== before[name],
  );
  return Object.fromEntries(changed.map((name) => [name, after[name]])) as Partial<Fields>;
}
