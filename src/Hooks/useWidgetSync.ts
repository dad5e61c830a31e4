import { useEffect } from "react";
import { startWidgetSync } from "../Services/Widgets/updateWidgets";
import { useAppContext } from "./useAppContext";

export const useWidgetSync = (): void => {
  const context = useAppContext();
  useEffect(() => startWidgetSync(context), [context]);
};
