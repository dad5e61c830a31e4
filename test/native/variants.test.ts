const loadConfig = (variant: string) => {
  jest.resetModules();
  jest.replaceProperty(process, "env", { ...process.env, APP_VARIANT: variant });
  return jest.requireActual("../../app.config").default;
};

test.each([
  ["development", "Chartcrest Dev", "app.chartcrest.dev"],
  ["preview", "Chartcrest Preview", "app.chartcrest.preview"],
  ["production", "Chartcrest", "app.chartcrest"],
])("the %s variant has its own name, identifiers and app group", (variant, name, identifier) => {
  const config = loadConfig(variant);

  expect(config).toMatchObject({ name, ios: { bundleIdentifier: identifier }, android: { package: identifier } });
  expect(config.plugins).toContainEqual([
    "expo-widgets",
    expect.objectContaining({ bundleIdentifier: `${identifier}.widgets`, groupIdentifier: `group.${identifier}` }),
  ]);
});

test("an unknown variant is an error", () => {
  expect(() => loadConfig("prod")).toThrow(
    'APP_VARIANT must be one of development, preview, production; received "prod"',
  );
});
