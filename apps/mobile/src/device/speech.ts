export interface Speech {
  /** Queues `text`. `languageTag` is a BCP 47 tag, such as `kn-IN`. */
  speak: (text: string, languageTag: string) => void;
  stop: () => Promise<void>;
}
