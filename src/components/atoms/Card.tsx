import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/tokens';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`rounded-card border border-divider bg-white ${className}`}
      style={{ boxShadow: shadows.card }}
      {...props}
    />
  );
}
