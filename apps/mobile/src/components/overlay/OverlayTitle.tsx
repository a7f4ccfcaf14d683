import { useEffect, useRef, type ReactElement } from 'react';
import type { Text } from 'react-native';
import { DURATION_MS } from '../../constants/motion';
import { useDependencies } from '../../hooks/use-dependencies';
import { AppText, type AppTextProps } from '../AppText';

/** Takes the screen reader's focus once its overlay has opened. Only a native modal would receive it unasked. */
export function OverlayTitle({ title, ...textProps }: AppTextProps & { title: string }): ReactElement {
  const { screenReader } = useDependencies();
  const textRef = useRef<Text>(null);

  useEffect(() => {
    const timeout = setTimeout(() => textRef.current && screenReader.focusElement(textRef.current), DURATION_MS.slow);
    return () => clearTimeout(timeout);
  }, [screenReader, title]);

  return (
    <AppText {...textProps} ref={textRef} role="heading" variant="heading">
      {title}
    </AppText>
  );
}
