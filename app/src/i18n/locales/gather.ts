type Joined<Union> = (Union extends unknown ? (part: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;
type Shared<Features, Name extends string> = Joined<Extract<Features[keyof Features], Record<Name, unknown>>[Name]>;
type Gathered<Features> = Features & { [Name in "refusals" | "validation"]: Shared<Features, Name> };

/** Each feature words its own refusals and field problems. They are looked up by code alone, so they are joined here. */
export function gather<Features extends Record<string, Record<string, unknown>>>(
  features: Features,
): Gathered<Features> {
  const joined = (name: string): unknown =>
    Object.assign({}, ...Object.values(features).map((feature) => feature[name]));
  return { ...features, refusals: joined("refusals"), validation: joined("validation") } as Gathered<Features>;
}
