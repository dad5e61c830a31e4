import partition from "lodash/partition";
import sortBy from "lodash/sortBy";
import { markAlertEventsRead, selectPendingAlertEvents, updateAlertDelivery } from "../../src/Database/AlertEvents";
import type { Database } from "../../src/Database/Database";
import { selectSnapshots } from "../../src/Database/Snapshots";
import { detectAlertKinds } from "../../src/Model/Alert";
import { DAY_MS } from "../../src/Model/Time";
import { listTrackedChartIds, type TrackedApp } from "../../src/Model/TrackedApp";
import { recordAlerts } from "../../src/Services/Tracking/recordChart";

const listAlertMoves = (database: Database, app: TrackedApp) =>
  listTrackedChartIds(app).flatMap((chartId) => {
    const seriesId = { appId: app.id, chartId };
    return selectSnapshots(database, seriesId).flatMap((current, index, snapshots) => {
      const previous = snapshots[index - 1];
      return previous && detectAlertKinds(app, previous, current).length > 0 ? { seriesId, previous, current } : [];
    });
  });

/** Replays the stored snapshots of `app` through the alert rules. All events are posted; the last day's are unread. */
export const seedAlerts = (database: Database, app: TrackedApp, now: number): void => {
  const [readMoves, unreadMoves] = partition(
    sortBy(listAlertMoves(database, app), ({ current }) => current.takenAt),
    ({ current }) => current.takenAt < now - DAY_MS,
  );
  const recordMoves = (moves: typeof readMoves) =>
    moves.forEach(({ seriesId, previous, current }) => recordAlerts(database, seriesId, previous, current));

  recordMoves(readMoves);
  markAlertEventsRead(database, app.id);
  recordMoves(unreadMoves);
  const eventIds = selectPendingAlertEvents(database).map(({ id }) => id);
  updateAlertDelivery(database, eventIds, "posted");
};
