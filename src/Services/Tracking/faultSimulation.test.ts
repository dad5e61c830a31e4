import fc from "fast-check";
import clamp from "lodash/clamp";
import groupBy from "lodash/groupBy";
import { STORE_FAULTS, type StoreFault } from "../../../test/fakes/FakeAppStore";
import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { createTestContext, restartContext, runUntilSettled } from "../../../test/support/TestContext";
import { toStoreApp, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { selectAlertEvents } from "../../Database/AlertEvents";
import { selectSnapshots } from "../../Database/Snapshots";
import { getChartKey } from "../../Model/Chart";
import { DAY_MS, HOUR_MS, SECOND_MS } from "../../Model/Time";
import { addCompetitor } from "./Competitors";
import { refreshTrackedApps } from "./refreshTrackedApps";

const SEED = 20270110;
const HOUR_COUNT = 30 * 24;
const FAILURE_RATE = 0.2;
const KILL_RATE = 0.1;
const FAULTS = Object.keys(STORE_FAULTS) as StoreFault[];
const COUNTRIES = ["US", "JP"];
/** A game has no free Overall chart on iPhone, so each country costs one request. */
const GAME = { categoryId: 6014 };
const CHART_IDS = COUNTRIES.map((country) => createChartId({ country, ...GAME }));

const createRandom = () => {
  const values = fc.sample(fc.noBias(fc.nat(9999)), { seed: SEED, numRuns: 20_000 });
  return () => (values.pop() as number) / 10_000;
};

/** Dropping every timer leaves the pending requests of the process unsettled forever, as a kill does. */
const killProcess = () => {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
};

const runSimulation = async () => {
  const { context, fakes, catalog } = await createTestContext();
  const getRandom = createRandom();
  const apps = ["Owner A", "Owner B", "Competitor"].map((name) => catalog.addApp({ name, ...GAME }));
  const walks = apps.flatMap((app) => CHART_IDS.map((chartId) => ({ app, chartId, rank: 30 })));
  const listSnapshots = () =>
    walks.flatMap(({ app, chartId }) =>
      selectSnapshots(context.database, { appId: app.id, chartId }).map((snapshot, index, series) => ({
        ...snapshot,
        key: `${app.id}|${getChartKey(chartId)}|${Math.floor(snapshot.takenAt / HOUR_MS)}`,
        app,
        country: chartId.country,
        previous: series[index - 1],
      })),
    );

  const servedRanks = new Map<string, number | null>();
  const injectedFaults = new Set<StoreFault>();
  let failureRate = 0;
  fakes.fakeAppStore.latencyMs = 300;
  fakes.fakeAppStore.getFault = ({ chartId }) => {
    const fault = getRandom() < failureRate ? FAULTS[Math.floor(getRandom() * FAULTS.length)] : null;
    if (fault) injectedFaults.add(fault);
    if (fault || !chartId) return fault;
    const chart = catalog.getChart(chartId).slice(0, 100);
    const hour = Math.floor(Date.now() / HOUR_MS);
    apps.forEach((app) => servedRanks.set(`${app.id}|${getChartKey(chartId)}|${hour}`, chart.indexOf(app) + 1 || null));
    return null;
  };

  await trackCatalogApp(context, apps[0], { countries: COUNTRIES });
  await trackCatalogApp(context, apps[1], { countries: COUNTRIES });
  await runUntilSettled(addCompetitor(context, apps[0].id, toStoreApp(apps[2])));

  failureRate = FAILURE_RATE;
  const keysCommittedBeforeKills = new Set<string>();
  let processContext = context;
  for (let hourIndex = 1; hourIndex <= HOUR_COUNT; hourIndex += 1) {
    await jest.advanceTimersByTimeAsync(HOUR_MS - (Date.now() % HOUR_MS));
    if (hourIndex % 3 === 0) {
      for (const walk of walks) {
        walk.rank = clamp(walk.rank + Math.round((getRandom() - 0.53) * 50), 1, 120);
        catalog.setRank(walk.app, walk.rank, walk.chartId);
      }
    }
    const refresh = refreshTrackedApps(processContext, { trigger: "background" });
    if (hourIndex < HOUR_COUNT && getRandom() < KILL_RATE) {
      await jest.advanceTimersByTimeAsync(getRandom() * 0.7 * SECOND_MS);
      killProcess();
      listSnapshots().forEach(({ key }) => keysCommittedBeforeKills.add(key));
      processContext = await restartContext(fakes);
    } else {
      await runUntilSettled(refresh);
    }
  }

  return {
    servedRanks,
    injectedFaults,
    keysCommittedBeforeKills,
    snapshots: listSnapshots(),
    events: selectAlertEvents(context.database),
    notifications: fakes.notifier.notifications,
  };
};

let simulation: Awaited<ReturnType<typeof runSimulation>>;

/** The alert rules of the specification, written independently of the model. */
const listExpectedEvents = () => {
  const lastFiredAt = new Map<string, number>();
  return simulation.snapshots.flatMap(({ app, country, previous, rank, takenAt }) => {
    if (!previous || app.name === "Competitor") return [];
    const [from, to] = [previous.rank ?? 101, rank ?? 101];
    const triggers = { top10: from > 10 && to <= 10, top50: from > 50 && to <= 50, jump: Math.abs(from - to) >= 20 };
    return Object.entries(triggers).flatMap(([kind, isTriggered]) => {
      const key = `${app.id}|${country}|${kind}`;
      if (!isTriggered || takenAt - (lastFiredAt.get(key) ?? 0) < DAY_MS) return [];
      lastFiredAt.set(key, takenAt);
      return `${key}|${takenAt}|${previous.rank}|${rank}`;
    });
  });
};

describe("30 days of hourly refreshes, with 20% of requests failing and random kills", () => {
  beforeAll(async () => {
    simulation = await runSimulation();
  }, 120_000);

  test("exercise every fault and every kind of alert", () => {
    expect(simulation.injectedFaults).toEqual(new Set(FAULTS));
    expect(new Set(simulation.events.map(({ kind }) => kind))).toEqual(new Set(["top10", "top50", "jump"]));
    expect(simulation.snapshots.length).toBeGreaterThan(1200);
  });

  test("store no rank that the store did not serve in that hour", () => {
    expect(simulation.snapshots.filter(({ key, rank }) => simulation.servedRanks.get(key) !== rank)).toEqual([]);
  });

  test("lose no snapshot that was committed before a kill", () => {
    const finalKeys = new Set(simulation.snapshots.map(({ key }) => key));

    expect([...simulation.keysCommittedBeforeKills].filter((key) => !finalKeys.has(key))).toEqual([]);
  });

  test("store exactly the alerts that the served ranks call for", () => {
    const storedEvents = simulation.events.map(
      (event) =>
        `${event.appId}|${event.chartId.country}|${event.kind}|${event.firedAt}|${event.fromRank}|${event.toRank}`,
    );

    expect(storedEvents.sort()).toEqual(listExpectedEvents().sort());
  });

  test("announce every move in exactly one notification", () => {
    const moveCount = Object.keys(groupBy(simulation.events, (event) => `${event.appId}|${event.firedAt}`)).length;
    const announcedCounts = simulation.notifications.map(({ body }) => 1 + Number(/(\d+) more/.exec(body)?.[1] ?? 0));

    expect(announcedCounts.reduce((total, count) => total + count)).toBe(moveCount);
  });
});
