import { LIMITS } from '@catkin/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { CardHeader } from '../../components/allergen/CardHeader';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { CategoryPicker } from './CategoryPicker';
import { HoursFields } from './HoursFields';
import { MonthPicker } from './MonthPicker';
import { useCustomAllergenForm, type CustomAllergenFormOptions, type FormSection } from './use-custom-allergen-form';

interface CustomAllergenFormProps extends CustomAllergenFormOptions {
  onSaved: () => void;
}

export function CustomAllergenForm({ onSaved, ...options }: CustomAllergenFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, errors, hasChanges, isSaved, updateDraft, save } = useCustomAllergenForm(options);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [hoursOffsetY, setHoursOffsetY] = useState(0);
  const handleSaved = useEffectEvent(onSaved);

  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  function scrollToSection(section: FormSection): void {
    scrollViewRef.current?.scrollTo({ y: section === 'hours' ? hoursOffsetY : 0 });
  }

  const title = t(options.original ? 'allergens.form.editTitle' : 'allergens.form.createTitle');
  const footer = <Button label={t('common.actions.save')} onPress={() => save(scrollToSection)} />;

  return (
    <Screen scrollViewRef={scrollViewRef} header={<ScreenHeader navigation="close" title={title} />} footer={footer}>
      <TextField
        label={t('allergens.form.name')}
        placeholder={t('allergens.form.namePlaceholder')}
        value={draft.name}
        error={errors.name && t(`allergens.form.errors.${errors.name}`, { maxLength: LIMITS.customNameLength })}
        enterKeyHint="done"
        onChangeText={(name) => updateDraft({ name })}
      />
      <Section title={t('allergens.form.category')}>
        <CategoryPicker selectedCategory={draft.category} onSelect={(category) => updateDraft({ category })} />
      </Section>
      <Card onLayout={({ nativeEvent }) => setHoursOffsetY(nativeEvent.layout.y)}>
        <CardHeader title={t('allergens.form.hours')} />
        <AppText variant="detail" color="onSurfaceVariant">
          {t('allergens.form.hoursHint')}
        </AppText>
        <HoursFields texts={draft.hourTexts} errors={errors} onChange={(hourTexts) => updateDraft({ hourTexts })} />
      </Card>
      <Card>
        <CardHeader title={t('allergens.season.title')} />
        <AppText variant="detail" color="onSurfaceVariant">
          {t('allergens.form.seasonHint')}
        </AppText>
        <MonthPicker months={draft.seasonMonths} onChange={(seasonMonths) => updateDraft({ seasonMonths })} />
      </Card>
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}
