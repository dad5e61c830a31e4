import { createTestContext, restartContext } from "../../test/support/TestContext";

test("a setting survives a restart", async () => {
  const { context, fakes } = await createTestContext();

  await context.settings.update({ refreshHours: 6 });

  expect((await restartContext(fakes)).settings.getState().refreshHours).toBe(6);
});

test.each(["{not json", "7"])("the corrupt value %s resets only its own field", async (corruptText) => {
  const { context, fakes } = await createTestContext();
  await context.settings.update({ appearance: "dark" });
  fakes.keyValueStorage.items.set("settings.refreshHours", corruptText);

  const { settings } = await restartContext(fakes);

  expect(settings.getState()).toMatchObject({ appearance: "dark", refreshHours: 3 });
  expect(settings.resetFields).toEqual(["refreshHours"]);
});

test("a failed write rejects and restores the previous value", async () => {
  const { context, fakes } = await createTestContext();
  fakes.keyValueStorage.writeError = new Error("No space left on device");

  await expect(context.settings.update({ refreshHours: 6 })).rejects.toThrow("No space left on device");
  expect(context.settings.getState().refreshHours).toBe(3);
});
