// The field shapes that requests and responses share.
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { isEmail, normalEmail } from '#rules/people';
import { ROLES } from '#rules/roles';
import { isTimeZone } from '../time.js';

// PostgreSQL can't store NUL, and half a surrogate pair can't be written as UTF-8.
const isStorable = (value) => !value.includes('\0') && value.isWellFormed();
const inRange = (value) => value >= '1970' && value < '2200';
const OUT_OF_RANGE = 'must be between the years 1970 and 2199';

export const text = (max) =>
  z
    .string()
    .trim()
    .max(max, `can be ${max.toLocaleString('en')} characters at most`)
    .refine(isStorable, "holds a character that can't be stored");

export const name = text(LIMITS.nameCharacters).min(1, "can't be empty");
export const id = z.guid('must be a UUID').toLowerCase();
export const email = z.string().overwrite(normalEmail).refine(isEmail, 'must be an email address');
export const day = z.iso.date('must be a date such as 2027-01-31').refine(inRange, OUT_OF_RANGE);
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month such as 2027-01')
  .refine(inRange, OUT_OF_RANGE);
// ISO 8601 lets a time leave out its seconds, as Java does, and an offset its colon, as strftime does.
const inFull = (value) =>
  value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
export const instant = z
  .string()
  .overwrite(inFull)
  .check(
    z.iso.datetime({
      offset: true,
      error: 'must be a time with its offset, such as 2027-01-31T08:30:00+01:00',
    }),
  )
  .refine(inRange, OUT_OF_RANGE)
  .refine((value) => !/[+-](1[5-9]|2\d):\d\d$/.test(value), 'has an offset that no time zone uses');
export const timeZone = z.string().max(64).refine(isTimeZone, 'must be a time zone such as Europe/Berlin');
export const role = z.enum(ROLES);
export const pillar = z.enum(['body', 'mind', 'spirit']);

export const idParams = z.object({ id });
export const list = (item) => z.object({ items: z.array(item) });
