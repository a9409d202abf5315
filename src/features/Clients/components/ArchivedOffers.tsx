import { useField } from 'formik';
import type { ReactElement } from 'react';

import { Callout } from '@/components/molecules/Callout';
import { useFeedback } from '@/context/feedback';
import type { DirectoryKind } from '@/domain/directory';
import { fold, joined } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useSetArchivedMutation } from '@/store/api/directory';

interface ArchivedOffersProps {
  kind: DirectoryKind;
  entries: readonly { id: string; name: string; address?: string; archived: boolean }[];
  onChosen?: (id: string) => unknown;
  onClose: () => void;
}

/** In the form for a new entry: offers to bring back an archived one of the name that is typed. */
export function ArchivedOffers({
  kind,
  entries,
  onChosen,
  onClose,
}: ArchivedOffersProps): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useFeedback();
  const [setArchived] = useSetArchivedMutation();
  const [{ value }] = useField<string>('name');
  const key = fold(value);
  const bringBack = async (id: string): Promise<void> => {
    await setArchived({ kind, id, archived: false }).unwrap();
    await onChosen?.(id);
    onClose();
  };
  return (
    <>
      {entries
        .filter(({ archived, name }) => archived && fold(name) === key)
        .map(({ id, name, address }) => (
          <Callout
            key={id}
            text={t('clients.isArchived', { name: joined(name, address) })}
            action={{ label: t('clients.bringBack'), run: () => attempt(() => bringBack(id)) }}
          />
        ))}
    </>
  );
}
