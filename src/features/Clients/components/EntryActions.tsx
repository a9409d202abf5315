import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphButton } from '@/components/atoms/GlyphButton';
import { useFeedback } from '@/context/feedback';
import type { DirectoryKind } from '@/domain/directory';
import { useTranslation } from '@/i18n';
import {
  useDeleteEntryMutation,
  useLazyUsageQuery,
  useSetArchivedMutation,
} from '@/store/api/directory';
import { useAppDispatch } from '@/store/hooks';
import { dropLostLinks } from '@/store/lostLinks';

interface EntryActionsProps {
  kind: DirectoryKind;
  entry: { id: string; name: string; archived: boolean };
  onDeleted: () => void;
}

/** Archive and Delete, for a client, a project or a vehicle. */
export function EntryActions({
  kind,
  entry: { id, name, archived },
  onDeleted,
}: EntryActionsProps): ReactElement {
  const { t } = useTranslation();
  const { ask, attempt, notify } = useFeedback();
  const dispatch = useAppDispatch();
  const [countUses] = useLazyUsageQuery();
  const [setArchived] = useSetArchivedMutation();
  const [deleteEntry] = useDeleteEntryMutation();

  const toggleArchived = async (): Promise<void> => {
    await setArchived({ kind, id, archived: !archived }).unwrap();
    if (!archived) notify({ text: t('clients.archivedNotice', { name }) });
  };
  const remove = async (): Promise<void> => {
    const count = await countUses({ kind, id }).unwrap();
    if (count > 0) {
      notify({ text: t('refusal.inUse', { count }), tone: 'danger' });
    } else if (
      await ask({
        title: t('clients.deleteTitle', { name }),
        message: t(kind === 'client' ? 'clients.deleteClientMessage' : 'clients.deleteMessage'),
        tone: 'danger',
      })
    ) {
      await deleteEntry({ kind, id }).unwrap();
      onDeleted();
      await dispatch(dropLostLinks());
    }
  };

  return (
    <View className="flex-row">
      <GlyphButton
        icon={archived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline'}
        label={t(archived ? 'clients.unarchive' : 'clients.archive')}
        onPress={() => attempt(toggleArchived)}
      />
      <GlyphButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => attempt(remove)}
      />
    </View>
  );
}
