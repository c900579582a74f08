export interface NetworkService {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  addChangeListener(listener: (isOnline: boolean) => void): () => void;
}
