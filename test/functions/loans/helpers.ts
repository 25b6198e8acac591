import { getInstant } from "@domain/common/dates";

/** The instant at which clocks in Portland show `hour`:`minute` on `date`. */
export function getPortlandTime(date, hour = 10, minute = 0) {
  return getInstant(date, "America/Los_Angeles", hour, minute);
}

/** The notices of `member` that link to `loan`, oldest first. */
export async function readLoanNotices(server, member, loan) {
  const notices = await server.readCollection(`users/${member.uid}/notices`);
  return notices
    .filter(({ link }) => link === `/loans/${loan.id}`)
    .sort((first, second) => first.createdAt - second.createdAt);
}

export async function countNotices(server, member, loan, title) {
  const notices = await readLoanNotices(server, member, loan);
  return notices.filter((notice) => notice.title === title).length;
}

export function runScheduleAt(server, instant) {
  server.setNow(instant);
  return server.runScheduledTasks();
}
