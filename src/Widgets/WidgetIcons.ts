import { Directory, File } from "expo-file-system";
import { widgetsDirectory } from "expo-widgets";
import uniq from "lodash/uniq";

// A widget cannot load a remote image, so the app keeps the icons in the directory that both processes share.

/** Below the file system's limit of 255, and past the unique identifier in each of Apple's icon URLs. */
const MAX_FILE_NAME_LENGTH = 200;

const getIconFile = (iconUrl: string): File =>
  new File(widgetsDirectory, iconUrl.replace(/\W/g, "").slice(0, MAX_FILE_NAME_LENGTH));

/** The file URI of the icon, or "" when it has not been downloaded. */
export const getLocalIconUri = (iconUrl: string): string => {
  if (iconUrl === "") return "";
  const file = getIconFile(iconUrl);
  return file.exists ? file.uri : "";
};

/** Resolves to the number of icons that were added. A failed download is tried again on the next call. */
export const downloadMissingIcons = async (iconUrls: string[]): Promise<number> => {
  const downloads = uniq(iconUrls)
    .filter((iconUrl) => !getIconFile(iconUrl).exists)
    .map((iconUrl) => File.downloadFileAsync(iconUrl, getIconFile(iconUrl), { idempotent: true }));
  return (await Promise.allSettled(downloads)).filter(({ status }) => status === "fulfilled").length;
};

export const deleteIconsExcept = (retainedIconUrls: string[]): void => {
  const retainedNames = retainedIconUrls.map((iconUrl) => getIconFile(iconUrl).name);
  new Directory(widgetsDirectory)
    .list()
    .filter(({ name }) => !retainedNames.includes(name))
    .forEach((file) => file.delete());
};
