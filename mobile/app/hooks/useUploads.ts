// The photos that a form is still sending, which its save waits for.
import { createContext, useContext, useEffect, useRef, useState } from 'react';

import { type PhotoOrigin, pickPhoto, uploadPhoto } from '@app/services/photos';

import { type Action, useAction } from './useAction';

export interface Uploads {
  busy: boolean;
  track(upload: Promise<void>): Promise<void>;
  /** Resolves to whether all arrived, with the form still there to take them. */
  settled(): Promise<boolean>;
}

export const FormUploads = createContext<Pick<Uploads, 'track'>>({
  track: (upload) => upload,
});

export function useUploads(): Uploads {
  const [pending] = useState(() => new Set<Promise<void>>());
  const [busy, setBusy] = useState(false);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return {
    busy,
    track(upload) {
      pending.add(upload);
      setBusy(true);
      return upload.finally(() => {
        pending.delete(upload);
        setBusy(pending.size > 0);
      });
    },
    settled: () =>
      Promise.all(pending).then(
        () => isMounted.current,
        () => false
      ),
  };
}

/** For a field: picks a photo, sends it, and hands over its file's id. */
export function usePhotoUpload(
  onStored: (id: string) => void
): Pick<Action, 'busy' | 'refusal'> & { choose(origin: PhotoOrigin): void } {
  const { track } = useContext(FormUploads);
  const { busy, refusal, run } = useAction();
  const perform = async (origin: PhotoOrigin): Promise<void> => {
    const picked = await pickPhoto(origin);
    await (picked && track(uploadPhoto(picked).then(({ id }) => onStored(id))));
  };
  return {
    busy,
    refusal,
    choose: (origin) => void run({ perform: () => perform(origin) }),
  };
}
