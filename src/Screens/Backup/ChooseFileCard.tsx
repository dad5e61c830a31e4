import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { useTrackedApps } from "../../Hooks/useTrackedApps";
import { describeError } from "../../Model/Errors";

type ChooseFileCardProps = { isBusy: boolean; error: Error | null; onChooseFile(): void };

export const ChooseFileCard = ({ isBusy, error, onChooseFile }: ChooseFileCardProps) => {
  const hasTrackedApps = useTrackedApps().length > 0;
  return (
    <Card title="Restore">
      <AppText color="secondaryText">
        You see what a backup holds before anything changes. Restoring adds to this phone and deletes nothing.
      </AppText>
      {error && <Banner message={describeError(error)} />}
      <Button
        label="Choose backup file"
        icon="tray-arrow-down"
        variant={hasTrackedApps ? "tonal" : "primary"}
        isBusy={isBusy}
        onPress={onChooseFile}
      />
    </Card>
  );
};
