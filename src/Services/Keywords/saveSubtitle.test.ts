import { createTestContext } from "../../../test/support/TestContext";
import { selectAllSubtitles } from "../../Database/Subtitles";
import { saveSubtitle } from "./saveSubtitle";

const SUBTITLE = { appId: "1", country: "US", text: "Rain radar" };

test("stores pasted text on one line, without padding", async () => {
  const { context } = await createTestContext();

  saveSubtitle(context, { ...SUBTITLE, text: "\ufeff Rain\r\n radar\u00a0" });

  expect(selectAllSubtitles(context.database)).toEqual([SUBTITLE]);
});

test("blank text deletes the subtitle of that storefront only", async () => {
  const { context } = await createTestContext();
  saveSubtitle(context, SUBTITLE);
  saveSubtitle(context, { ...SUBTITLE, country: "GB" });

  saveSubtitle(context, { ...SUBTITLE, country: "GB", text: " " });

  expect(selectAllSubtitles(context.database)).toEqual([SUBTITLE]);
});

test("rejects more than 255 characters and keeps the stored subtitle", async () => {
  const { context } = await createTestContext();
  saveSubtitle(context, SUBTITLE);

  expect(() => saveSubtitle(context, { ...SUBTITLE, text: "a".repeat(256) })).toThrow("255 characters or fewer");

  expect(selectAllSubtitles(context.database)).toEqual([SUBTITLE]);
});
