import { useQuery } from "@tanstack/react-query";
import { editNotificationPermission } from "../Services/Settings/NotificationPermission";
import { useAppContext } from "./useAppContext";
import { useServiceMutation } from "./useServiceMutation";

/** `permission` is undefined until it is read, and is read again on returning from the system settings. */
export const useNotificationPermission = () => {
  const { notifier } = useAppContext();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifier.getPermission(),
    meta: { topics: ["tracking"] },
  });
  const { mutate } = useServiceMutation(async (context) => {
    await editNotificationPermission(context);
    await refetch();
  });
  return { permission, enableNotifications: () => mutate() };
};
