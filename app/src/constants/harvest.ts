export const OWN_REPORTS = { query: { author: "me", status: "any" } } as const;

export const LIGHT_LOOKS = {
  grey: { tone: "neutral", fill: "card", icon: "minus-circle-outline" },
  green: { tone: "good", fill: "goodSoft", icon: "check-circle-outline" },
  amber: { tone: "warning", fill: "warningSoft", icon: "alert-outline" },
  red: { tone: "danger", fill: "dangerSoft", icon: "close-octagon-outline" },
} as const;

/** The drawn traffic light looks the same by day and by night, as a real one does. */
export const LAMP_COLORS = {
  housing: "#22272A",
  rim: "#6B7275",
  off: "#4A5154",
  red: "#F2493D",
  amber: "#FFB91F",
  green: "#3FCB6B",
} as const;
