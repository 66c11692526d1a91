import { routes } from '@agenda/contract';
import { create } from 'zustand';

import { call } from '@app/services/http';

export const useAssociation = create<{ name?: string }>(() => ({}));

/** Screens do without the name until the server has been reached. */
export async function loadAssociation(): Promise<void> {
  if (!useAssociation.getState().name) {
    useAssociation.setState(
      await call(routes.service.association).catch(() => ({}))
    );
  }
}
