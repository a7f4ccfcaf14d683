import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import type { ShareFormat } from '../../services/report-service';

const OPTIONS = [
  { format: 'report', icon: 'document-text-outline' },
  { format: 'csv', icon: 'grid-outline' },
] as const;

interface FormatPickerProps {
  value: ShareFormat;
  onChange: (format: ShareFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('report.screen.format')}>
      <ListCard role="radiogroup" aria-label={t('report.screen.format')}>
        {OPTIONS.map(({ format, icon }) => (
          <ChoiceRow
            key={format}
            role="radio"
            icon={icon}
            title={t(`report.screen.formats.${format}.title`)}
            detail={t(`report.screen.formats.${format}.detail`)}
            isChecked={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
