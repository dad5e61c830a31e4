import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { describeError } from "../../Model/Errors";

type ChooseFileCardProps = { isPrimary: boolean; isBusy: boolean; error: Error | null; onChooseFile(): void };

export const ChooseFileCard = ({ isPrimary, isBusy, error, onChooseFile }: ChooseFileCardProps) => (
  <Card title="Restore">
    <AppText color="secondaryText">
      You see what a backup holds before anything changes. Restoring adds to this phone and deletes nothing.
    </AppText>
    {error && <Banner message={describeError(error)} />}
    <Button
      label="Choose backup file"
      icon="tray-arrow-down"
      variant={isPrimary ? "primary" : "tonal"}
      isBusy={isBusy}
      onPress={onChooseFile}
    />
  </Card>
);
