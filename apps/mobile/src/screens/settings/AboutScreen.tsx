import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { AppMark } from '../../components/brand/AppMark';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout';
import { EmergencyNotice } from '../onboarding/EmergencyNotice';
import { IconParagraph } from '../onboarding/IconParagraph';

const PRIVACY_TOPICS = [
  { topic: 'offline', icon: 'phone-portrait-outline' },
  { topic: 'sharing', icon: 'share-outline' },
  { topic: 'backup', icon: 'cloud-offline-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader navigation="back" title={t('settings.about.title')} />}>
      <View style={styles.identity}>
        <AppMark size={64} />
        <View style={styles.name}>
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText color="onSurfaceVariant">{t('settings.about.version', { version })}</AppText>
        </View>
      </View>
      <Section title={t('settings.about.privacyTitle')}>
        <Card style={styles.topics}>
          {PRIVACY_TOPICS.map(({ topic, icon }) => (
            <IconParagraph
              key={topic}
              icon={icon}
              title={t(`settings.about.${topic}.title`)}
              message={t(`settings.about.${topic}.message`)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('onboarding.disclaimer.title')}>
        <Card>
          <AppText>{t('onboarding.disclaimer.message')}</AppText>
        </Card>
        <EmergencyNotice />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  name: { flex: 1 },
  topics: { gap: SPACING.lg },
});
