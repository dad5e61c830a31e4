import type { View } from "react-native";
import { createTestContext } from "../../../test/support/TestContext";
import { saveCardToPhotos, shareCard } from "./CardExport";

const CARD_VIEW = {} as View;

test.each([shareCard, saveCardToPhotos])("%p leaves no temporary file", async (exportCard) => {
  const { context, fakes } = await createTestContext();

  await exportCard(context, CARD_VIEW);

  expect(fakes.files.temporaryFiles.size).toBe(0);
});

test("a failed share leaves no temporary file", async () => {
  const { context, fakes } = await createTestContext();
  jest.spyOn(fakes.files, "shareFile").mockRejectedValue(new Error("Share sheet failed"));

  await expect(shareCard(context, CARD_VIEW)).rejects.toThrow("Share sheet failed");

  expect(fakes.files.temporaryFiles.size).toBe(0);
});
