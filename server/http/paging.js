import * as z from 'zod';

/** A number in a query. Coercion alone would read an empty value as 0. */
export const digits = ({ min = 0, max }) =>
  z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(min).max(max));

/** A time in a cursor, in milliseconds, within the years that the database can hold. */
export const cursorTime = digits({ max: 1e13 });

/** A `?cursor=` that `toCursor` made, read as a tuple of `parts`. */
export const cursorOf = (...parts) =>
  z
    .string()
    .max(200)
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple(parts))
    .optional();

export const toCursor = (...values) => values.map((value) => value.valueOf()).join('_');

/**
 * Cuts `found`, which was read with a limit of `size + 1`, to `{ rows, next }`.
 * `positionOf(row)` gives the values of a row's cursor.
 */
export const toPage = (found, size, positionOf) => ({
  rows: found.slice(0, size),
  next: found.length > size ? toCursor(...positionOf(found[size - 1])) : null,
});
