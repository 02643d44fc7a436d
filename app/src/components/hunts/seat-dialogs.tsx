import type { Assignment } from "@waidkreis/contracts/schemas/reservations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSeatingWords } from "../../hooks/hunts/use-seating-words";
import { dotted } from "../../utils/format";
import {
  ANOTHER_GUEST,
  needsName,
  onStand,
  withoutStand,
  withSeat,
  type Candidate,
  type Seating,
} from "../../utils/hunts/seating";
import type { Option } from "../common/chips";
import { OptionsDialog } from "../common/select";
import { GuestDialog } from "./guest-dialog";

/** What is known so far of a seat in the making. */
export interface SeatQuestion {
  facilityId?: string;
  hunter?: Candidate;
}

interface Props extends Seating {
  seats: Assignment[];
  question: SeatQuestion;
  onAsk(question: SeatQuestion | undefined): void;
  onChange(seats: Assignment[]): void;
}

const NONE = "none";

/** Asks for whatever the seat still lacks: the hunter, a guest's name or the stand. */
export function SeatDialogs({ stands, hunters, rivals, seats, question, onAsk, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useSeatingWords();
  const close = (): void => onAsk(undefined);
  const vacate = (facilityId: string | undefined): void => onChange(withoutStand(seats, facilityId));
  const nameOf = (facilityId: string | undefined): string | undefined =>
    stands.find(({ id }) => id === facilityId)?.name;

  function answer(part: SeatQuestion): void {
    const { facilityId, hunter } = { ...question, ...part };
    if (!facilityId || !hunter?.userId || needsName(hunter)) return onAsk({ facilityId, hunter });
    onChange(withSeat(seats, { facilityId, userId: hunter.userId, guestName: hunter.guestName }, hunter.facilityId));
    close();
  }

  const { hunter, facilityId = "" } = question;
  if (hunter && needsName(hunter))
    return (
      <GuestDialog
        hunters={hunters}
        hostId={hunter.userId}
        onNamed={(named) => answer({ hunter: { ...hunter, ...named } })}
        onClose={close}
      />
    );

  if (hunter) {
    const options = stands.map(({ id, name }): Option<string> => {
      const [holder, rival] = [onStand(hunters, id), onStand(rivals, id)];
      return { value: id, label: name, hint: dotted(holder && words.hunter(holder), rival && words.rival(rival)) };
    });
    return (
      <OptionsDialog
        label={t("hunts.standFor", { name: hunter.guestName ?? hunter.userName })}
        options={[{ value: NONE, label: t("hunts.noStand") }, ...options]}
        value={hunter.facilityId ?? NONE}
        onChange={(id) => (id === NONE ? vacate(hunter.facilityId) : answer({ facilityId: id }))}
        onClose={close}
      />
    );
  }

  const [holder, rival] = [onStand(hunters, facilityId), onStand(rivals, facilityId)];
  const listed = (these: Seating["hunters"], heading?: string): Option<string>[] =>
    these.map((one) => ({
      value: one.key,
      label: words.hunter(one),
      hint: nameOf(one.facilityId),
      group: heading ?? t(`hunts.attendance.${one.attendance}`),
    }));
  const options = [
    ...(holder
      ? [
          { value: holder.key, label: words.hunter(holder) },
          { value: NONE, label: t("hunts.vacate") },
        ]
      : []),
    ...listed(hunters.filter((one) => !one.facilityId)),
    { value: ANOTHER_GUEST.key, label: t("hunts.anotherGuest"), group: t("hunts.notListed") },
    ...listed(
      hunters.filter((one) => one.facilityId && one !== holder),
      t("hunts.seatedElsewhere"),
    ),
  ];
  return (
    <OptionsDialog
      label={dotted(nameOf(facilityId), rival && words.rival(rival))}
      options={options}
      value={holder?.key}
      onChange={(key) =>
        key === NONE ? vacate(facilityId) : answer({ hunter: hunters.find((one) => one.key === key) ?? ANOTHER_GUEST })
      }
      onClose={close}
    />
  );
}
