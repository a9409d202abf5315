import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Rise } from '@/components/animations/Rise';
import { FloatingButton } from '@/components/atoms/FloatingButton';
import { Txt } from '@/components/atoms/Txt';
import { Layer } from '@/components/molecules/Layer';
import { useFormat } from '@/context/format';
import { RECORD_TYPES } from '@/domain/record/types';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/crypto/ids';
import { useHabitsQuery } from '@/store/api/memory';
import type { NewRecord } from '@/store/editing';

import { useRecordLinks } from '../hooks/useRecordLinks';
import { TYPE_GLYPHS } from './recordLook';

function TypeChoices({
  seed,
  onChosen,
}: {
  seed: Omit<NewRecord, 'type'>;
  onChosen: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const links = useRecordLinks();
  const [id] = useState(newId);
  // The new record's offers are read while the user chooses.
  useHabitsQuery(id);
  return (
    <>
      {RECORD_TYPES.map((type) => (
        <FloatingButton
          key={type}
          icon={TYPE_GLYPHS[type]}
          label={t(`common.type.${type}`)}
          ground="white"
          onPress={() => {
            onChosen();
            links.start({ ...seed, id, type });
          }}
        />
      ))}
    </>
  );
}

interface NewRecordButtonProps {
  /** It stands in a row with other controls, and does not float in the corner. */
  isDocked?: boolean;
  seed: Omit<NewRecord, 'type'>;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/**
 * The "+" and its three choices. It is built from single FABs:
 * Paper's group nests unnamed buttons, which screen readers stumble over.
 */
export function NewRecordButton({
  seed,
  isOpen,
  onOpenChange,
  isDocked,
}: NewRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const corner = { bottom: useSafeAreaInsets().bottom + 16 };
  const close = (): void => onOpenChange(false);

  return (
    <>
      <View className={isDocked ? '' : 'absolute right-4'} style={isDocked ? undefined : corner}>
        <FloatingButton
          icon="plus"
          label={t('home.newRecord')}
          onPress={() => onOpenChange(true)}
        />
      </View>
      {isOpen && (
        <Layer label={t('home.newRecord')} onDismiss={close}>
          <View className="absolute left-4 right-4" style={corner} pointerEvents="box-none">
            <Rise style={{ alignItems: 'flex-end', gap: 12 }}>
              {seed.date && (
                <View className="max-w-full rounded-full bg-navy px-4 py-2">
                  <Txt variant="strong" color="white">
                    {t('home.newRecordOn', { day: format.day(seed.date, 'weekday') })}
                  </Txt>
                </View>
              )}
              <TypeChoices seed={seed} onChosen={close} />
              <FloatingButton icon="close" label={t('common.cancel')} onPress={close} />
            </Rise>
          </View>
        </Layer>
      )}
    </>
  );
}
