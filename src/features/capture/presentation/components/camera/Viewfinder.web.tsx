import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';

import { currentLocale } from '@/src/infrastructure/localization/locale';

import { tellUser } from '../../importFiles';
import type { ViewfinderProps } from './ViewfinderProps';

// expo-camera's browser build asks for no resolution and gets 640 × 480, in which no small print can be read.
const SHARPEST_BACK_CAMERA = { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 4096 } };

/** A page cannot open the browser's settings, so this says where they are. */
export function openCameraSettings(): Promise<void> {
  const { t } = currentLocale();
  return tellUser(t('common.openSettings'), t('capture.camera.browserSteps'));
}

/** Goes up whenever the user changes the site's camera permission. */
function usePermissionChanges(): number {
  const [changes, setChanges] = useState(0);
  useEffect(() => {
    const listening = new AbortController();
    navigator.permissions.query({ name: 'camera' }).then(
      (status) => status.addEventListener('change', () => setChanges((count) => count + 1), listening),
      // Some browsers cannot be asked; there, opening the camera again will do.
      () => undefined,
    );
    return () => listening.abort();
  }, []);
  return changes;
}

export function Viewfinder({ ref, torch, onState }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const permissionChanges = usePermissionChanges();
  const hasTorch = Boolean(track && 'torch' in track.getCapabilities());

  useEffect(() => {
    let wanted = true;
    const opening = navigator.mediaDevices.getUserMedia({ video: SHARPEST_BACK_CAMERA });
    opening.then(
      (stream) => {
        if (!wanted || !video.current) return;
        onState('starting');
        video.current.srcObject = stream;
        setTrack(stream.getVideoTracks()[0]);
      },
      (error: DOMException) => wanted && onState(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      wanted = false;
      opening.then(
        (stream) => stream.getTracks().forEach((open) => open.stop()),
        () => undefined,
      );
    };
  }, [onState, permissionChanges]);

  useEffect(() => {
    if (!hasTorch) return;
    const advanced = [{ torch } as MediaTrackConstraintSet];
    track?.applyConstraints({ ...SHARPEST_BACK_CAMERA, advanced }).catch(console.warn);
  }, [track, hasTorch, torch]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const frame = await createImageBitmap(video.current as HTMLVideoElement);
      const canvas = new OffscreenCanvas(frame.width, frame.height);
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      frame.close();
      const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
      return { uri: URL.createObjectURL(photo), size: photo.size, temporary: true };
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onState(hasTorch ? 'readyWithTorch' : 'ready')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
