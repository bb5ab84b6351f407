/** The part of expo-file-system that the services use, over a map of URI to content. */
export const contentByUri = new Map<string, string>();

export const Paths = { cache: { uri: 'file:///cache' } };

const joinSegments = (segments) =>
  segments.map((segment) => segment.uri ?? segment).join('/');

export class Directory {
  uri: string;
  constructor(...segments) {
    this.uri = joinSegments(segments);
  }
  get fileUris() {
    return [...contentByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.fileUris.length > 0;
  }
  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: uri=${this.uri}`);
  }
  delete() {
    if (!this.exists) throw new Error(`Directory does not exist: uri=${this.uri}`);
    this.fileUris.forEach((uri) => contentByUri.delete(uri));
  }
}

export class File {
  uri: string;
  constructor(...segments) {
    this.uri = joinSegments(segments);
  }
  get size() {
    return Buffer.byteLength(contentByUri.get(this.uri));
  }
  async bytes() {
    return Uint8Array.from(Buffer.from(contentByUri.get(this.uri)));
  }
  async base64() {
    return Buffer.from(contentByUri.get(this.uri)).toString('base64');
  }
  write(content) {
    contentByUri.set(this.uri, content);
  }
  delete() {
    contentByUri.delete(this.uri);
  }
  async move(destination, options) {
    if (contentByUri.has(destination.uri) && !options?.overwrite) {
      throw new Error(`File exists: uri=${destination.uri}`);
    }
    destination.write(contentByUri.get(this.uri));
    this.delete();
  }
}
