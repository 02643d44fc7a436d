import { routeName } from "@waidkreis/contracts/routes/route";
import { routeTable } from "@waidkreis/contracts/routes/table";
import { describe, expect, test } from "vitest";
import { furnishedGroup } from "./support/furnished-group";
import { outcome, testServer } from "./support/test-server";

const server = await testServer({ settings: { RATE_LIMIT_PER_MINUTE: "1000000" } });
const { team, advertiser, examples } = await furnishedGroup(server);

const ODD_TEXTS = [
  ...["a\0b", "x".repeat(20_001), "'; drop table users; --", "constructor", "__proto__", "9999/00", "-1"],
  ...[
    "2027-02-30",
    "0000-01-01",
    "2027-02-30T06:00:00Z",
    "0001-01-01T00:00:00Z",
    "1970-01-01T00:00:00+23:59",
    "2199-12-31T23:59:59-23:59",
  ],
];
const ODD_VALUES = [...ODD_TEXTS, "", "\ud800", null, true, 0, -1, 0.5, 2 ** 31, 1e308, 5e-324, [], [null], {}];

/** Every declared field, and what the example nests in it. */
function placesIn(schema, example) {
  const nested = (value, path) =>
    value && typeof value === "object"
      ? Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(([key, inner]) => [
          [...path, key],
          ...nested(inner, [...path, key]),
        ])
      : [];
  const declared = (schema.options ?? [schema]).flatMap((option) =>
    Object.keys(option.shape ?? option.in?.shape ?? {}),
  );
  return [...new Set([...declared, ...Object.keys(example)])].flatMap((key) => [[key], ...nested(example[key], [key])]);
}

function withValueAt(example, path, value) {
  const copy = structuredClone(example);
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = value;
  return copy;
}

describe.each(
  routeTable.filter((route) => route.params || route.query || route.body).map((route) => [routeName(route), route]),
)("%s", (_, route) => {
  const caller = route.access === "advertiser" ? advertiser : team.admin;
  const example = examples.get(route) ?? {};

  test("names the field of an invalid value, and never fails on an odd one", async () => {
    for (const part of ["params", "query", "body"].filter((name) => route[name])) {
      for (const path of placesIn(route[part], example[part] ?? {})) {
        // The router itself refuses a path segment that is too long to be a param.
        const values = { body: ODD_VALUES, query: ODD_TEXTS, params: ODD_TEXTS.map((text) => text.slice(0, 90)) }[part];
        for (const value of values) {
          const changed = withValueAt(example[part] ?? {}, path, value);
          const response = await caller.attempt(route, { ...example, [part]: changed });
          const what = `${part}.${path.join(".")} = ${JSON.stringify(value).slice(0, 40)}`;
          expect(response.statusCode, what).toBeLessThan(500);
          const problem = route[part].safeParse(changed).error?.issues[0];
          if (problem)
            expect([response.statusCode, Object.keys(response.json().fields)], what).toEqual([
              400,
              expect.arrayContaining([problem.path.join(".")]),
            ]);
        }
      }
    }
  });

  if (!route.body) return;

  test("refuses a body that is broken, of another type or over the limit", async () => {
    const send = (body, type = "application/json") =>
      outcome(caller.attempt(route, { ...example, body, headers: { "content-type": type } }));
    expect(await send('{"name": ')).toBe("400 invalid");
    expect(await send("[1]")).toBe("400 invalid");
    expect(await send("<a/>", "application/xml")).toBe("415 unsupportedBody");
    expect(await send(" ".repeat(route.path.startsWith("/imports") ? 22_000_000 : 1_100_000))).toBe("413 tooLarge");
  });
});
