import type { SharedRank } from "../Model/ShareCard";
import type { Snapshot } from "../Model/Snapshot";
import { saveCardToPhotos, shareCard } from "../Services/ShareCard/CardExport";
import { getCardTrend } from "../Services/ShareCard/getCardTrend";
import { useServiceMutation } from "./useServiceMutation";
import { useStoredData } from "./useStoredData";

export const useCardTrend = (sharedRank: SharedRank): Snapshot[] =>
  useStoredData(["tracking"], ["cardTrend", sharedRank], (context) => getCardTrend(context, sharedRank));

export const useShareCard = () => useServiceMutation(shareCard);

export const useSaveCardToPhotos = () => useServiceMutation(saveCardToPhotos);
