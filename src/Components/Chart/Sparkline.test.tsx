import { render, screen } from "@testing-library/react-native";
import { Circle, Polyline } from "react-native-svg";
import { createDailySnapshots } from "../../../test/support/createDailySnapshots";
import { Sparkline } from "./Sparkline";

// A stroke width of 2.5 gives the end dot a radius of 4, which is also the padding.
const renderSparkline = (ranks: (number | null | undefined)[]) =>
  render(<Sparkline snapshots={createDailySnapshots(ranks)} color="#000" width={108} height={48} strokeWidth={2.5} />);

const listRuns = () => screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props.points);

test("the best rank is at the top and unranked at the bottom", () => {
  renderSparkline([null, 1]);

  expect(listRuns()).toEqual(["4,44 104,4"]);
});

test("a flat line is centred and breaks where there is no data", () => {
  renderSparkline([7, 7, undefined, undefined, 7, 7]);

  expect(listRuns()).toEqual(["4,24 24,24", "84,24 104,24"]);
});

test("one snapshot is a dot at the trailing edge", () => {
  renderSparkline([7]);

  expect(screen.UNSAFE_getAllByType(Circle).at(-1)?.props).toMatchObject({ cx: 104, cy: 24, r: 4 });
});
