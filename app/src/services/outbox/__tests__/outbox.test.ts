import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { ApiError } from "../../../api/api-error";
import { outboxStorage } from "../outbox-storage";

const mockFiles = new Set();
jest.mock("../../kept-files", () => ({
  dropKeptFiles: async (names) => names.forEach((name) => mockFiles.delete(name)),
}));

const failure = (status, code) => new ApiError({ status, code });
const forever = () => new Promise(() => {});
const quiet = () => new Promise((resolve) => setImmediate(resolve));

/** A server that stores each id once, behind a line that meets the given fates in turn. */
function serverBehind(fates = []) {
  const server = { records: new Map(), files: new Set(), sends: [], offline: false };
  async function overLine(work) {
    const fate = fates.shift();
    if (fate === "dropped") throw failure(0, "noConnection");
    if (fate === "5xx") throw failure(503, "unavailable");
    if (fate === "401") throw failure(401, "signedOut");
    if (fate === "hangs") await forever();
    const answer = work();
    if (fate === "replyLost") throw failure(0, "noConnection");
    if (fate === "replyHangs") await forever();
    return answer;
  }
  server.transport = {
    reachable: async () => !server.offline,
    upload: ({ file }) =>
      overLine(() => {
        if (!mockFiles.has(file.storedAs)) throw failure(400, "fileLost");
        server.files.add(`stored-${file.storedAs}`);
        return `stored-${file.storedAs}`;
      }),
    send: (route, { body }) =>
      overLine(() => {
        server.sends.push(`${route.method} ${body.title}`);
        if (server.records.has(body.id)) return body;
        if (body.title === "refused") throw failure(409, "targetExceeded");
        if (!body.mediaKeys.every((key) => server.files.has(key))) throw failure(404, "mediaUnknown");
        server.records.set(body.id, body);
        return body;
      }),
  };
  return server;
}

const KEPT_MODULES = ["../../../api/api-error", "../deliver", "../outbox-item"].map((path) => [
  path,
  jest.requireActual(path),
]);

/** One run of the app. Loading the module afresh drops its locks, as ending a process does. */
function start(server, userId = "anna") {
  let create;
  jest.isolateModules(() => {
    for (const [path, loaded] of KEPT_MODULES) jest.doMock(path, () => loaded);
    create = jest.requireActual("../outbox").createOutbox;
  });
  return create({ storage: outboxStorage(userId), transport: server.transport, onItems() {}, onProgress() {} });
}

function post(id, kinds = [], title = id) {
  const attachments = kinds.map((kind, index) => ({
    key: `local-${id}-${index}`,
    kind,
    name: "",
    file: { storedAs: `${id}-${index}` },
  }));
  for (const { file } of attachments) mockFiles.add(file.storedAs);
  return {
    id,
    label: title,
    route: "POST /board",
    attachments,
    input: { body: { id, title, mediaKeys: attachments.map(({ key }) => key) } },
  };
}

async function reset() {
  mockFiles.clear();
  await AsyncStorage.clear();
}
beforeEach(reset);

