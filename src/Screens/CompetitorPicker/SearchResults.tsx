import { EmptyState, ErrorState } from "../../Components/EmptyState";
import { ListSection } from "../../Components/List";
import { SkeletonRows } from "../../Components/Skeleton";
import { useAddCompetitor } from "../../Hooks/useCompetitors";
import { useSearch } from "../../Hooks/useSearch";
import { getCategoryName } from "../../Model/Category";
import { getCountryName } from "../../Model/Country";
import { joinCaption } from "../../Model/Format";
import { PLATFORM_NAMES } from "../../Model/Platform";
import { CandidateRow, type CandidateListProps } from "./CandidateRow";

/** Searches the store and platform of `chartId`. */
export const SearchResults = ({ query, ownerAppId, chartId, ...rowProps }: CandidateListProps & { query: string }) => {
  const { listings, isLoading, error, retry } = useSearch(query, chartId.platform, [chartId.country]);
  const addCompetitor = useAddCompetitor(ownerAppId);
  const candidates = listings.filter(({ id }) => id !== ownerAppId);
  const storeName = joinCaption(getCountryName(chartId.country), PLATFORM_NAMES[chartId.platform]);

  if (candidates.length > 0) {
    return (
      <ListSection title={storeName}>
        {candidates.map((listing) => (
          <CandidateRow
            key={listing.id}
            {...rowProps}
            app={listing}
            caption={joinCaption(getCategoryName(listing.categoryId), listing.seller)}
            onAdd={() => addCompetitor(listing)}
          />
        ))}
      </ListSection>
    );
  }
  if (isLoading) return <SkeletonRows rowCount={5} />;
  if (error) return <ErrorState title="Search didn't work." error={error} onRetry={retry} />;
  return (
    <EmptyState
      icon="magnify-close"
      title="No other app found"
      message={`Searched ${storeName}. Try another name, or paste the app's ID or link.`}
    />
  );
};
