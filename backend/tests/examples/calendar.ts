import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { eventRoutes } from "@waidkreis/contracts/routes/events";

export default async function calendar({ admin }) {
  const meeting = {
    title: "Jahreshauptversammlung",
    kind: "generalMeeting",
    start: "2031-03-14T19:00:00+01:00",
    end: "2031-03-14T22:00:00+01:00",
    allDay: false,
    place: "Gasthaus Zur Eiche",
    description: "Mit Trophäenschau.",
  };
  const handler = {
    role: "dogHandler",
    name: "Jörg Müller",
    phone: "0171 3920011",
    email: "jm@waidkreis.test",
    note: "",
  };
  const event = { params: { id: (await admin.call(eventRoutes.create, { body: meeting })).id } };
  const contact = { params: { id: (await admin.call(contactRoutes.create, { body: handler })).id } };
  return [
    [eventRoutes.create, { body: meeting }],
    [eventRoutes.update, { ...event, body: meeting }],
    [eventRoutes.reply, { ...event, body: { answer: "yes", guests: 1 } }],
    ...[eventRoutes.get, eventRoutes.remove, eventRoutes.replies, eventRoutes.file].map((route) => [route, event]),
    [eventRoutes.feed, { params: { token: "never-issued" } }],
    [contactRoutes.create, { body: handler }],
    [contactRoutes.update, { ...contact, body: handler }],
    [contactRoutes.get, contact],
    [contactRoutes.remove, contact],
  ];
}
