import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { getChartKey } from "./Chart";
import { formatPosition, getEffectiveRank, type ChartPosition } from "./Rank";
import type { SeriesId } from "./Snapshot";
import { DAY_MS } from "./Time";
import type { TrackingOptions } from "./TrackedApp";

/** Strongest first. */
export const ALERT_KINDS = ["top10", "top50", "jump"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** One kind fires at most once in this time for one app and country. */
export const ALERT_COOLDOWN_MS = DAY_MS;

/** An older previous snapshot is only a baseline, because the move may have happened at any time since. */
export const MAX_ALERT_INTERVAL_MS = 7 * DAY_MS;

/** "pending" is committed but not yet posted; "suppressed" could not be posted, so the app shows it as a banner. */
export type AlertDelivery = "pending" | "posted" | "suppressed";

export type AlertEvent = SeriesId & {
  kind: AlertKind;
  fromRank: number | null;
  toRank: number | null;
  /** The depth of the chart in which the app was unranked, if it was. */
  depth: number;
  firedAt: number;
  delivery: AlertDelivery;
  isRead: boolean;
};

export type StoredAlert = AlertEvent & { id: number; appName: string; iconUrl: string | null };

type AlertRules = Pick<TrackingOptions, "alertsTop10" | "alertsTop50" | "alertsJump" | "jumpThreshold">;
type AlertRanks = Pick<AlertEvent, "kind" | "fromRank" | "toRank" | "depth">;

/** The kinds that the move from `previous` to `current` triggers, strongest first. */
export const detectAlertKinds = (rules: AlertRules, previous: ChartPosition, current: ChartPosition): AlertKind[] => {
  // Ranks below the shallower chart are unknown in one of the two, so a change of depth alone is no move.
  const unrankedValue = Math.min(previous.depth, current.depth) + 1;
  const fromRank = Math.min(getEffectiveRank(previous), unrankedValue);
  const toRank = Math.min(getEffectiveRank(current), unrankedValue);
  const isTriggered: Record<AlertKind, boolean> = {
    top10: rules.alertsTop10 && fromRank > 10 && toRank <= 10,
    top50: rules.alertsTop50 && fromRank > 50 && toRank <= 50,
    jump: rules.alertsJump && Math.abs(fromRank - toRank) >= rules.jumpThreshold,
  };
  return ALERT_KINDS.filter((kind) => isTriggered[kind]);
};

/** Positive when rising. */
export const getAlertDelta = ({ fromRank, toRank, depth }: AlertRanks): number =>
  getEffectiveRank({ rank: fromRank, depth }) - getEffectiveRank({ rank: toRank, depth });

/** By kind; within a tier the better rank is first, and among jumps the larger one. */
export const sortByStrength = <Event extends AlertRanks>(events: readonly Event[]): Event[] =>
  sortBy(events, [
    (event) => ALERT_KINDS.indexOf(event.kind),
    (event) => (event.kind === "jump" ? -Math.abs(getAlertDelta(event)) : event.toRank),
  ]);

/** One move can trigger all three kinds. Keeps its strongest event, and orders the result by strength. */
export const keepStrongestPerMove = <Event extends AlertEvent>(events: readonly Event[]): Event[] =>
  uniqBy(sortByStrength(events), (event) => `${event.appId}|${getChartKey(event.chartId)}|${event.firedAt}`);

/** A predicate for the app's name: "entered the Top 10", "rose 23 places". */
export const describeAlert = (event: AlertRanks): string => {
  if (event.kind === "top10") return "entered the Top 10";
  if (event.kind === "top50") return "entered the Top 50";
  if (event.fromRank === null) return "entered the chart";
  if (event.toRank === null) return "left the chart";
  const delta = getAlertDelta(event);
  return `${delta > 0 ? "rose" : "fell"} ${Math.abs(delta)} ${Math.abs(delta) === 1 ? "place" : "places"}`;
};

/** "#14 → #8" */
export const formatAlertRanks = ({ fromRank, toRank, depth }: AlertRanks): string =>
  `${formatPosition({ rank: fromRank, depth })} → ${formatPosition({ rank: toRank, depth })}`;
