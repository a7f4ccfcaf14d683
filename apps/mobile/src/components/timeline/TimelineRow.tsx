import { getLocalTime, type TimelineItem } from '@catkin/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { getRecordDetail, getRecordTitle } from '../../i18n/record-text';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { getItemIcon } from './item-icon';
import { RatingBadges } from './RatingBadges';

interface TimelineRowProps {
  item: TimelineItem;
  /** Tells screen readers what `onPress` does. */
  hint: string;
  onPress: () => void;
  /** Shown below the title. */
  caption?: string;
  maxDetailLines?: number;
  /** An `IconButton`, drawn beside the time. It is a sibling of the row, so that screen readers reach both. */
  action?: ReactNode;
}

export function TimelineRow({ item, hint, onPress, caption, maxDetailLines, action }: TimelineRowProps): ReactElement {
  const textContext = useTextContext();
  const detail = getRecordDetail(textContext, item);
  return (
    <View>
      <Touchable accessibilityHint={hint} onPress={onPress} style={styles.row}>
        <IconTile icon={getItemIcon(textContext.catalog, item)} />
        <View style={styles.text}>
          <View style={[styles.titleLine, action ? styles.besideAction : undefined]}>
            <AppText variant="rowTitle">{getRecordTitle(textContext, item)}</AppText>
            <AppText variant="detail" color="onSurfaceVariant" isCompact style={styles.time}>
              {textContext.formatter.formatTime(getLocalTime(item.record.timestamp))}
            </AppText>
          </View>
          {caption ? (
            <AppText variant="detail" weight="semibold" color="primary">
              {caption}
            </AppText>
          ) : null}
          {item.type === 'entries' && <RatingBadges ratings={item.record.ratings} />}
          {detail ? (
            <AppText variant="detail" color="onSurfaceVariant" numberOfLines={maxDetailLines}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.sm },
  besideAction: { paddingRight: SPACING.xl },
  time: { flexShrink: 0 },
  action: { position: 'absolute', top: 0, right: -SPACING.lg },
});
