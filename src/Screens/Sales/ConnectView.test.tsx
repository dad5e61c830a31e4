import { screen } from "@testing-library/react-native";
import { createPickedFile } from "../../../test/fakes/FakeFiles";
import { generateSalesCredentials } from "../../../test/fakes/SalesKeys";
import { press, renderApp } from "../../../test/support/renderApp";
import { fillSalesForm, openSalesTab } from "../../../test/support/SalesScreen";
import { createSalesTestContext } from "../../../test/support/SalesTestContext";
import { createTestContext } from "../../../test/support/TestContext";

const openForm = async () => {
  const setup = await createSalesTestContext();
  await openSalesTab(setup.fakes);
  return setup;
};

const openReconnectForm = async () => {
  const setup = await createSalesTestContext();
  await setup.connectAndSync();
  setup.api.credentials = generateSalesCredentials({ keyId: "SECONDKEY2" });
  await setup.sync();
  await openSalesTab(setup.fakes);
  await press("Reconnect");
  return setup;
};

test("connects with stray spaces, a lower-case Key ID and a key pasted with long dashes", async () => {
  const { fakes, credentials } = await openForm();
  fakes.clipboard.text = credentials.privateKey.replaceAll("--", "—").replaceAll("\n", " ");

  await fillSalesForm({ issuerId: ` ${credentials.issuerId} `, keyId: "test2key34", vendorNumber: "85551234 " });
  await press("Paste");
  await press("Connect");

  expect(await screen.findByLabelText("Downloads: 300")).toBeOnTheScreen();
});

test("shows a truncated key as a field error and makes no request", async () => {
  const { api, credentials } = await openForm();

  await fillSalesForm({ ...credentials, privateKey: credentials.privateKey.slice(0, 150) });
  await press("Connect");

  expect(screen.getByText(/^Part of this key is missing/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test("takes the key and the Key ID from a picked file", async () => {
  const { fakes, credentials } = await openForm();
  fakes.files.pickedFile = createPickedFile("AuthKey_TEST2KEY34.p8", credentials.privateKey);

  await press("Choose file");

  expect(screen.getByText("Key added")).toBeOnTheScreen();
  expect(screen.getByLabelText("Key ID")).toHaveDisplayValue("TEST2KEY34");
});

test("refuses a large file without reading it", async () => {
  const { fakes } = await openForm();
  fakes.files.pickedFile = { name: "movie.mov", byteCount: 2_000_000_000, readText: jest.fn() };

  await press("Choose file");

  expect(screen.getByText(/^This isn't a private key/)).toBeOnTheScreen();
  expect(fakes.files.pickedFile.readText).not.toHaveBeenCalled();
});

test("Remove brings back the empty key field", async () => {
  const { credentials } = await openForm();
  await fillSalesForm({ privateKey: credentials.privateKey });

  await press("Remove");

  expect(screen.getByLabelText("Private key")).toHaveDisplayValue("");
});

test("connects after the rejected field alone is corrected", async () => {
  const { credentials } = await openForm();
  await fillSalesForm({ ...credentials, keyId: "WRONGKEYID" });
  await press("Connect");
  await screen.findByText(/^Credentials rejected/);

  await fillSalesForm({ keyId: credentials.keyId });
  await press("Connect");

  expect(await screen.findByLabelText("Downloads: 300")).toBeOnTheScreen();
});

test("reconnecting shows the stored identifiers but not the stored key", async () => {
  await openReconnectForm();

  expect(screen.getByLabelText("Vendor number")).toHaveDisplayValue("85551234");
  expect(screen.getByLabelText("Private key")).toHaveDisplayValue("");
});

test("reconnecting with a new key loads the figures again", async () => {
  const { api } = await openReconnectForm();

  await fillSalesForm({ keyId: "SECONDKEY2", privateKey: api.credentials.privateKey });
  await press("Connect");

  expect(await screen.findByLabelText("Downloads: 300")).toBeOnTheScreen();
  expect(screen.queryByText(/Credentials rejected/)).toBeNull();
});

test("cancelling a reconnect asks before discarding typed text", async () => {
  await openReconnectForm();
  await fillSalesForm({ keyId: "SECONDKEY2" });

  await press("Cancel reconnecting");
  await press("Discard");

  expect(screen.getByLabelText("Downloads: 300")).toBeOnTheScreen();
});

test("the first launch after a reinstall removes the earlier key", async () => {
  const { fakes, connect } = await createSalesTestContext();
  await connect();

  await renderApp({ ...(await createTestContext()).fakes, secureStorage: fakes.secureStorage });

  expect(fakes.secureStorage.items.size).toBe(0);
});
