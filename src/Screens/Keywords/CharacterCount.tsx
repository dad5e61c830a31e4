import { AppText } from "../../Components/AppText";
import { countCharacters, FIELD_CHARACTER_LIMIT } from "../../Model/Keywords/Keyword";

/** How much of the App Store's limit a title or a subtitle uses. */
export const CharacterCount = ({ text }: { text: string }) => {
  const characterCount = countCharacters(text);
  const excessCount = characterCount - FIELD_CHARACTER_LIMIT;
  return (
    <AppText variant="caption" weight="medium" color={excessCount > 0 ? "warning" : "secondaryText"} isTabular>
      {characterCount} of {FIELD_CHARACTER_LIMIT} characters{excessCount > 0 && `, ${excessCount} over`}
    </AppText>
  );
};
