import { noticeRoutes } from "@waidkreis/contracts/routes/notices";

export default function notices() {
  const query = { token: "never-issued" };
  return [
    [noticeRoutes.list, { query: {} }],
    [noticeRoutes.unread, { query: { stamp: "outdated" } }],
    [noticeRoutes.markRead, { body: { until: "2027-01-07T12:00:00+01:00" } }],
    [noticeRoutes.setTopics, { body: { topics: ["news", "venison"] } }],
    [noticeRoutes.registerDevice, { body: { token: "a1b2c3d4" } }],
    [noticeRoutes.openMailStop, { query }],
    [noticeRoutes.stopMails, { query }],
  ];
}
