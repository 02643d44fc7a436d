import type { FoundedGroup, Person } from "../server/people";
import type { Stage } from "../server/stage";

/** What each feature's part of the demo group is made with. It goes through the API, as users do. */
export interface Demo extends FoundedGroup {
  server: Stage;
  member: Person;
  secondMember: Person;
  /** Those two and eight more, without the admin. */
  members: Person[];
  pending: Person;
  advertiser: Person;
  /** The calendar day that many days from today. */
  day(offset: number): string;
  /** The instant at that clock time, that many days from today. */
  at(offset: number, clock: string): string;
  /** Does something as if it were that instant. */
  asOf<Result>(instant: string, action: () => Promise<Result>): Promise<Result>;
}
