// Valid requests with a field or two spoiled, for every field of every route, never give a 500.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { badValues, fileDamage, usualTrouble } from '../testing/badValues.js';
import { describedRoutes, EVERY_ROUTE, rightfulCaller, tryRoute } from '../testing/everyRoute.js';
import { assertTotalsEqualRecount } from '../testing/recount.js';
import { setScene } from '../testing/scene.js';
import { serverFor } from '../testing/testServer.js';

// Raise the first, or change the second, to search further.
const TRIES_PER_FIELD = Number(process.env.BAD_INPUT_TRIES ?? 4);
const SEED = Number(process.env.BAD_INPUT_SEED ?? 2027);

function* fieldsIn(schema, path) {
  yield { name: path.at(-1), path, schema };
  if (schema.items) yield* fieldsIn(schema.items, [...path, 0]);
  for (const [name, inner] of Object.entries(schema.properties ?? {}))
    yield* fieldsIn(inner, [...path, name]);
}

function fieldsOf({ parameters, requestBody }) {
  const [body] = Object.values(requestBody?.content ?? {});
  const outside = parameters
    .filter((parameter) => parameter.in !== 'header')
    .map(({ in: place, name, schema }) => ({
      name,
      schema,
      path: place === 'path' ? ['param'] : ['query', name],
    }));
  return [...outside, ...(body ? fieldsIn(body.schema, ['body']) : [])];
}

function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return typeof value === 'function' ? value(whole) : value;
  const copy = Object.assign(key === 0 ? [] : {}, typeof whole === 'object' && whole);
  return Object.assign(copy, { [key]: withValue(copy[key], rest, value) });
}

// An address can carry only text.
const changeOf = ({ path }, value) => ({
  path,
  value: path[0] === 'body' || typeof value === 'string' ? value : (JSON.stringify(value) ?? ''),
});

function changesTo(field, ids) {
  const { name, schema } = field;
  const values = schema.format === 'binary' ? fileDamage : badValues(name, schema, ids);
  return values.map((value) => changeOf(field, value));
}

// Each field gets the usual trouble alone, and then generated values, half of them with another field's.
function trialsFor(fields, ids) {
  const changes = fields.map((field) => changesTo(field, fc.constantFrom(...ids)));
  return fields.flatMap((field, index) => {
    const others = changes.filter((_, other) => other !== index);
    const second = others.length > 0 ? fc.array(fc.oneof(...others), { maxLength: 1 }) : fc.constant([]);
    const trial = fc.tuple(second, changes[index]).map((each) => each.flat());
    return [
      ...usualTrouble(field.name, field.schema).map((value) => [changeOf(field, value)]),
      ...fc.sample(fc.noBias(trial), { seed: SEED + index + fields.length, numRuns: TRIES_PER_FIELD }),
    ];
  });
}

async function idsIn({ employee, manager, admin, team, make }, server) {
  const records = [await make.typed(), await make.entry(), await make.imported(), await make.reward()];
  const { id: questionId } = await employee.get('/questions/today');
  const people = [employee, manager, admin, server.admin].map(({ id }) => id);
  return [...records, ...people, team.id, questionId, ...Object.values(await make.challenge())];
}

// Whatever got stored must not break the screens that show it.
async function readEverything(scene) {
  for (const [route, [expected, example]] of Object.entries(EVERY_ROUTE)) {
    if (!route.startsWith('GET') || example || expected.stranger === 200) continue;
    const { status } = await tryRoute(scene[rightfulCaller(expected)], route, {});
    assert.ok(status < 500, `${route} then gave ${status}`);
  }
}

test('generated bad input never gives a 500', async (t) => {
  const server = await serverFor(t);
  const shared = await setScene(server);

  for (const [route, operation] of await describedRoutes(server)) {
    const fields = fieldsOf(operation);
    if (fields.length === 0) continue;
    await t.test(route, async () => {
      const [expected, example = () => ({})] = EVERY_ROUTE[route];
      const name = rightfulCaller(expected);
      const isRead = route.startsWith('GET');
      let scene = isRead ? shared : await setScene(server);
      const send = (request) => tryRoute(request[name] ?? scene[name], route, request);
      const ids = await idsIn(scene, server);
      let valid = await example(scene);
      let reply = await send(valid);
      assert.equal(reply.status, expected[name]);

      for (const changes of trialsFor(fields, ids)) {
        if (!isRead && reply.status < 300) {
          // An accepted change can leave no room for another example, as by filling the day.
          valid = await Promise.resolve(example(scene)).catch(async () =>
            example((scene = await setScene(server))),
          );
        }
        reply = await send(
          changes.reduce((request, { path, value }) => withValue(request, path, value), valid),
        );
        assert.ok(reply.status < 500, `${JSON.stringify(changes)} gave ${server.logLines.at(-1)}`);
        if (reply.status >= 400) assert.ok(reply.body.code && reply.body.message);
      }
      if (!isRead) await readEverything(scene);
    });
  }
  assert.deepEqual(server.logLines, []);
  await assertTotalsEqualRecount(server.database.db);
});