test("through drops, lost replies, 5xx, sweeps and restarts every item arrives once, with its files, or waits visibly", async () => {
  const step = fc.oneof(
    fc.record({
      kinds: fc.array(fc.constantFrom("image", "video"), { maxLength: 3 }),
      refused: fc.nat(4).map((n) => n === 0),
    }),
    fc.constantFrom("flush", "flush", "restart", "sweep", "toggleSignal"),
  );
  const fate = fc.constantFrom("fine", "fine", "dropped", "5xx", "replyLost", "hangs", "replyHangs");

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 25 }),
      fc.array(fate, { minLength: 10, maxLength: 30 }),
      async (steps, drawnFates) => {
        await reset();
        const fates = [...drawnFates];
        const server = serverBehind(fates);
        const queued = [];
        let outbox = start(server);
        for (const next of steps) {
          if (next === "flush") void outbox.flush(true);
          else if (next === "restart") outbox = start(server);
          else if (next === "sweep") server.files.clear();
          else if (next === "toggleSignal") server.offline = !server.offline;
          else
            await outbox.put(
              queued[queued.push(post(`item${queued.length}`, next.kinds, next.refused ? "refused" : undefined)) - 1],
            );
          await quiet();
          const waiting = (await outbox.reload()).map(({ id }) => id);
          expect(queued.filter(({ id }) => !server.records.has(id) && !waiting.includes(id))).toEqual([]);
        }

        fates.length = 0;
        server.offline = false;
        outbox = start(server);
        await outbox.flush(true);
        const refused = queued.filter(({ label }) => label === "refused");
        const filesOf = ({ attachments }) => attachments.map(({ file }) => file.storedAs);
        expect(await outbox.reload()).toMatchObject(
          refused.map((item) => ({ ...item, refusal: { code: "targetExceeded" } })),
        );
        expect(mockFiles).toEqual(new Set(refused.flatMap(filesOf)));
        expect(server.records).toEqual(
          new Map(
            queued
              .filter((item) => !refused.includes(item))
              .map((item) => [
                item.id,
                { ...item.input.body, mediaKeys: filesOf(item).map((name) => `stored-${name}`) },
              ]),
          ),
        );
      },
    ),
    { seed: 20270107, numRuns: 150 },
  );
});

test("a report does not wait for a video that was queued before it", async () => {
  const server = serverBehind(["hangs"]);
  const outbox = start(server);
  await outbox.put(post("reel", ["video"]));
  void outbox.flush();
  await quiet();
  await outbox.put(post("report"));
  await outbox.flush();
  expect([...server.records.keys()]).toEqual(["report"]);
});

test("a change waits for the record that it changes, and a failure is retried only after a pause", async () => {
  const server = serverBehind(["5xx"]);
  const outbox = start(server);
  await outbox.put(post("first"));
  await outbox.put({
    ...post("second"),
    route: "PATCH /board/:id",
    input: { params: { id: "first" }, body: { id: "first", title: "second" } },
  });
  await outbox.flush();
  await outbox.flush();
  expect(server.sends).toEqual([]);
  await outbox.flush(true);
  expect(server.sends).toEqual(["POST first", "PATCH second"]);
});

test("after a 401 an item waits for its author, and another user neither sees nor sends it", async () => {
  const server = serverBehind(["401"]);
  await start(server).put(post("annas"));
  await start(server).flush();
  const bernds = start(server, "bernd");
  await bernds.flush(true);
  expect([await bernds.reload(), server.sends]).toEqual([[], []]);
  await start(server).flush(true);
  expect(server.sends).toEqual(["POST annas"]);
});

test("an item that cannot be stored is not called queued", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  await expect(start(serverBehind()).put(post("lost"))).rejects.toMatchObject({ code: "deviceFull" });
});

describe("while a slow connection probe is pending", () => {
  async function flushWithPendingProbe() {
    const server = serverBehind();
    let resolveProbe;
    const probe = new Promise((resolve) => (resolveProbe = resolve));
    server.transport.reachable = () => probe;
    const outbox = start(server);
    await outbox.put(post("sighting", [], "original"));
    const flush = outbox.flush();
    await quiet();
    function completeProbe() {
      resolveProbe(true);
      return flush;
    }
    return { server, outbox, completeProbe };
  }

  test("an item that is opened for editing is not sent", async () => {
    const { server, outbox, completeProbe } = await flushWithPendingProbe();
    outbox.hold("sighting");
    await completeProbe();
    expect(server.sends).toEqual([]);
  });

  test("an item that is replaced is sent in its new version", async () => {
    const { server, outbox, completeProbe } = await flushWithPendingProbe();
    await outbox.put(post("sighting", [], "edited"));
    await completeProbe();
    expect(server.sends).toEqual(["POST edited"]);
  });
});
