import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { describeError } from "../Model/Errors";
import { salesCredentialsSchema, type SalesCredentials } from "../Model/Sales/Credentials";
import type { AppContext } from "../Services/AppContext";
import { connectSales } from "../Services/Sales/Connection";
import { pickKeyFile } from "../Services/Sales/pickKeyFile";
import { loadCredentials } from "../Services/Sales/StoredCredentials";
import { useAppContext } from "./useAppContext";
import { useServiceMutation } from "./useServiceMutation";

const API_KEYS_URL = "https://appstoreconnect.apple.com/access/integrations/api";

const EMPTY_VALUES: SalesCredentials = { issuerId: "", keyId: "", privateKey: "", vendorNumber: "" };

/** Reconnecting starts from the stored identifiers, if they can be read. The stored key is never displayed. */
const loadInitialValues = async (context: AppContext): Promise<SalesCredentials> => ({
  ...EMPTY_VALUES,
  ...(await loadCredentials(context).catch(() => null)),
  privateKey: "",
});

export type SalesConnectForm = ReturnType<typeof useSalesConnectForm>;

/** The credentials stay in the form's state: as mutation variables they would remain in React Query's cache. */
export const useSalesConnectForm = (isReconnecting: boolean, onConnected?: () => void) => {
  const context = useAppContext();
  const { control, handleSubmit, setError, setFocus, setValue } = useForm<SalesCredentials>({
    resolver: zodResolver(salesCredentialsSchema),
    defaultValues: isReconnecting ? () => loadInitialValues(context) : EMPTY_VALUES,
    mode: "onTouched",
  });

  const fillField = (name: keyof SalesCredentials, text: string) =>
    setValue(name, text, { shouldDirty: true, shouldTouch: true, shouldValidate: true });

  const showKeyError = (error: unknown) => setError("privateKey", { message: describeError(error) });

  const fillFromKeyFile = async () => {
    const file = await pickKeyFile(context);
    if (file) fillField("privateKey", file.text);
    if (file?.keyId) fillField("keyId", file.keyId);
  };

  const fillFromClipboard = async () => fillField("privateKey", await context.clipboard.getText());

  const connect = async (credentials: SalesCredentials) => {
    try {
      await connectSales(context, credentials);
    } catch (error) {
      setError("root", { message: describeError(error) });
      return;
    }
    context.haptics.playFeedback("success");
    onConnected?.();
  };

  const openApiKeysPage = useServiceMutation(({ links }) => links.openUrl(API_KEYS_URL)).mutate;

  return {
    control,
    focusField: setFocus,
    chooseKeyFile: () => void fillFromKeyFile().catch(showKeyError),
    pasteKey: () => void fillFromClipboard().catch(showKeyError),
    removeKey: () => setValue("privateKey", ""),
    openApiKeysPage: () => openApiKeysPage(),
    submit: () => void handleSubmit(connect)(),
  };
};
