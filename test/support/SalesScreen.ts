import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, openTab, renderApp } from "./renderApp";

const FIELD_LABELS = {
  issuerId: "Issuer ID",
  keyId: "Key ID",
  privateKey: "Private key",
  vendorNumber: "Vendor number",
};

export const openSalesTab = async (fakes) => {
  await renderApp(fakes);
  await openTab("Sales");
  await advanceTime(100);
};

/** Types the given credentials into the connect form, and leaves the other fields as they are. */
export const fillSalesForm = async (credentials) => {
  for (const [name, value] of Object.entries(credentials)) {
    fireEvent.changeText(screen.getByLabelText(FIELD_LABELS[name]), value);
  }
  await advanceTime(0);
};
