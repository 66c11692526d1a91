import { useEffect, useState } from 'react';

import { showPhoto, usePhotos } from '@app/stores/photos';

/** A stored file as an image URI; undefined until it has loaded. */
export function usePhoto(id: string | null | undefined): string | undefined {
  const uri = usePhotos((photos) => (id ? photos[id] : undefined));
  // Held here too, so that a photo on screen outlives its place in the store.
  const [held, setHeld] = useState({ id, uri });
  if (uri && uri !== held.uri) {
    setHeld({ id, uri });
  }
  useEffect(() => (id ? showPhoto(id) : undefined), [id]);
  return uri ?? (held.id === id ? held.uri : undefined);
}
