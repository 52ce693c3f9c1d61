import { isAwaitingPickup, PHRASES_BY_ROLE, type Phrase, type Trip } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestError } from '@/components/request-error';
import { Banner, Button, Dialog, RoundAction, Text } from '@/components/ui';
import { useDependencies, useRole } from '@/hooks/use-services';
import { useSendTripMessageMutation } from '@/queries/current-trip';

interface QuickMessageProps {
  trip: Pick<Trip, 'id' | 'status' | 'messages'>;
}

/** Shows the other party's latest message, and the user's own if it is newer. */
export function LatestMessage({ trip }: QuickMessageProps): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const lastMessage = trip.messages.at(-1);
  const receivedMessage = trip.messages.findLast((message) => message.sender !== role);
  if (!lastMessage || !isAwaitingPickup(trip.status)) return null;

  return (
    <View className="gap-1">
      {receivedMessage && (
        <Banner
          key={receivedMessage.id}
          icon="chatbubble-ellipses"
          message={t(`common.messages.from.${receivedMessage.sender}`, {
            message: t(`common.phrases.${receivedMessage.phrase}`),
          })}
        />
      )}
      {lastMessage.sender === role && (
        <Text variant="caption" color="textMuted" className="text-right">
          {t('common.messages.sent', { message: t(`common.phrases.${lastMessage.phrase}`) })}
        </Text>
      )}
    </View>
  );
}

/** A `RoundAction` that opens the role's phrases. Renders nothing outside the time between accept and pickup. */
export function QuickMessageButton({ trip }: QuickMessageProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!isAwaitingPickup(trip.status)) return null;

  return (
    <>
      <RoundAction
        icon="chatbubble-ellipses"
        label={t('common.messages.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <PhraseDialog tripId={trip.id} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function PhraseDialog({ tripId, onClose }: { tripId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const { createUuid } = useDependencies();
  const sendMessage = useSendTripMessageMutation(tripId);
  const lastRequest = sendMessage.variables;

  function sendPhrase(phrase: Phrase): void {
    // A retry keeps the id, so that a request whose reply was lost does not become a second message.
    const request = lastRequest?.phrase === phrase ? lastRequest : { id: createUuid(), phrase };
    sendMessage.mutate(request, { onSuccess: onClose });
  }

  return (
    <Dialog
      visible
      title={t('common.messages.title')}
      closeLabel={t('common.close')}
      onClose={onClose}
      footer={
        lastRequest && (
          <RequestError error={sendMessage.error} onRetry={() => sendPhrase(lastRequest.phrase)} />
        )
      }
    >
      <Text color="textMuted">{t('common.messages.hint')}</Text>
      <View className="gap-2">
        {PHRASES_BY_ROLE[role].map((phrase) => (
          <Button
            key={phrase}
            variant="text"
            size="compact"
            className="bg-primary-surface"
            label={t(`common.phrases.${phrase}`)}
            loading={sendMessage.isPending && lastRequest?.phrase === phrase}
            disabled={sendMessage.isPending && lastRequest?.phrase !== phrase}
            onPress={() => sendPhrase(phrase)}
          />
        ))}
      </View>
    </Dialog>
  );
}
