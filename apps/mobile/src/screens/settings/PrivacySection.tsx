import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { Section } from '../../components/Section';
import { useReferenceData } from '../../hooks/use-reference-data';
import { BiometricsRow } from '../lock/BiometricsRow';
import { useBiometricOption } from '../lock/use-biometric-option';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { pinEnabled } = useReferenceData().settings;
  const biometricOption = useBiometricOption();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openPinScreen = (action?: 'remove'): void => {
    setIsSheetOpen(false);
    router.navigate({ pathname: '/pin', params: { action } });
  };

  return (
    <Section title={t('settings.sections.privacy')}>
      <ListCard>
        <ListRow
          icon="lock-closed-outline"
          title={t('settings.pin.title')}
          detail={t(pinEnabled ? 'settings.pin.on' : 'settings.pin.off')}
          onPress={() => (pinEnabled ? setIsSheetOpen(true) : openPinScreen())}
        />
        {pinEnabled && biometricOption && <BiometricsRow {...biometricOption} />}
      </ListCard>
      {isSheetOpen && (
        <Sheet title={t('settings.pin.title')} onClose={() => setIsSheetOpen(false)}>
          <View>
            <ListRow icon="keypad-outline" title={t('lock.actions.change')} onPress={() => openPinScreen()} />
            <ListRow
              icon="lock-open-outline"
              title={t('lock.actions.remove')}
              onPress={() => openPinScreen('remove')}
            />
          </View>
        </Sheet>
      )}
    </Section>
  );
}
