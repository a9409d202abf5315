import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormSheet, FormText, FormValue, readableValue } from '@/components/molecules/FormSheet';
import { ListRow } from '@/components/molecules/ListRow';
import { ChoiceRow, SheetRow } from '@/components/molecules/SettingRows';
import { SettingsGroup } from '@/components/molecules/SettingsGroup';
import { useCurrencyChoices, useUnitChoices } from '@/components/molecules/useChoices';
import { useFormat } from '@/context/format';
import { useSaveSettings } from '@/context/useSaveSettings';
import { rateKind } from '@/domain/input/kinds';
import { tidyLine } from '@/domain/text';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/api/settings';

export function RecordingSettings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { currency, defaultVat, homeBase } = useSettings();
  const save = useSaveSettings();

  return (
    <SettingsGroup title={t('settings.recording')}>
      <ChoiceRow
        name="currency"
        icon="cash"
        title={t('settings.currency')}
        hint={t('settings.currencyHint', { currency })}
        choices={useCurrencyChoices()}
      />
      <ChoiceRow
        name="unit"
        icon="map-marker-distance"
        title={t('settings.unit')}
        choices={useUnitChoices()}
      />
      <SheetRow
        icon="percent-outline"
        title={t('settings.defaultVat')}
        hint={defaultVat === null ? t('settings.lastRateUsed') : format.rate(defaultVat)}
        sheet={(close) => (
          <FormSheet
            title={t('settings.defaultVat')}
            initialValues={{ rate: { value: defaultVat, unread: null } }}
            rules={{ rate: readableValue() }}
            onSave={({ rate }) => save({ defaultVat: rate.value })}
            onClose={close}
          >
            <FormValue name="rate" label={t('field.vatRate')} kind={rateKind} unit="%" autoFocus />
          </FormSheet>
        )}
      />
      <SheetRow
        icon="home-map-marker"
        title={t('settings.homeBase')}
        hint={homeBase || t('settings.homeBaseHint')}
        sheet={(close) => (
          <FormSheet
            title={t('settings.homeBase')}
            initialValues={{ homeBase }}
            rules={{}}
            onSave={(values) => save({ homeBase: tidyLine(values.homeBase) })}
            onClose={close}
          >
            <FormText
              name="homeBase"
              label={t('clients.address')}
              autoCapitalize="words"
              autoFocus
            />
          </FormSheet>
        )}
      />
      <ListRow
        icon="van-utility"
        title={t('vehicles.title')}
        aria-label={t('vehicles.title')}
        hint={t('settings.vehiclesHint')}
        onPress={() => navigation.navigate('Vehicles')}
      />
    </SettingsGroup>
  );
}
