import { useMutation } from "@tanstack/react-query";
import { describeError, isAppStoreError } from "../Model/Errors";
import type { AppContext } from "../Services/AppContext";
import { useAppContext } from "./useAppContext";
import { useShowToast } from "./useShowToast";

/** Runs a service for a user action and shows its failure as a toast. */
export const useServiceMutation = <Result, Input = void>(
  service: (context: AppContext, input: Input) => Result | Promise<Result>,
) => {
  const context = useAppContext();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: async (input: Input) => service(context, input),
    onError: (error) => {
      if (!isAppStoreError(error, "cancelled")) showToast(describeError(error));
    },
  });
};
