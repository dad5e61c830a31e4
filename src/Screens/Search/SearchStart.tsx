import { Button } from "../../Components/Button";
import { EmptyState } from "../../Components/EmptyState";
import { ListRow, ListSection } from "../../Components/List";
import { PageScrollView } from "../../Components/Page";

type SearchStartProps = { recentSearches: string[]; onSearch(text: string): void; onClear(): void };

/** What the tab shows while the field is empty. */
export const SearchStart = ({ recentSearches, onSearch, onClear }: SearchStartProps) => (
  <PageScrollView>
    {recentSearches.length > 0 && (
      <>
        <ListSection title="Recent searches">
          {recentSearches.map((text) => (
            <ListRow key={text} icon="history" title={text} onPress={() => onSearch(text)} />
          ))}
        </ListSection>
        <Button label="Clear recent searches" variant="text" onPress={onClear} />
      </>
    )}
    <EmptyState
      icon="earth"
      title="Search any app by name or ID."
      message="See where it ranks in 175 countries and 26 categories. A bundle ID or an App Store link works too."
    />
  </PageScrollView>
);
