import { useStore } from "zustand";
import type { DeviceState } from "../Model/DeviceState";
import type { Settings } from "../Model/Settings";
import { useAppContext } from "./useAppContext";
import { useServiceMutation } from "./useServiceMutation";

export const useSettings = (): Settings => useStore(useAppContext().settings);

export const useUpdateSettings = () =>
  useServiceMutation((context, changes: Partial<Settings>) => context.settings.update(changes)).mutate;

export const useDeviceState = (): DeviceState => useStore(useAppContext().deviceState);

export const useUpdateDeviceState = () =>
  useServiceMutation((context, changes: Partial<DeviceState>) => context.deviceState.update(changes)).mutate;
