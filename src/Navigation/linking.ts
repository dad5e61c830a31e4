import type { LinkingOptions } from "@react-navigation/native";
import type { AppContext } from "../Services/AppContext";
import type { RootRoutes } from "./Routes";

export const createLinking = (_context: AppContext): LinkingOptions<RootRoutes> => ({ prefixes: [], enabled: false });
