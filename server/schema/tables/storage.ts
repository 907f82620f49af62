export interface StorageTables {
  stored_files: {
    storage_path: string;
    /** Null while a record uses the file. */
    discard_at: string | null;
  };
}
