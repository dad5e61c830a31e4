import { useState } from "react";
import { Dialog } from "../../Components/Dialog";
import { TextField } from "../../Components/TextField";
import { trackingOptionsSchema } from "../../Model/TrackedApp";

type ThresholdDialogProps = { threshold: number; onSave(threshold: number): void; onClose(): void };

/** Mount it to open it, so that the field starts from the stored `threshold` each time. */
export const ThresholdDialog = ({ threshold, onSave, onClose }: ThresholdDialogProps) => {
  const [text, setText] = useState(String(threshold));
  const [error, setError] = useState<string>();

  const changeText = (nextText: string) => {
    setText(nextText);
    setError(undefined);
  };

  const saveThreshold = () => {
    // NFKC converts the full-width digits of Japanese and Chinese keyboards.
    const result = trackingOptionsSchema.shape.jumpThreshold.safeParse(Number(text.normalize("NFKC")));
    if (!result.success) return setError(result.error.issues[0]?.message);
    onSave(result.data);
    onClose();
  };

  return (
    <Dialog isVisible title="Jump alert" confirmLabel="Save" onConfirm={saveThreshold} onClose={onClose}>
      <TextField
        label="Places"
        hint="Alerts when the rank rises or falls this much between two refreshes."
        error={error}
        value={text}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={saveThreshold}
      />
    </Dialog>
  );
};
