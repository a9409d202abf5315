import type { Settings } from '@/domain/settings';
import { useChangeSettingsMutation } from '@/store/api/settings';

/** The function that it returns throws when the change could not be stored. */
export function useSaveSettings(): (patch: Partial<Settings>) => Promise<unknown> {
  const [changeSettings] = useChangeSettingsMutation();
  return (patch) => changeSettings(patch).unwrap();
}
