import type { LocalNotification, NotificationChannel } from '@/device/notifications';
import { getLanguage } from '@/i18n/languages';
import type { Unsubscribe } from '@/lib/unsubscribe';
import type { CoreServices } from '@/services/core-services';
import { createSerialRunner, type SerialRunner } from '@/services/serial-runner';
import type { DriverPreferencesStore } from '@/stores/driver-preferences-store';

const TOPICS = ['hails', 'trip', 'status'] as const;
/** Each topic has one channel, and at most one notification at a time. */
type Topic = (typeof TOPICS)[number];
type NotificationContent = Omit<LocalNotification, 'id' | 'channelId'>;

const IMPORTANCE_BY_TOPIC: Record<Topic, NotificationChannel['importance']> = {
  hails: 'max',
  trip: 'high',
  status: 'high',
};

/** Returns the id of both the channel and the notification of `topic`. */
export function getTopicId(topic: Topic): string {
  return `driver-${topic}`;
}

function createNotification(topic: Topic, content: NotificationContent): LocalNotification {
  return { ...content, id: getTopicId(topic), channelId: getTopicId(topic) };
}

/** The driver's notifications and speech. Calls take effect in the order in which they were made. */
export class DriverNotifier {
  private readonly runSerially: SerialRunner;

  constructor(
    private readonly services: Pick<CoreServices, 'dependencies' | 'i18n'>,
    private readonly preferencesStore: DriverPreferencesStore,
  ) {
    this.runSerially = createSerialRunner(services.dependencies.crashReporter.reportError);
  }

  start(): Unsubscribe {
    this.setChannels();
    this.services.i18n.on('languageChanged', this.setChannels);
    return () => this.services.i18n.off('languageChanged', this.setChannels);
  }

  showNotification(topic: Topic, content: NotificationContent): void {
    const { notifications } = this.services.dependencies;
    void this.runSerially(() => notifications.show(createNotification(topic, content)));
  }

  scheduleNotification(topic: Topic, content: NotificationContent, delayMs: number): void {
    const { notifications } = this.services.dependencies;
    void this.runSerially(() => notifications.schedule(createNotification(topic, content), delayMs));
  }

  dismissNotification(topic: Topic): void {
    void this.runSerially(() => this.services.dependencies.notifications.dismiss(getTopicId(topic)));
  }

  dismissAll(): void {
    TOPICS.forEach((topic) => this.dismissNotification(topic));
    this.stopSpeech();
  }

  speakText(text: string): void {
    const { dependencies, i18n } = this.services;
    if (!this.preferencesStore.getState().isSpeechEnabled) return;
    void this.runSerially(() => dependencies.speech.speak(text, `${getLanguage(i18n)}-IN`));
  }

  stopSpeech(): void {
    void this.runSerially(() => this.services.dependencies.speech.stop());
  }

  private readonly setChannels = (): void => {
    const { dependencies, i18n } = this.services;
    for (const topic of TOPICS) {
      const name = i18n.t(`driver.channels.${topic}`);
      const channel = { id: getTopicId(topic), name, importance: IMPORTANCE_BY_TOPIC[topic] };
      void this.runSerially(() => dependencies.notifications.setChannel(channel));
    }
  };
}
