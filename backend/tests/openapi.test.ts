import { expect, test } from "vitest";
import committed from "../openapi.json";
import { openApiDocument } from "../src/api/openapi";

test("openapi.json matches the route table (npm run openapi -w backend rewrites it)", () => {
  expect(committed).toEqual(JSON.parse(JSON.stringify(openApiDocument())));
});
