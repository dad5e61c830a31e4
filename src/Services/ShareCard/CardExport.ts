import type { ViewCapture } from "../../Device/ViewCapture";
import { CARD_IMAGE_SIZE } from "../../Model/ShareCard";
import type { AppContext } from "../AppContext";

type CardView = Parameters<ViewCapture["captureView"]>[0];

/** Captures `view`, passes the image to `deliverImage`, and deletes the temporary file whatever the outcome. */
const exportCard = async (
  { viewCapture, files }: AppContext,
  view: CardView,
  deliverImage: (fileUri: string) => Promise<void>,
): Promise<void> => {
  const fileUri = await viewCapture.captureView(view, CARD_IMAGE_SIZE);
  try {
    await deliverImage(fileUri);
  } finally {
    await files.deleteTemporaryFile(fileUri);
  }
};

export const shareCard = (context: AppContext, view: CardView): Promise<void> =>
  exportCard(context, view, (fileUri) => context.files.shareFile(fileUri, "image/png"));

export const saveCardToPhotos = async (context: AppContext, view: CardView): Promise<"saved" | "denied"> => {
  const { photoLibrary } = context;
  if (!(await photoLibrary.requestAddPermission())) return "denied";
  await exportCard(context, view, (fileUri) => photoLibrary.saveImage(fileUri));
  return "saved";
};
