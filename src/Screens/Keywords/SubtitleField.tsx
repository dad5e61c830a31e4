import { useState } from "react";
import { AppText } from "../../Components/AppText";
import { TextField } from "../../Components/TextField";
import { Touchable } from "../../Components/Touchable";
import { useServiceMutation } from "../../Hooks/useServiceMutation";
import { useShowToast } from "../../Hooks/useShowToast";
import { useSaveSubtitle } from "../../Hooks/useSubtitles";
import { getCountryName, type CountryCode } from "../../Model/Country";
import { findSubtitleError, normalizeSubtitle } from "../../Model/Subtitle";
import { CharacterCount } from "./CharacterCount";

type SubtitleFieldProps = { appId: string; country: CountryCode; savedText: string };

/** Saves on every change, so that closing the screen or choosing another storefront loses no text. */
export const SubtitleField = ({ appId, country, savedText }: SubtitleFieldProps) => {
  const [text, setText] = useState(savedText);
  const { mutate: saveSubtitle, isError: hasSaveFailed } = useSaveSubtitle();
  const { mutate: readClipboard } = useServiceMutation(({ clipboard }) => clipboard.getText());
  const showToast = useShowToast();
  const normalizedText = normalizeSubtitle(text);
  const isEmpty = normalizedText === "";

  const changeText = (newText: string) => {
    setText(newText);
    if (findSubtitleError(newText) === undefined) saveSubtitle({ appId, country, text: newText });
  };

  const applyClipboardText = (clipboardText: string) => {
    const pastedText = normalizeSubtitle(clipboardText);
    if (pastedText === "") showToast("There is no text to paste. Copy the subtitle first.");
    else changeText(pastedText);
  };

  const pasteButton = (
    <Touchable
      aria-label="Paste subtitle"
      hitSlop={12}
      onPress={() => readClipboard(undefined, { onSuccess: applyClipboardText })}
    >
      <AppText variant="label" color="primary">
        Paste
      </AppText>
    </Touchable>
  );

  return (
    <TextField
      label={isEmpty ? "Subtitle unavailable" : "Subtitle"}
      accessory={isEmpty ? pasteButton : <CharacterCount text={normalizedText} />}
      placeholder="Paste or type the subtitle"
      hint={isEmpty ? "Apple leaves it out of its public data." : `Saved for ${getCountryName(country)}.`}
      error={findSubtitleError(text) ?? (hasSaveFailed ? "Not saved. Edit the text to try again." : undefined)}
      autoCorrect={false}
      enterKeyHint="done"
      value={text}
      onChangeText={changeText}
    />
  );
};
