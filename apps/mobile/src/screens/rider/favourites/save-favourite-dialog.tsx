import { findRouteErrorCode } from '@tipahiya/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { useLabelledPoint, type LabelledRoute } from '@/hooks/use-route-draft';
import { useDependencies } from '@/hooks/use-services';
import { useCreateFavouriteMutation } from '@/queries/favourites';
import { FavouriteSummary, type FavouriteContent } from './favourite-summary';
import { LabelDialog } from './label-dialog';

interface SaveOption {
  subject: 'route' | 'pickup' | 'drop';
  content: FavouriteContent;
}

interface SaveFavouriteDialogProps {
  route: LabelledRoute;
  onSaved?: () => void;
  onClose: () => void;
}

function listSaveOptions({ pickup, drop }: LabelledRoute): SaveOption[] {
  const options: SaveOption[] = [];
  if (pickup && drop && !findRouteErrorCode(pickup.point, drop.point)) {
    options.push({ subject: 'route', content: { pickup: pickup.address, drop: drop.address } });
  }
  if (pickup) options.push({ subject: 'pickup', content: pickup.address });
  if (drop) options.push({ subject: 'drop', content: drop.address });
  return options;
}

/** Saves `route` or one of its points. */
export function SaveFavouriteDialog({ route, onSaved, onClose }: SaveFavouriteDialogProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const createFavourite = useCreateFavouriteMutation();
  const [selectedSubject, setSelectedSubject] = useState<SaveOption['subject']>('route');
  // A new GPS fix must not change what is being saved, although a label may still arrive.
  const [routeAtOpening] = useState(route);
  const options = listSaveOptions({
    pickup: useLabelledPoint(routeAtOpening.pickup?.point ?? null),
    drop: useLabelledPoint(routeAtOpening.drop?.point ?? null),
  });
  const selectedOption = options.find(({ subject }) => subject === selectedSubject) ?? options.at(0);
  if (!selectedOption) return null;

  function handleSuccess(): void {
    haptics.play('success');
    onSaved?.();
    onClose();
  }

  return (
    <LabelDialog
      title={t('rider.favourites.add')}
      mutation={createFavourite}
      onSubmit={(label) =>
        createFavourite.mutate({ ...selectedOption.content, label }, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {options.map(({ subject }) => (
          <Chip
            key={subject}
            label={t(`rider.favourites.subjects.${subject}`)}
            selected={subject === selectedOption.subject}
            onPress={() => setSelectedSubject(subject)}
          />
        ))}
      </View>
      <View className="min-h-20 justify-center rounded-card bg-surface-muted px-4 py-1.5">
        <FavouriteSummary content={selectedOption.content} />
      </View>
    </LabelDialog>
  );
}
