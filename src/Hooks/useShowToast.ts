import { createContext, use } from "react";

type ShowToast = (message: string) => void;

export const ShowToastContext = createContext<ShowToast>((message) => {
  throw new Error(`Toast "${message}" was shown outside a ToastHost`);
});

/** A new toast replaces the one that is showing. */
export const useShowToast = (): ShowToast => use(ShowToastContext);
