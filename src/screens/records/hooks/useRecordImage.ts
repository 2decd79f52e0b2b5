import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/useServices';

type ImageState =
  { status: 'rendering' } | { status: 'ready'; uri: string } | { status: 'failed'; error: unknown };

/** Loads the record's PNG once, rendering it if it is missing. */
export function useRecordImage(recordId: string): ImageState {
  const { images } = useServices();
  const [state, setState] = useState<ImageState>({ status: 'rendering' });

  useEffect(() => {
    images
      .loadImage(recordId)
      .then((bytes) => setState({ status: 'ready', uri: `data:image/png;base64,${fromByteArray(bytes)}` }))
      .catch((error: unknown) => setState({ status: 'failed', error }));
  }, [images, recordId]);

  return state;
}
