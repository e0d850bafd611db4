/** Files by name. Names are made by the server, never by a user. */
export interface FileStore {
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | undefined>;
  /** Passes if there is no such file. */
  remove(name: string): Promise<void>;
}
