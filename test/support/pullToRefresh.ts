import { act, screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

/** Pulls down the list with `testId`, and runs one second of timers. */
export const pullToRefresh = async (testId: string) => {
  act(() => screen.getByTestId(testId).props.refreshControl.props.onRefresh());
  await advanceTime(1000);
};
