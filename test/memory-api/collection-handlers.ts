import type { AnswerOf, ParsedOf, Route } from "@waidkreis/contracts/routes/route";
import { randomUUID } from "node:crypto";
import type { Database, Table } from "./database";
import { HttpError } from "./http-error";
import { toList, type CallerContext, type RouteHandler } from "./route-handler";

type CollectionRoutes = Record<"list" | "get" | "create" | "update" | "remove", Route>;
type Context<R extends Route> = CallerContext & ParsedOf<R>;
type RowContext = CallerContext & { params: { id: string } };

interface CollectionOptions<Routes extends CollectionRoutes, Row extends { id: string }> {
  getTable(database: Database): Table<Row>;
  /** Adds the fields that the server sets to the request body. */
  createRow(context: Context<Routes["create"]>, keys: { id: string; groupId: string }): NoInfer<Row>;
  /** By default, the request body is merged into `previousRow`. */
  updateRow?(previousRow: Row, context: Context<Routes["update"]>): NoInfer<Row>;
  /** By default, `row` is deleted from its table. */
  removeRow?(row: Row, context: CallerContext): void;
  /** Adds computed fields. */
  toResponse?(row: Row, context: CallerContext): AnswerOf<Routes["get"]>;
  /** A row that is not visible to the caller is `notFound`. */
  isVisible?(row: Row, context: CallerContext): boolean;
  /** Filters and sorts the visible `rows` for the list route. */
  selectRows?(rows: Row[], context: Context<Routes["list"]>): Row[];
}

/** Implements the five routes of a `collection`. A create with an existing `id` returns the stored row. */
export function defineCollectionHandlers<Routes extends CollectionRoutes, Row extends { id: string }>(
  routes: Routes,
  options: CollectionOptions<Routes, Row>,
): RouteHandler[] {
  const { getTable, createRow, updateRow, removeRow, isVisible = () => true, selectRows = (rows) => rows } = options;
  const toResponse = (row: Row, context: CallerContext): unknown => options.toResponse?.(row, context) ?? row;

  function getVisibleRow(context: RowContext): Row {
    const row = getTable(context.database).get(context.params.id);
    if (!isVisible(row, context)) throw new HttpError("notFound");
    return row;
  }

  function handleList(context: Context<Routes["list"]>): unknown {
    const visibleRows = getTable(context.database).list((row) => isVisible(row, context));
    return toList(selectRows(visibleRows, context).map((row) => toResponse(row, context)));
  }

  function handleCreate(context: Context<Routes["create"]>): unknown {
    const { id = randomUUID() }: { id?: string } = context.body ?? {};
    const table = getTable(context.database);
    const keys = { id, groupId: context.user.groupId ?? "" };
    return toResponse(table.find(keys.id) ?? table.save(createRow(context, keys)), context);
  }

  function handleUpdate(context: Context<Routes["update"]> & RowContext): unknown {
    const previousRow = getVisibleRow(context);
    const row = updateRow?.(previousRow, context) ?? { ...previousRow, ...(context.body as Partial<Row>) };
    return toResponse(getTable(context.database).save(row), context);
  }

  function handleRemove(context: RowContext): void {
    const row = getVisibleRow(context);
    if (removeRow) removeRow(row, context);
    else getTable(context.database).delete(row.id);
  }

  return [
    { route: routes.list, handleRequest: handleList },
    { route: routes.get, handleRequest: (context: RowContext) => toResponse(getVisibleRow(context), context) },
    { route: routes.create, handleRequest: handleCreate },
    { route: routes.update, handleRequest: handleUpdate },
    { route: routes.remove, handleRequest: handleRemove },
  ];
}
