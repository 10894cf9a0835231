import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const LEAST_ROOM = 260;

/** A phone on its side with the keyboard open: a field and its button fit, but no header. */
export function useIsCramped(): boolean {
  const { width, height } = useWindowDimensions();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  const isOnItsSide = width > height;
  useEffect(() => {
    if (!isOnItsSide) return;
    const listeners = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => {
      for (const listener of listeners) listener.remove();
      setKeyboardHeight(0);
    };
  }, [isOnItsSide]);
  return isOnItsSide && height - keyboardHeight < LEAST_ROOM;
}
