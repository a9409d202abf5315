import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/molecules/ListRow';
import { SettingsGroup } from '@/components/molecules/SettingsGroup';
import { useFeedback } from '@/context/feedback';
import { PickMessages } from '@/features/Images/components/ImageSourceSheet';
import { SealedImage } from '@/features/Images/components/SealedImage';
import { useImagePick } from '@/features/Images/hooks/useImagePick';
import { useTranslation } from '@/i18n';
import { useLogoQuery, useSetLogoMutation } from '@/store/api/exports';

import { SenderRow } from './SenderSheet';

/** It names no record, so a pick that Android interrupts is dropped and not added to one. */
const LOGO_PICK = { several: false, target: '{}' };

export function CompanySettings(): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useFeedback();

  const logo = useLogoQuery().data;
  const [setLogo] = useSetLogoMutation();
  const picker = useImagePick(LOGO_PICK, ({ mime, bytes }) =>
    attempt(() => setLogo({ mime, bytes }).unwrap()),
  );

  return (
    <>
      <SettingsGroup title={t('company.title')}>
        <SenderRow />
        <ListRow
          icon="image-outline"
          title={t('company.logo')}
          aria-label={t('company.logo')}
          hint={t(logo ? 'company.logoChange' : 'company.logoHint')}
          trailing={
            logo && (
              <View className="h-10 w-16">
                <SealedImage image={logo} size="full" label={t('company.logo')} />
              </View>
            )
          }
          onPress={() => picker.pick('gallery')}
        />
        {logo && (
          <ListRow
            icon="trash-can-outline"
            title={t('company.removeLogo')}
            trailing={false}
            onPress={() => attempt(() => setLogo(null).unwrap())}
          />
        )}
      </SettingsGroup>
      <PickMessages picker={picker} />
    </>
  );
}
