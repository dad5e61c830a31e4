import type { Files, PickedFile } from "../../src/Device/Files";
import type { PhotoLibrary } from "../../src/Device/PhotoLibrary";
import type { ViewCapture } from "../../src/Device/ViewCapture";

export const createPickedFile = (name: string, text: string): PickedFile => ({
  name,
  byteCount: new TextEncoder().encode(text).length,
  readText: async () => text,
});

/** The file picker, share sheet, view capture and photo library over one in-memory temporary directory. */
export const createFakeFileSystem = () => {
  const temporaryFiles = new Map<string, string>();

  const readTemporaryFile = (fileUri: string): string => {
    const content = temporaryFiles.get(fileUri);
    if (content === undefined) throw new Error(`File ${fileUri} does not exist`);
    return content;
  };

  const files: Files & {
    temporaryFiles: Map<string, string>;
    /** What the picker returns; null is a cancellation. */
    pickedFile: PickedFile | null;
    sharedFiles: { fileUri: string; mimeType: string; content: string }[];
  } = {
    temporaryFiles,
    pickedFile: null,
    sharedFiles: [],
    pickFile: async () => files.pickedFile,
    writeTemporaryFile: async (fileName, text) => {
      const fileUri = `file:///cache/${fileName}`;
      temporaryFiles.set(fileUri, text);
      return fileUri;
    },
    shareFile: async (fileUri, mimeType) =>
      void files.sharedFiles.push({ fileUri, mimeType, content: readTemporaryFile(fileUri) }),
    deleteTemporaryFile: async (fileUri) => void temporaryFiles.delete(fileUri),
  };

  const viewCapture: ViewCapture = {
    captureView: (_view, { width, height }) => files.writeTemporaryFile("capture.png", `PNG ${width}x${height}`),
  };

  const photoLibrary: PhotoLibrary & { isPermitted: boolean; savedImages: string[] } = {
    isPermitted: true,
    savedImages: [],
    requestAddPermission: async () => photoLibrary.isPermitted,
    saveImage: async (fileUri) => {
      if (!photoLibrary.isPermitted) throw new Error("Photo library permission is denied");
      photoLibrary.savedImages.push(readTemporaryFile(fileUri));
    },
  };

  return { files, viewCapture, photoLibrary };
};
