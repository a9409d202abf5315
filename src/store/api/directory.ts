import type { Client, Directory } from '@/domain/directory';
import { AppFault } from '@/domain/faults';
import {
  type ClientInput,
  deleteEntry,
  type DirectoryEntry,
  loadDirectory,
  loadUseCount,
  type ProjectInput,
  saveClient,
  saveProject,
  saveVehicle,
  setArchived,
  setCountsTravel,
  setHidesPrices,
  type VehicleInput,
} from '@/services/directory';

import { useAppSelector } from '../hooks';
import { serviceApi } from './base';

export const directoryApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    directory: build.query<Directory, void>({
      query: () => loadDirectory,
      providesTags: ['Directory'],
    }),
    usage: build.query<number, DirectoryEntry>({
      query: (entry) => (workspace) => loadUseCount(workspace, entry),
      providesTags: ['Records'],
    }),
    saveClient: build.mutation<null, ClientInput>({
      query: (client) => (workspace) => saveClient(workspace, client),
      invalidatesTags: ['Directory'],
    }),
    saveProject: build.mutation<null, ProjectInput>({
      query: (project) => (workspace) => saveProject(workspace, project),
      invalidatesTags: ['Directory'],
    }),
    saveVehicle: build.mutation<null, VehicleInput>({
      query: (vehicle) => (workspace) => saveVehicle(workspace, vehicle),
      invalidatesTags: ['Directory', 'Settings'],
    }),
    setCountsTravel: build.mutation<null, Pick<Client, 'id' | 'countsTravel'>>({
      query: (choice) => (workspace) => setCountsTravel(workspace, choice),
      invalidatesTags: ['Directory'],
    }),
    setArchived: build.mutation<null, DirectoryEntry & { archived: boolean }>({
      query: (entry) => (workspace) => setArchived(workspace, entry),
      invalidatesTags: ['Directory'],
    }),
    setHidesPrices: build.mutation<null, Pick<Client, 'id' | 'hidesPrices'>>({
      query: (client) => (workspace) => setHidesPrices(workspace, client),
      invalidatesTags: ['Directory'],
    }),
    deleteEntry: build.mutation<null, DirectoryEntry>({
      query: (entry) => (workspace) => deleteEntry(workspace, entry),
      invalidatesTags: ['Directory', 'Settings'],
    }),
  }),
});

export const {
  useUsageQuery,
  useLazyUsageQuery,
  useSaveClientMutation,
  useSaveProjectMutation,
  useSaveVehicleMutation,
  useSetCountsTravelMutation,
  useSetArchivedMutation,
  useSetHidesPricesMutation,
  useDeleteEntryMutation,
} = directoryApi;

const selectDirectory = directoryApi.endpoints.directory.select();

/**
 * For screens behind the first launch, where the directory is always loaded. Every row of a list
 * reads it, so they share one selector: a query hook each would run on every change to the store.
 */
export function useDirectory(): Directory {
  const data = useAppSelector((state) => selectDirectory(state).data);
  if (!data) throw new AppFault('The directory was read before it was loaded.');
  return data;
}
