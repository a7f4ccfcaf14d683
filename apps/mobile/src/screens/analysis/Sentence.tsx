import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import type { TextVariant } from '../../constants/typography';
import type { TextSegment } from '../../i18n/text-segments';

export function Sentence({ segments, variant }: { segments: TextSegment[]; variant: TextVariant }): ReactElement {
  return (
    <AppText variant={variant}>
      {segments.map(({ text, isName }, index) =>
        isName ? (
          <AppText key={index} variant={variant} weight="semibold">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
