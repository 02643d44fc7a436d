import { resourceOf, type Route } from "@waidkreis/contracts/routes/route";
import { routeTable } from "@waidkreis/contracts/routes/table";
import { errorBody } from "@waidkreis/contracts/schemas/common";
import * as z from "zod";

const BINARY = { type: "string", format: "binary" };

function jsonSchema(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.JSONSchema {
  const described = z.toJSONSchema(schema, {
    io,
    // A named format says the same as its long pattern.
    override: ({ jsonSchema: part }) => void (part.format && delete part.pattern),
  });
  return { ...described, $schema: undefined };
}

function content(type: string, schema: object): { content: object } {
  return { content: { [type]: { schema } } };
}

function parameters(place: "path" | "query", fields: z.ZodObject | undefined): object[] {
  const { properties = {}, required = [] } = fields ? jsonSchema(fields, "input") : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody({ upload, body }: Route): object | undefined {
  if (upload)
    return content("multipart/form-data", { type: "object", properties: { file: BINARY }, required: ["file"] });
  return body && content("application/json", jsonSchema(body, "input"));
}

function operation(route: Route): object {
  const answer = route.response
    ? content("application/json", jsonSchema(route.response, "output"))
    : content(route.serves ?? "*/*", BINARY);
  return {
    tags: [resourceOf(route)],
    description: `Access: ${route.access}.`,
    security: route.access === "public" ? [] : [{ session: [] }],
    parameters: [...parameters("path", route.params), ...parameters("query", route.query)],
    requestBody: requestBody(route),
    responses: { 200: { description: "Success", ...answer }, default: { $ref: "#/components/responses/refusal" } },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const route of routeTable) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Waidkreis API", version: "1" },
    servers: [{ url: "/api" }],
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      responses: {
        refusal: {
          description: "A refusal or a fault",
          ...content("application/json", jsonSchema(errorBody, "output")),
        },
      },
    },
    paths,
  };
}
