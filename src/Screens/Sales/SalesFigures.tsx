import { EmptyState } from "../../Components/EmptyState";
import type { SalesDashboard } from "../../Model/Sales/Dashboard";
import { TopApps } from "./TopApps";
import { TopTerritories } from "./TopTerritories";
import { TotalCards } from "./TotalCards";
import { TrendCard } from "./TrendCard";

export const SalesFigures = ({ dashboard }: { dashboard: SalesDashboard }) => {
  const { days, missingDays, totals, topApps, topTerritories } = dashboard;
  if (topApps.length === 0 && missingDays.length === 0) {
    return (
      <EmptyState
        icon="cash-multiple"
        title="No sales in these 30 days"
        message="You're connected. Downloads, updates and purchases show up here the morning after they happen."
      />
    );
  }
  return (
    <>
      <TotalCards totals={totals} />
      <TrendCard days={days} currencies={totals.proceeds.map(({ currency }) => currency)} />
      {topApps.length > 0 && <TopApps apps={topApps} />}
      {topTerritories.length > 0 && <TopTerritories territories={topTerritories} />}
    </>
  );
};
