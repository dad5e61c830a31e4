import { ListRow, ListSection } from "../../Components/List";

export const NewPhoneSteps = () => (
  <ListSection
    title="Moving from another phone"
    footer="A backup never holds your sales key. Connect it again in Sales."
  >
    <ListRow icon="numeric-1-circle-outline" title="Tap Save backup on the old phone" />
    <ListRow
      icon="numeric-2-circle-outline"
      title="Send the file to this phone"
      description="By AirDrop, mail or a cloud drive"
    />
    <ListRow icon="numeric-3-circle-outline" title="Tap Choose backup file here" />
  </ListSection>
);
