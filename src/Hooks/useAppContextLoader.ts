import { useQuery } from "@tanstack/react-query";
import type { Dependencies } from "../Services/Dependencies";
import { loadAppContext } from "../Services/loadAppContext";

/** Opens the database and loads the settings, once. */
export const useAppContextLoader = (dependencies: Dependencies) =>
  useQuery({ queryKey: ["appContext"], queryFn: () => loadAppContext(dependencies), staleTime: Infinity });
