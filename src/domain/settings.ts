import type { DistanceUnit } from './distanceUnits';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  currency: string;
  unit: DistanceUnit;
  /** In millionths. Null leaves a new expense the rate that was last used. */
  defaultVat: number | null;
  companyName: string;
  /** This and the next may have several lines. */
  companyAddress: string;
  companyContact: string;
  logoAttachmentId: string | null;
  appLock: boolean;
  /** Null follows the device. */
  locale: Language | null;
  proActive: boolean;
  homeBase: string;
  defaultVehicleId: string | null;
  lastBackupAt: number | null;
}
