import type { Call } from '@intercity/core/contract/common/call';
import type { storedPhoto } from '@intercity/core/contract/identity/photos';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { toJpeg, type PickedPhoto } from './device-photos';

export type UploadCall = Omit<Call, 'params' | 'query' | 'body'> & { upload: string; response: typeof storedPhoto };

export interface Upload {
  photo: PickedPhoto;
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
  abort: AbortController;
}

interface Uploads {
  /** Under way, waiting for their turn, or failed. */
  uploads: Upload[];
  /** Starts an upload, or starts a failed one again. */
  send: (photo: PickedPhoto) => void;
  drop: (upload: Upload) => void;
}

/** Sends one photo at a time, so that they keep their order and a weak network finishes the first early. */
export function useUploads(call: UploadCall, onStored: (id: string, photo: PickedPhoto) => void): Uploads {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const queue = useRef(Promise.resolve());
  const latestOnStored = useRef(onStored);
  useEffect(() => {
    latestOnStored.current = onStored;
  });

  const forget = (photo: PickedPhoto): void => setUploads((all) => all.filter((upload) => upload.photo !== photo));
  const update = (photo: PickedPhoto, change: Partial<Upload>): void =>
    setUploads((all) => all.map((upload) => (upload.photo === photo ? { ...upload, ...change } : upload)));

  const transfer = async (photo: PickedPhoto, signal: AbortSignal): Promise<void> => {
    const file = await toJpeg(photo).catch(() => Promise.reject(new ApiError('not_a_photo', 415)));
    const { id } = await api(call, {}, { file, signal, onProgress: (progress) => update(photo, { progress }) });
    forget(photo);
    latestOnStored.current(id, photo);
  };

  return {
    uploads,
    send(photo) {
      const abort = new AbortController();
      forget(photo);
      setUploads((all) => [...all, { photo, progress: 0, abort }]);
      queue.current = queue.current
        .then(() => transfer(photo, abort.signal))
        .catch((error: unknown) => update(photo, { error }));
    },
    drop({ photo, abort }) {
      abort.abort();
      forget(photo);
    },
  };
}
