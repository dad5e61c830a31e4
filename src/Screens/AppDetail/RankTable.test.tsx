import { screen } from "@testing-library/react-native";
import { openAppDetail } from "../../../test/support/AppDetailScenario";
import { advanceTime, press } from "../../../test/support/renderApp";
import { RankRow } from "./RankRow";

// React gives a component a new props object whenever its parent renders it.
const getRowProps = (country) =>
  screen.UNSAFE_getAllByType(RankRow).find((row) => row.props.scan.country === country)?.props;

test("a finished row does not render again while a 175-country scan adds rows under it", async () => {
  const { catalog, app } = await openAppDetail();
  catalog.setRank(app, 12, { country: "ZW" });
  await press("Extended scan");
  await advanceTime(5000);
  const earlyProps = getRowProps("US");

  await advanceTime(60_000);

  expect(getRowProps("ZW")).toBeDefined();
  expect(getRowProps("US")).toBe(earlyProps);
});
