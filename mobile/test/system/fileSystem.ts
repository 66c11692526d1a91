// expo-file-system, over the device's map of files.
const files = () => globalThis.device.files;

export const Paths = { cache: 'file:///cache' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

export class File extends Entry {
  get exists() {
    return files().has(this.uri);
  }
  get lastModified() {
    return files().get(this.uri)?.at ?? null;
  }
  bytes = async () => files().get(this.uri).content;
  write = (content) => files().set(this.uri, { content, at: Date.now() });
  delete = () => files().delete(this.uri);
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create = () => undefined;
  list = () =>
    [...files().keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  delete = () => this.list().forEach((file) => file.delete());
}
