import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/overlay/Sheet';
import { Touchable } from '../../../components/Touchable';
import { SIZE, SPACING } from '../../../constants/layout';
import { useTextContext } from '../../../hooks/use-text-context';
import { getMinimumMessage, getMultipleTestingNote } from '../../../i18n/analysis-text';
import type { en } from '../../../i18n/locales/en';
import { Note } from '../Note';

export type GuideTopic = Exclude<keyof typeof en.analysis.guide, 'title'>;

interface TableNoteProps {
  testedPairCount: number;
  topics: GuideTopic[];
}

/** The warning about multiple testing, and the sheet that explains the table's columns. */
export function TableNote({ testedPairCount, topics }: TableNoteProps): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const text = testedPairCount === 0 ? getMinimumMessage(context) : getMultipleTestingNote(context, testedPairCount);
  return (
    <Note icon="flask-outline" text={text}>
      <Touchable onPress={() => setIsGuideOpen(true)} style={styles.link}>
        <AppText variant="detail" weight="semibold" color="primary">
          {t('analysis.guide.title')}
        </AppText>
      </Touchable>
      {isGuideOpen && (
        <Sheet title={t('analysis.guide.title')} onClose={() => setIsGuideOpen(false)}>
          {topics.map((topic) => (
            <View key={topic} style={styles.topic}>
              <AppText role="heading" variant="rowTitle">
                {t(`analysis.guide.${topic}.term`)}
              </AppText>
              <AppText color="onSurfaceVariant">{t(`analysis.guide.${topic}.text`)}</AppText>
            </View>
          ))}
        </Sheet>
      )}
    </Note>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: SIZE.touchTarget, marginTop: -SPACING.sm },
  topic: { gap: 2, paddingBottom: SPACING.xs },
});
