import type { FileStore } from '@dog-walker/mobile/services/FileStore.ts';
import { fromByteArray, toByteArray } from 'base64-js';
import { omit } from 'es-toolkit';
import type { StringStore } from './FakeSecureStore.ts';

export class FakeFileStore implements FileStore {
  /** Base64 contents by file name. */
  readonly files: StringStore;

  constructor(files: StringStore) {
    this.files = files;
  }

  async writeFile(name: string, bytes: Uint8Array): Promise<void> {
    this.files.setState({ [name]: fromByteArray(bytes) });
  }

  async readFile(name: string): Promise<Uint8Array<ArrayBuffer>> {
    const base64 = this.files.getState()[name];
    if (base64 === undefined) throw new Error(`File ${name} does not exist`);
    return new Uint8Array(toByteArray(base64));
  }

  async findFileUri(name: string): Promise<string | null> {
    const base64 = this.files.getState()[name];
    return base64 === undefined ? null : `data:image/jpeg;base64,${base64}`;
  }

  async deleteFile(name: string): Promise<void> {
    this.files.setState((files) => omit(files, [name]), true);
  }

  async deleteAllFiles(): Promise<void> {
    this.files.setState({}, true);
  }
}
