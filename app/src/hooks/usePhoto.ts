import { useEffect, useMemo, useState } from 'react';
import { cachedPhoto, loadPhoto } from '../services/photos/photo-cache';
import { useOnline } from './useOnline';

/** An image URI for an API's `photoUrl`, or undefined until there is one. A full URI passes through. */
export function usePhoto(photoUrl: string | null | undefined): string | undefined {
  const online = useOnline();
  const [loaded, setLoaded] = useState<{ photoUrl: string; uri: string }>();
  const atHand = useMemo(
    () => (photoUrl?.startsWith('/') ? cachedPhoto(photoUrl) : (photoUrl ?? undefined)),
    [photoUrl],
  );
  // A recycled row must never show the photo of the person it showed before.
  const uri = atHand ?? (loaded?.photoUrl === photoUrl ? loaded?.uri : undefined);

  useEffect(() => {
    let wanted = true;
    if (photoUrl && !uri && online) {
      loadPhoto(photoUrl).then(
        fetched => wanted && setLoaded({ photoUrl, uri: fetched }),
        () => {},
      );
    }
    return () => {
      wanted = false;
    };
  }, [photoUrl, uri, online]);

  return uri;
}
