import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

const describeReports = async ({ directory, events }, orgId, reports) => {
  const members = await directory.listMembers(orgId);
  const eventsById = new Map();
  for (const eventId of new Set(reports.map((report) => report.eventId))) {
    eventsById.set(eventId, await events.getEvent(eventId));
  }

  return reports.map((report) => ({
    ...report,
    eventTitle: eventsById.get(report.eventId)?.title,
    projectName: eventsById.get(report.eventId)?.project.name,
    authorName: members.find(({ userId }) => userId === report.requestedBy)?.displayName,
  }));
};

/**
 * Returns `reports` with `eventTitle`, `projectName` and `authorName` from the local database, or
 * undefined until both are loaded.
 */
const useDescribedReports = (reports) => {
  const { orgId } = useSession();

  return useLocalQuery(
    async (workspace) => reports && describeReports(workspace, orgId, reports),
    [orgId, JSON.stringify(reports)],
  ).data;
};

export default useDescribedReports;
