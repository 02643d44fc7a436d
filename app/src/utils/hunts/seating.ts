import type { MemberReply } from "@waidkreis/contracts/schemas/events";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { Assignment, Reservation } from "@waidkreis/contracts/schemas/reservations";

export const ATTENDANCE = ["yes", "maybe", "open", "no"] as const;

/** Someone who can be given a stand: a member, or a member's guest. */
export interface Hunter extends Omit<Assignment, "facilityId"> {
  key: string;
  userName: string;
  /** A guest has no name until they are given a stand. */
  isGuest: boolean;
  attendance: (typeof ATTENDANCE)[number];
  facilityId: string | undefined;
}

/** A hunter, or a guest whom nobody announced and whose host is still to be named. */
export type Candidate = Pick<Hunter, "key" | "isGuest" | "guestName"> & Partial<Hunter>;
export const ANOTHER_GUEST: Candidate = { key: "guest", isGuest: true, guestName: null };

export interface Seating {
  stands: Facility[];
  hunters: Hunter[];
  /** Reservations from outside the plan during its hours. */
  rivals: Reservation[];
}

export function needsName({ isGuest, guestName }: Candidate): boolean {
  return isGuest && !guestName;
}

export function onStand<One extends { facilityId?: string }>(all: One[], facilityId: string): One | undefined {
  return all.find((one) => one.facilityId === facilityId);
}

/** Every member, each followed by the guests whom they announced or who are seated. Those coming are first. */
export function huntersOf(replies: MemberReply[], seats: Assignment[]): Hunter[] {
  const hunters = replies.flatMap(({ userId, displayName: userName, answer, guests }) => {
    const theirs = seats.filter((seat) => seat.userId === userId);
    const [own, named] = [theirs.filter((seat) => !seat.guestName), theirs.filter((seat) => seat.guestName)];
    const filled = (taken: Assignment[], least: number, isGuest: boolean): Hunter[] =>
      Array.from({ length: Math.max(taken.length, least) }, (_, index) => ({
        key: `${userId} ${isGuest} ${index}`,
        userId,
        userName,
        isGuest,
        attendance: answer ?? "open",
        guestName: taken[index]?.guestName ?? null,
        facilityId: taken[index]?.facilityId,
      }));
    return [...filled(own, 1, false), ...filled(named, guests, true)];
  });
  return ATTENDANCE.flatMap((attendance) => hunters.filter((hunter) => hunter.attendance === attendance));
}

export function withoutStand(seats: Assignment[], facilityId: string | undefined): Assignment[] {
  return seats.filter((seat) => seat.facilityId !== facilityId);
}

/** The hunter leaves the stand that they had, and whoever had this one loses it. */
export function withSeat(seats: Assignment[], seat: Assignment, previousFacilityId: string | undefined): Assignment[] {
  return [...withoutStand(withoutStand(seats, previousFacilityId), seat.facilityId), seat];
}
