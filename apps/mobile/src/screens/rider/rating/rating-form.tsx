import { countCodePoints, MAX_COMMENT_LENGTH, parseComment, type Trip } from '@tipahiya/shared';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView, type TextInput } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { RequestError } from '@/components/request-error';
import { Button, DividedScrollView, StarRatingInput, Text, TextField } from '@/components/ui';
import { useParsedField } from '@/hooks/use-parsed-field';
import { useDependencies } from '@/hooks/use-services';
import { useRateTripMutation } from '@/queries/ratings';
import { DiscardGuard } from '../discard-guard';
import { DriverPhoto } from '../trip/driver-card';

interface StarQuestionProps {
  subject: 'driver' | 'app';
  starCount: number;
  onChange: (starCount: number) => void;
}

interface RatingFormProps {
  trip: Trip;
  onRated: () => void;
  onSkip: () => void;
}

function StarQuestion({ subject, starCount, onChange }: StarQuestionProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const question = t(`rider.rate.questions.${subject}`);
  return (
    <View>
      <Text role="heading" variant="subtitle" className="text-center">
        {question}
      </Text>
      <StarRatingInput
        value={starCount}
        accessibilityLabel={question}
        getStarLabel={(stars) => t(`rider.rate.stars.${subject}`, { stars })}
        onChange={(stars) => {
          haptics.play('selection');
          onChange(stars);
        }}
      />
    </View>
  );
}

export function RatingForm({ trip, onRated, onSkip }: RatingFormProps): ReactNode {
  const { t } = useTranslation();
  const rateTrip = useRateTripMutation();
  const [driverStars, setDriverStars] = useState(0);
  const [appStars, setAppStars] = useState(0);
  const commentField = useParsedField(parseComment);
  const commentInputRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ScrollView>(null);

  // The keyboard shrinks the form, which would leave its last field out of view.
  function keepCommentVisible(): void {
    if (commentInputRef.current?.isFocused()) scrollViewRef.current?.scrollToEnd();
  }

  function submitRating(): void {
    const comment = commentField.parseText();
    if (comment !== null)
      rateTrip.mutate({ tripId: trip.id, driverStars, appStars, comment }, { onSuccess: onRated });
  }

  return (
    <AppScreen
      title={t('rider.rate.title')}
      scrollable={false}
      headerRight={<Button variant="text" size="compact" label={t('rider.rate.skip')} onPress={onSkip} />}
      footer={
        <>
          <RequestError error={rateTrip.error} />
          <Button
            label={t('rider.rate.submit')}
            disabled={driverStars === 0 || appStars === 0}
            loading={rateTrip.isPending}
            onPress={submitRating}
          />
        </>
      }
    >
      <DividedScrollView
        ref={scrollViewRef}
        contentContainerClassName="gap-4 px-6 py-3"
        onLayout={keepCommentVisible}
      >
        {trip.driver && (
          <View className="items-center">
            <DriverPhoto driver={trip.driver} size={72} />
          </View>
        )}
        <StarQuestion subject="driver" starCount={driverStars} onChange={setDriverStars} />
        <StarQuestion subject="app" starCount={appStars} onChange={setAppStars} />
        <TextField
          ref={commentInputRef}
          multiline
          label={t('rider.rate.comment')}
          value={commentField.text}
          onChangeText={commentField.setText}
          error={commentField.refusalReason && t(`errors.input.comment.${commentField.refusalReason}`)}
          counter={{ length: countCodePoints(commentField.text), maxLength: MAX_COMMENT_LENGTH }}
        />
      </DividedScrollView>
      <DiscardGuard hasUnsavedText={commentField.text.trim() !== ''} />
    </AppScreen>
  );
}
