import { AppRow } from "../../Components/AppRow";
import { ListSection } from "../../Components/List";
import type { TrackingMerge } from "../../Model/Backup/planMerge";
import { formatCountryCount } from "../../Model/Country";
import { formatCount, joinCaption } from "../../Model/Format";

const describeMerge = ({ app, isNew, addedLinks }: TrackingMerge): string => {
  if (!isNew) return "Already tracked, history merges";
  return joinCaption(
    formatCountryCount(app.countries.length),
    addedLinks.length > 0 && formatCount(addedLinks.length, "competitor"),
  );
};

export const MergedAppsSection = ({ merges }: { merges: TrackingMerge[] }) =>
  merges.length > 0 && (
    <ListSection title="Apps in this backup">
      {merges.map((merge) => (
        <AppRow key={merge.app.id} app={merge.app} iconSize={40} caption={describeMerge(merge)} />
      ))}
    </ListSection>
  );
