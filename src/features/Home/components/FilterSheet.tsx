import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { FormScroll } from '@/components/molecules/FormScroll';
import { ToggleRow } from '@/components/molecules/ListRow';
import { PillChoice } from '@/components/molecules/PillRow';
import { Sheet } from '@/components/molecules/Sheet';
import { useHomeView } from '@/context/useHomeView';
import { isFiltering } from '@/domain/homeView';
import { RECORD_TYPES } from '@/domain/record/types';
import { ClientFilterFields, DateFilterFields } from '@/features/Records/components/FilterFields';
import { useTranslation } from '@/i18n';

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { filter, setFilter } = useHomeView();
  return (
    <Sheet
      title={t('home.filter')}
      onClose={onClose}
      actions={
        <>
          {isFiltering(filter) && (
            <PillButton
              kind="plain"
              className="grow"
              label={t('home.resetFilters')}
              onPress={() => setFilter({})}
            />
          )}
          <PillButton className="grow" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <FormScroll>
        <ClientFilterFields filter={filter} onChange={setFilter} />
        <Txt variant="section">{t('home.type')}</Txt>
        <PillChoice
          label={t('home.type')}
          choices={[
            { value: undefined, label: t('home.allTypes') },
            ...RECORD_TYPES.map((value) => ({ value, label: t(`common.type.${value}`) })),
          ]}
          chosen={filter.type}
          onChoose={(type) => setFilter({ ...filter, type })}
        />
        <View className="-mx-3">
          {(['unbilled', 'unsigned'] as const).map((name) => (
            <ToggleRow
              key={name}
              title={t(`home.${name}`)}
              isOn={!!filter[name]}
              onChange={(isOn) => setFilter({ ...filter, [name]: isOn || undefined })}
            />
          ))}
        </View>
        <DateFilterFields filter={filter} onChange={setFilter} />
      </FormScroll>
    </Sheet>
  );
}
