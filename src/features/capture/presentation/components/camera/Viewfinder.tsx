import { Camera, CameraView } from 'expo-camera';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useCallback, useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useForeground } from '@/components/useForeground';
import { Failure } from '@/src/utils/failure';

import type { ViewfinderProps } from './ViewfinderProps';

export { openSettings as openCameraSettings } from 'expo-linking';

export function Viewfinder({ ref, torch, onState }: ViewfinderProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [granted, setGranted] = useState(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      (permission) => (permission.granted ? setGranted(true) : onState('denied')),
      () => onState('unavailable'),
    );
  }, [onState]);

  // The user may come back from the system's settings with the permission given.
  useForeground(
    useCallback(() => {
      if (granted) return;
      void Camera.getCameraPermissionsAsync().then((permission) => {
        if (permission.granted) onState('starting');
        setGranted(permission.granted);
      });
    }, [granted, onState]),
  );

  useImperativeHandle(ref, () => ({
    async shoot() {
      // Not every device can vibrate.
      impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
      const picture = await camera.current?.takePictureAsync({ quality: 0.92 });
      if (!picture) throw new Failure('unexpected');
      return { uri: picture.uri, temporary: true };
    },
  }));

  if (!granted) return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      // Without it iOS shoots a video frame of 2 megapixels. Android takes any name as "the largest".
      pictureSize="Photo"
      enableTorch={torch}
      onCameraReady={() => onState('readyWithTorch')}
      onMountError={() => onState('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
