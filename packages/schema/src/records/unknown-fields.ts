import { recordSchemas, type RecordData, type RecordType } from './registry';

type Holder = Record<PropertyKey, unknown>;

/** A field from a later release: the path to the object that holds it, its name and its value. */
export type UnknownField = [path: (string | number)[], name: string, value: unknown];

const holderAt = (data: unknown, path: UnknownField[0]) =>
  path.reduce((held, step) => held?.[step] as Holder | undefined, data as Holder | undefined);

const copyOf = (data: unknown) => JSON.parse(JSON.stringify(data)) as object;

/** The data as this release knows it, and the rest. Undefined if it is wrong in any other way. */
export function readRecordData<Type extends RecordType>(
  type: Type,
  stored: unknown,
): { data: RecordData<Type>; unknown?: UnknownField[] } | undefined {
  const parsed = recordSchemas[type].safeParse(stored);
  if (parsed.success) return { data: parsed.data as RecordData<Type> };

  const known = copyOf(stored ?? null);
  const unknown: UnknownField[] = [];
  for (const issue of parsed.error.issues) {
    if (issue.code !== 'unrecognized_keys') return undefined;
    const path = issue.path as UnknownField[0];
    const holder = holderAt(known, path) ?? {};
    for (const name of issue.keys) {
      unknown.push([path, name, holder[name]]);
      Reflect.deleteProperty(holder, name);
    }
  }
  const data = recordSchemas[type].safeParse(known).data as RecordData<Type> | undefined;
  return data && { data, unknown };
}

/** Puts back what `readRecordData` took out, wherever its holder still exists. */
export function withUnknownFields(data: object | null, unknown: UnknownField[] | undefined) {
  if (!data || !unknown) return data;
  const whole = copyOf(data);
  for (const [path, name, value] of unknown) {
    const holder = holderAt(whole, path);
    if (holder) holder[name] = value;
  }
  return whole;
}
