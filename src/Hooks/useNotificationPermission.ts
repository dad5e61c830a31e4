import { useQuery } from "@tanstack/react-query";
import { useAppContext } from "./useAppContext";
import { useServiceMutation } from "./useServiceMutation";

/**
 * The permission, undefined until it is read, and again on returning from the system settings.
 * `enableNotifications` shows the system prompt, or opens the system settings once the prompt was answered.
 */
export const useNotificationPermission = () => {
  const { notifier } = useAppContext();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifier.getPermission(),
    meta: { topics: ["tracking"] },
  });
  const { mutate } = useServiceMutation(async ({ links }) => {
    if ((await notifier.getPermission()) === "undetermined") await notifier.requestPermission();
    else await links.openSystemSettings();
    await refetch();
  });
  return { permission, enableNotifications: () => mutate() };
};
