import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { GlyphDisc } from '@/components/atoms/Glyph';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { useTranslation } from '@/i18n';

const ACTIONS = [
  { screen: 'Clients', icon: 'account-group-outline', label: 'clients.short' },
  { screen: 'Logbook', icon: 'notebook-outline', label: 'logbook.title' },
  { screen: 'Exports', icon: 'file-export-outline', label: 'exports.title' },
  { screen: 'Settings', icon: 'cog-outline', label: 'settings.title' },
] as const;

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="flex-row flex-wrap !rounded-[22px] px-1">
      {ACTIONS.map(({ screen, icon, label }) => (
        <Tappable
          key={screen}
          className="min-w-16 grow items-center px-1 py-1"
          onPress={() => navigation.navigate(screen)}
        >
          <GlyphDisc name={icon} size={32} />
          <Txt variant="caption" color="heading">
            {t(label)}
          </Txt>
        </Tappable>
      ))}
    </Card>
  );
}
