import { createContext, use } from "react";
import type { AppContext } from "../Services/AppContext";

export const AppContextProvider = createContext<AppContext | null>(null);

export const useAppContext = (): AppContext => {
  const context = use(AppContextProvider);
  if (context === null) throw new Error("useAppContext was called outside AppContextProvider");
  return context;
};
