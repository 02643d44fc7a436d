function person(displayName: string, mailbox: string): { displayName: string; email: string } {
  return { displayName, email: `${mailbox}@waidkreis.test` };
}

/** The invented people of the demo group. */
export const CAST = {
  admin: person("Heinrich Brandt", "heinrich.brandt"),
  member: person("Gisela Müller", "gisela.mueller"),
  secondMember: person("Jörg Petersen", "joerg.petersen"),
  pending: person("Lena Cordes", "lena.cordes"),
  advertiser: person("Landhandel Voß", "landhandel.voss"),
  others: [
    person("Wilhelm Lüdemann", "w.luedemann"),
    person("Anke Rabeler", "anke.rabeler"),
    person("Dr. Friedrich-Wilhelm von Hohenbostel-Wietzendorf", "friedrich-wilhelm.von.hohenbostel"),
    person("Klaus Meyerhoff", "klaus.meyerhoff"),
    person("Marlies Schröder", "marlies.schroeder"),
    person("Hauke Timm", "hauke.timm"),
    person("Otto Behrens", "otto.behrens"),
    person("Svenja Kruse", "svenja.kruse"),
  ],
};

export const TEST_LOGINS = [
  { label: "Heinrich (Admin)", email: CAST.admin.email },
  { label: "Gisela", email: CAST.member.email },
  { label: "Jörg", email: CAST.secondMember.email },
  { label: "Lena (wartet)", email: CAST.pending.email },
  { label: "Werbepartner", email: CAST.advertiser.email },
];
