// Writing: every action gets "Sem conexão", retry and refresh from here.
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { asFailure, type Failure, noConnection } from '@app/services/http';
import { useConnection } from '@app/stores/connection';
import {
  onVisibleChange,
  refreshKept,
  refreshVisible,
} from '@app/stores/freshness';
import { syncInbox } from '@app/stores/inbox';
import { useSession } from '@app/stores/session';
import { confirm, type Question } from '@components/Dialog';
import { showToast, withdrawToast } from '@components/Toasts';

class Declined extends Error {}

/** For use inside an action, which ends quietly if the person backs out. */
export async function confirmOrDecline(question: Question): Promise<void> {
  if (!(await confirm(question))) {
    throw new Declined();
  }
}

export interface Steps<Result> {
  /** `key` stays the same until a success, so a create happens once. */
  perform(key: string): Promise<Result>;
  onDone?(result: Result): void;
  /** By default a refusal is left in `refusal`, for the screen to show. */
  onRefused?(failure: Failure): void;
  /** What the retry toast does, if not these same steps. */
  retry?(): void;
}

export interface Action {
  busy: boolean;
  /** It goes once what the screen shows has changed. */
  refusal: string | undefined;
  setRefusal(refusal?: string): void;
  /** Resolves to whether it succeeded. */
  run<Result>(steps: Steps<Result>): Promise<boolean>;
}

export const toastDone = (title: string): void =>
  showToast({ look: 'done', title });

export const toastRefusal = ({ message }: Failure): void =>
  showToast({ look: 'failed', title: message });

export function useAction(): Action {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const attempt = useRef<{ running?: boolean; ended?: boolean; key?: string }>(
    {}
  );

  // An offer to retry ends with whatever made it.
  useEffect(() => {
    const state = attempt.current;
    state.ended = false;
    return () => {
      state.ended = true;
      withdrawToast(state);
    };
  }, []);

  const dismiss = useCallback(() => setRefusal(undefined), []);
  useEffect(
    () => (refusal && !busy ? onVisibleChange(dismiss) : undefined),
    [refusal, busy, dismiss]
  );

  async function run<Result>(steps: Steps<Result>): Promise<boolean> {
    const state = attempt.current;
    const { token } = useSession.getState();
    const sameAccount = (): boolean =>
      !token || token === useSession.getState().token;
    const catchUp = async (): Promise<void> => {
      if (token && sameAccount()) {
        void Promise.all([refreshKept(), syncInbox()]);
        await refreshVisible();
      }
    };
    if (state.running) {
      return false;
    }
    state.running = true;
    withdrawToast(state);
    setBusy(true);
    setRefusal(undefined);
    try {
      if (!useConnection.getState().connected) {
        throw noConnection();
      }
      const result = await steps.perform((state.key ??= randomUUID()));
      state.key = undefined;
      if (sameAccount()) {
        steps.onDone?.(result);
      }
      await catchUp();
      return true;
    } catch (error) {
      const failure = asFailure(error);
      if (error instanceof Declined || !sameAccount()) {
        return false;
      }
      if (failure.isTemporary) {
        const retry = {
          label: t('common.retry'),
          run: steps.retry ?? (() => void run(steps)),
        };
        showToast({
          look: 'failed',
          title: failure.message,
          ...(!state.ended && { action: retry, owner: state }),
        });
      } else {
        const show = steps.onRefused ?? (() => setRefusal(failure.message));
        (state.ended ? toastRefusal : show)(failure);
        await catchUp();
      }
      return false;
    } finally {
      state.running = false;
      setBusy(false);
    }
  }

  return { busy, refusal, setRefusal, run };
}
