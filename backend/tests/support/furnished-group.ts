const modules = import.meta.glob("../examples/*.ts", { eager: true, import: "default" });

/**
 * A group with a record of every kind, and a valid input for each route that takes one.
 * Each file in `examples/` makes its feature's records and returns pairs of route and input.
 */
export async function furnishedGroup(server) {
  const team = await server.foundGroup();
  const member = await team.addMember();
  const advertiser = await server.addAdvertiser();
  const examples = new Map();
  for (const furnish of Object.values(modules)) {
    for (const [route, input] of await furnish({ ...team, member, advertiser, server })) examples.set(route, input);
  }
  return { team, member, advertiser, examples };
}
