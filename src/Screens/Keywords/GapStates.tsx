import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { EmptyState } from "../../Components/EmptyState";
import type { CompetitorKeywordsResult } from "../../Hooks/useKeywords";
import { getCountryName, type CountryCode } from "../../Model/Country";
import { formatCount } from "../../Model/Format";
import { KeywordSkeleton } from "./KeywordRow";

type GapNotesProps = { gap: CompetitorKeywordsResult; country: CountryCode };

/** Says what the gap is, and which competitors it leaves out. */
export const GapNotes = ({ gap, country }: GapNotesProps) => {
  const { isLoading, failedCount, unsoldCount, totalCount, retry } = gap;
  if (totalCount === 0) return null;
  const totalLabel = formatCount(totalCount, "competitor");
  return (
    <>
      {!isLoading && failedCount > 0 && (
        <Banner
          message={`${failedCount} of ${totalLabel} couldn't be loaded.`}
          action={{ label: "Retry", onPress: retry }}
        />
      )}
      {!isLoading && unsoldCount > 0 && (
        <Banner
          tone="info"
          message={`${unsoldCount} of ${totalLabel} ${unsoldCount === 1 ? "isn't" : "aren't"} sold in ${getCountryName(country)}.`}
        />
      )}
      <AppText variant="caption" color="secondaryText">
        Used by your competitors and not by this app.
      </AppText>
    </>
  );
};

type EmptyGapProps = { gap: CompetitorKeywordsResult; onAddCompetitor(): void };

export const EmptyGap = ({ gap, onAddCompetitor }: EmptyGapProps) => {
  if (gap.totalCount === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title="No competitors yet"
        message="Add one to see which keywords it uses and this app doesn't."
        action={{ label: "Add competitor", icon: "plus", onPress: onAddCompetitor }}
      />
    );
  }
  if (gap.isLoading) return <KeywordSkeleton />;
  if (gap.competitors.length === 0) return <EmptyState icon="text-search" title="No listing to compare with" />;
  return (
    <EmptyState
      icon="check"
      title="No gap here"
      message="No competitor keyword that this app lacks matches these filters."
    />
  );
};
