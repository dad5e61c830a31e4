export type Haptics = {
  playFeedback(kind: "success" | "warning"): void;
};
