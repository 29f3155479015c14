// React Native's Modal. On iOS a hidden one takes a moment to go, and only then calls `onDismiss`.
import { createElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_MS = 20;

/** `closing` counts those that iOS is still taking down. */
export const modals = { closing: 0 };

export default function Modal({ visible = true, ...props }) {
  const onDismiss = useRef(props.onDismiss);
  onDismiss.current = props.onDismiss;

  useEffect(() => {
    if (!visible || Platform.OS !== 'ios') return;
    return () => {
      modals.closing++;
      setTimeout(() => {
        modals.closing = Math.max(0, modals.closing - 1);
        require('@testing-library/react-native/pure').act(() => void onDismiss.current?.());
      }, DISMISSAL_MS);
    };
  }, [visible]);

  return visible ? createElement('Modal', { visible, ...props }) : null;
}
