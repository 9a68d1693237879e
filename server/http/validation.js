// Checks requests against their zod shapes, with messages that name the field.
import { refusal } from '../errors.js';

const PROBLEMS_SHOWN = 5;

function plainWording(issue) {
  if (issue.code === 'invalid_type') {
    if (issue.input === undefined) return 'is required';
    return `must be ${{ int: 'a whole number', array: 'a list', object: 'an object', boolean: 'true or false' }[issue.expected] ?? `a ${issue.expected}`}`;
  }
  if (issue.code === 'invalid_value') return `must be one of ${issue.values.join(', ')}`;
  const unit = { string: ' characters', array: ' items' }[issue.origin] ?? '';
  if (issue.code === 'too_small')
    return `must be ${issue.inclusive ? 'at least' : 'over'} ${issue.minimum}${unit}`;
  if (issue.code === 'too_big')
    return `must be ${issue.inclusive ? 'at most' : 'under'} ${issue.maximum}${unit}`;
  return 'is not valid';
}

// zod copies these and sets `async`, which is several times quicker when it is already there.
const WORDING = { error: plainWording, async: false };

// Many clients write an absent field as null. Fields in which null means something accept it at once.
function parse(schema, input) {
  const result = schema.safeParse(input, WORDING);
  if (result.success) return result;
  const isNullField = ({ path }) => path.length === 1 && input[path[0]] === null;
  const absent = result.error.issues.filter(isNullField).map(({ path }) => path[0]);
  if (absent.length === 0) return result;
  return parse(
    schema,
    Object.fromEntries(Object.entries(input).filter(([field]) => !absent.includes(field))),
  );
}

export const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) => {
    const result = parse(schema, input ?? {});
    if (result.success) return { value: result.data };

    const fields = {};
    for (const { path, message } of result.error.issues.slice(0, PROBLEMS_SHOWN)) {
      const field = path.join('.') || httpPart;
      fields[field] ??= `${field} ${message}.`;
    }
    // A malformed id in the path names no record.
    const code = httpPart === 'params' && 'id' in fields ? 'not_found' : 'invalid';
    return { error: refusal(code, Object.values(fields).join(' '), { fields }) };
  };
