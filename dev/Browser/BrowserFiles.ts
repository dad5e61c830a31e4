import { captureRef } from "react-native-view-shot";
import type { Files, PickedFile } from "../../src/Device/Files";
import type { PhotoLibrary } from "../../src/Device/PhotoLibrary";
import type { ViewCapture } from "../../src/Device/ViewCapture";

const pickFile = (): Promise<PickedFile | null> =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });

/**
 * The file picker, share sheet, view capture and photo library of the preview. Temporary files are object URLs, and
 * both sharing a file and saving a photo download it. `permissions` answers the photo permission request.
 */
export const createBrowserFileSystem = (permissions: Pick<PhotoLibrary, "requestAddPermission">) => {
  const fileNames = new Map<string, string>();

  const storeFile = (fileName: string, content: Blob): string => {
    const fileUri = URL.createObjectURL(content);
    fileNames.set(fileUri, fileName);
    return fileUri;
  };

  const downloadFile = async (fileUri: string): Promise<void> => {
    const fileName = fileNames.get(fileUri);
    if (fileName === undefined) throw new Error(`File ${fileUri} does not exist`);
    const link = document.createElement("a");
    link.href = fileUri;
    link.download = fileName;
    link.click();
  };

  const files: Files = {
    pickFile,
    writeTemporaryFile: async (fileName, text) => storeFile(fileName, new Blob([text])),
    shareFile: downloadFile,
    deleteTemporaryFile: async (fileUri) => {
      fileNames.delete(fileUri);
      URL.revokeObjectURL(fileUri);
    },
  };

  const viewCapture: ViewCapture = {
    captureView: async (view, size) => {
      const response = await fetch(await captureRef(view, { format: "png", result: "data-uri", ...size }));
      return storeFile("chartcrest.png", await response.blob());
    },
  };

  const photoLibrary: PhotoLibrary = {
    requestAddPermission: () => permissions.requestAddPermission(),
    saveImage: downloadFile,
  };

  return { files, viewCapture, photoLibrary };
};
