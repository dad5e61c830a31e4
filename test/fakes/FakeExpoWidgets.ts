/** What the app group holds: each widget's layout source and props, and the file URIs of the icons. */
export const appGroup = {
  widgets: new Map<string, { layout: string; props: object }>(),
  fileUris: new Set<string>(),
  /** Settles when the download of `_url` does. Replace it to delay or fail downloads. */
  download: async (_url: string): Promise<void> => {},
};

const assertPropertyList = (value: unknown, path: string): void => {
  if (value === null || value === undefined) throw new Error(`UserDefaults cannot store ${value} at ${path}`);
  if (typeof value !== "object") return;
  Object.entries(value).forEach(([key, child]) => assertPropertyList(child, `${path}.${key}`));
};

const createWidget = (name: string, layout: string) => {
  appGroup.widgets.set(name, { layout, props: {} });
  return {
    updateSnapshot: (props: object) => {
      assertPropertyList(props, name);
      appGroup.widgets.set(name, { layout, props });
    },
  };
};

class File {
  readonly uri: string;

  constructor(
    directoryUri: string,
    readonly name: string,
  ) {
    this.uri = directoryUri + name;
  }

  static async downloadFileAsync(url: string, file: File) {
    await appGroup.download(url);
    appGroup.fileUris.add(file.uri);
  }

  get exists() {
    return appGroup.fileUris.has(this.uri);
  }

  delete() {
    appGroup.fileUris.delete(this.uri);
  }
}

class Directory {
  constructor(readonly uri: string) {}

  list() {
    return [...appGroup.fileUris].map((fileUri) => new File(this.uri, fileUri.slice(this.uri.length)));
  }
}

/** Stand-ins for the two native modules that the iOS widget host calls. */
export const mockExpoWidgets = { createWidget, widgetsDirectory: "file:///group/ExpoWidgets/" };
export const mockExpoFileSystem = { File, Directory };
