import type { ColumnType } from 'kysely';

/** Read as an ISO 8601 string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
export type NullableTimestamp = ColumnType<
  string | null,
  Date | string | null | undefined,
  Date | string | null
>;

/** Written as `JSON.stringify` output, because pg would encode an array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
export type NullableJson<Value> = ColumnType<Value | null, string | null | undefined, string | null>;

export function toNullableJson(value: object | null | undefined): string | null {
  return value ? JSON.stringify(value) : null;
}
