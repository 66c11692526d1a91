import { useEffect, useState } from 'react';

import { myProfile } from '@app/services/account';
import { cached } from '@app/stores/cache';
import { useConnection } from '@app/stores/connection';
import { loadPhoto, usePhotos } from '@app/stores/photos';

/** A stored file as an image URI; undefined until it has loaded. */
export function usePhoto(id: string | null | undefined): string | undefined {
  const { connected } = useConnection();
  const uri = usePhotos((photos) => (id ? photos[id] : undefined));
  // Held here too, so that a photo on screen outlives its place in the store.
  const [held, setHeld] = useState({ id, uri });
  if (uri && uri !== held.uri) {
    setHeld({ id, uri });
  }
  useEffect(() => {
    if (id) {
      void loadPhoto(id, id === cached(myProfile)?.photoFileId);
    }
  }, [id, connected]);
  return uri ?? (held.id === id ? held.uri : undefined);
}
