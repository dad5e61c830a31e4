// Stands in for the native side of expo-widgets and expo-file-system, so that the real iOS widget host runs in Jest.

/** What the app group holds: each widget's layout source and props, and the file URIs of the icons. */
const appGroup = { widgets: new Map(), fileUris: new Set(), download: async () => {} };

const widgetsDirectory = "file:///group/ExpoWidgets/";

const assertPropertyList = (value, path) => {
  if (value === null || value === undefined) throw new Error(`UserDefaults cannot store ${value} at ${path}`);
  if (typeof value !== "object") return;
  Object.entries(value).forEach(([key, child]) => assertPropertyList(child, `${path}.${key}`));
};

const createWidget = (name, layout) => {
  appGroup.widgets.set(name, { layout, props: {} });
  return {
    updateSnapshot: (props) => {
      assertPropertyList(props, name);
      appGroup.widgets.set(name, { layout, props });
    },
  };
};

class File {
  constructor(directoryUri, name) {
    this.name = name;
    this.uri = directoryUri + name;
  }

  static async downloadFileAsync(url, file) {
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
  constructor(uri) {
    this.uri = uri;
  }

  list() {
    return [...appGroup.fileUris].map((fileUri) => new File(this.uri, fileUri.slice(this.uri.length)));
  }
}

module.exports = { appGroup, createWidget, widgetsDirectory, File, Directory };
