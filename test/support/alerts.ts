/** Runs the queued jobs, and returns the member's notices about saved tools and searches. */
export async function readAlerts(server, member) {
  await server.runJobs();
  const notices = await server.readCollection(`users/${member.uid}/notices`);
  return notices.filter(({ category }) => category === "alerts");
}
