import { captureRef } from "react-native-view-shot";
import type { Files, PickedFile } from "../../src/Device/Files";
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

/** The file picker, share sheet and view capture of the preview. Files are object URLs, and sharing downloads. */
export const createBrowserFileSystem = () => {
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

  const captureView: ViewCapture["captureView"] = async (view, size) => {
    const response = await fetch(await captureRef(view, { format: "png", result: "data-uri", ...size }));
    return storeFile("chartcrest.png", await response.blob());
  };

  return { files, captureView };
};
