import { AppFault } from '@/domain/faults';
import type { Settings } from '@/domain/settings';
import {
  changeSettings,
  createSettings,
  type FirstSettings,
  loadSettings,
} from '@/services/settings';

import { useAppSelector } from '../hooks';
import { serviceApi } from './base';

export const settingsApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    settings: build.query<Settings | null, void>({
      query: () => loadSettings,
      providesTags: ['Settings'],
    }),
    createSettings: build.mutation<null, FirstSettings>({
      query: (first) => (workspace) => createSettings(workspace, first),
      invalidatesTags: ['Settings'],
    }),
    changeSettings: build.mutation<null, Partial<Settings>>({
      query: (patch) => (workspace) => changeSettings(workspace, patch),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useSettingsQuery, useCreateSettingsMutation, useChangeSettingsMutation } =
  settingsApi;

const selectSettings = settingsApi.endpoints.settings.select();

/** For screens behind the first launch, where the settings are always loaded. */
export function useSettings(): Settings {
  const data = useAppSelector((state) => selectSettings(state).data);
  if (!data) throw new AppFault('The settings were read before the first launch was completed.');
  return data;
}
