import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '@/device/speech';

export const speech: Speech = {
  speak: (text, languageTag) => ExpoSpeech.speak(text, { language: languageTag }),
  stop: ExpoSpeech.stop,
};
