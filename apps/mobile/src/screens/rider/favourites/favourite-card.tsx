import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, ConfirmDialog, Divider, Icon, IconButton, Text } from '@/components/ui';
import { useBookingShortcut } from '@/hooks/use-booking-shortcut';
import { getErrorMessage } from '@/i18n/error-message';
import { useDeleteFavouriteMutation, useRenameFavouriteMutation, type Favourite } from '@/queries/favourites';
import { getFavouriteIcon, getFavouritePoints } from './favourite-properties';
import { FavouriteSummary } from './favourite-summary';
import { LabelDialog } from './label-dialog';

interface FavouriteDialogProps {
  favourite: Favourite;
  onClose: () => void;
}

function RenameDialog({ favourite, onClose }: FavouriteDialogProps): ReactNode {
  const { t } = useTranslation();
  const renameFavourite = useRenameFavouriteMutation(favourite);
  return (
    <LabelDialog
      title={t('rider.favourites.rename', { label: favourite.label })}
      initialLabel={favourite.label}
      mutation={renameFavourite}
      onSubmit={(label) => renameFavourite.mutate(label, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function DeleteDialog({ favourite, onClose }: FavouriteDialogProps): ReactNode {
  const { t } = useTranslation();
  const deleteFavourite = useDeleteFavouriteMutation();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('rider.favourites.deleteTitle', { label: favourite.label })}
      confirmLabel={t('rider.favourites.deleteConfirm')}
      cancelLabel={t('common.cancel')}
      loading={deleteFavourite.isPending}
      error={deleteFavourite.error && getErrorMessage(t, deleteFavourite.error)}
      onConfirm={() => deleteFavourite.mutate(favourite, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <FavouriteSummary content={favourite} />
    </ConfirmDialog>
  );
}

export function FavouriteCard({ favourite }: { favourite: Favourite }): ReactNode {
  const { t } = useTranslation();
  const { canBook, openBooking } = useBookingShortcut();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const { label } = favourite;
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <Card>
      <View className="-my-3 gap-1">
        <View className="-mr-3 flex-row items-center">
          <Icon name={getFavouriteIcon(favourite)} size={18} color="primary" />
          <Text variant="subtitle" className="flex-1 pl-2">
            {label}
          </Text>
          <IconButton
            icon="create-outline"
            label={t('rider.favourites.rename', { label })}
            onPress={() => setOpenDialog('rename')}
          />
          <IconButton
            icon="trash-outline"
            label={t('rider.favourites.delete', { label })}
            onPress={() => setOpenDialog('delete')}
          />
        </View>
        <Divider />
        <Pressable
          role="button"
          aria-label={t('rider.favourites.book', { label })}
          accessibilityHint={
            'pickup' in favourite ? `${favourite.pickup.text}, ${favourite.drop.text}` : favourite.text
          }
          disabled={!canBook}
          onPress={() => openBooking(getFavouritePoints(favourite))}
          className="min-h-12 flex-row items-center gap-2 active:opacity-60"
        >
          <View className="flex-1">
            <FavouriteSummary content={favourite} />
          </View>
          {canBook && <Icon name="chevron-forward" size={20} color="textMuted" />}
        </Pressable>
      </View>
      {openDialog === 'rename' && <RenameDialog favourite={favourite} onClose={closeDialog} />}
      {openDialog === 'delete' && <DeleteDialog favourite={favourite} onClose={closeDialog} />}
    </Card>
  );
}
