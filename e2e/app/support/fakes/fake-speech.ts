import type { Speech } from '@/device/speech';

export class FakeSpeech implements Speech {
  readonly utterances: { text: string; languageTag: string }[] = [];

  speak = (text: string, languageTag: string) => void this.utterances.push({ text, languageTag });
  stop = jest.fn(async () => undefined);
}
