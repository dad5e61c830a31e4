export type Haptics = {
  playFeedback(kind: "success" | "warning" | "selection"): void;
};
