import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import once from "lodash/once";
import { Platform } from "react-native";
import type { Files } from "../Files";

/** The iOS picker returns a temporary copy, which can hold a private key. The Android picker returns the original. */
const readPickedFile = async (file: File): Promise<string> => {
  try {
    return await file.text();
  } finally {
    if (Platform.OS === "ios") file.delete();
  }
};

/**
 * On Android `shareAsync` can resolve before the receiving app has read the file, and the caller then deletes it.
 * The copy lasts until the next share.
 */
const copyForSharing = async (file: File): Promise<File> => {
  const directory = new Directory(Paths.cache, "Shared");
  if (directory.exists) directory.delete();
  directory.create();
  const copy = new File(directory, file.name);
  await file.copy(copy);
  return copy;
};

export const files: Files = {
  pickFile: async () => {
    // No type filter: providers report JSON and .p8 files under inconsistent MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: asset.size ?? file.size, readText: once(() => readPickedFile(file)) };
  },
  writeTemporaryFile: async (fileName, text) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
  shareFile: async (fileUri, mimeType) => {
    const file = new File(fileUri);
    const sharedFile = Platform.OS === "android" ? await copyForSharing(file) : file;
    await shareAsync(sharedFile.uri, { mimeType });
  },
  deleteTemporaryFile: async (fileUri) => {
    const file = new File(fileUri);
    if (file.exists) file.delete();
  },
};
