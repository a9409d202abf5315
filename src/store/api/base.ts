import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { Failure } from '@/domain/refusal';
import type { Workspace } from '@/services/workspace';

import { noteFailure } from '../errorLog';

/** An endpoint's "request" is a call to a service. */
export type ServiceCall = (workspace: Workspace, signal: AbortSignal) => Promise<unknown>;

const callService: BaseQueryFn<ServiceCall, unknown, Failure> = async (call, { extra, signal }) => {
  try {
    return { data: (await call((extra as { workspace: Workspace }).workspace, signal)) ?? null };
  } catch (error) {
    return { error: noteFailure('service', error) };
  }
};

export const serviceApi = createApi({
  baseQuery: callService,
  tagTypes: ['Settings', 'Directory', 'Records'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
