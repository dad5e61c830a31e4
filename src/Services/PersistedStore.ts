import attempt from "lodash/attempt";
import type * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "../Device/KeyValueStorage";

export type PersistedStore<State> = Omit<StoreApi<State>, "setState"> & {
  /** Applies `changes` at once. When the write fails, restores the previous values and rejects. */
  update(changes: Partial<State>): Promise<void>;
  /** The fields whose stored value was corrupt at load and that fell back to their defaults. */
  resetFields: (keyof State)[];
};

/** Stores each field under its own key, `<namespace>.<field>`, so one corrupt value costs only that value. */
export const loadPersistedStore = async <State extends Record<string, unknown>>(
  storage: KeyValueStorage,
  namespace: string,
  fieldSchemas: { [Field in keyof State]: z.ZodType<State[Field]> },
  defaults: State,
): Promise<PersistedStore<State>> => {
  const initialState = { ...defaults };
  const resetFields: (keyof State)[] = [];

  const loadField = async (field: keyof State & string) => {
    const text = await storage.getItem(`${namespace}.${field}`);
    if (text === null) return;
    const result = fieldSchemas[field].safeParse(attempt((): unknown => JSON.parse(text)));
    if (result.success) initialState[field] = result.data;
    else resetFields.push(field);
  };
  await Promise.all(Object.keys(defaults).map(loadField));

  const { setState, ...store } = createStore<State>(() => initialState);

  const saveField = async (field: string, value: unknown) => {
    const previousValue = store.getState()[field];
    setState((state) => ({ ...state, [field]: value }));
    try {
      await storage.setItem(`${namespace}.${field}`, JSON.stringify(value));
    } catch (error) {
      setState((state) => ({ ...state, [field]: previousValue }));
      throw error;
    }
  };

  const update = async (changes: Partial<State>) => {
    await Promise.all(Object.entries(changes).map(([field, value]) => saveField(field, value)));
  };

  return { ...store, update, resetFields };
};
