import type { FoodEntry, TimelineItem } from '@catkin/core';
import type { TFunction } from 'i18next';
import type { Catalog } from '../services/catalog';
import type { Formatter } from './formatter';

/** What it takes to put a record or a result into the user's language. */
export interface TextContext {
  t: TFunction;
  formatter: Formatter;
  catalog: Catalog;
}

function formatAmount({ t, formatter }: TextContext, { amount, unit }: FoodEntry): string {
  return t(`common.amounts.${unit}`, { count: amount, amount: formatter.formatNumber(amount) });
}

export function getRecordTitle({ t, catalog }: TextContext, { type, record }: TimelineItem): string {
  switch (type) {
    case 'entries':
      return t('common.recordTypes.entries');
    case 'exposures':
      return catalog.getAllergenName(record.allergenId);
    case 'foods':
      return record.product;
    case 'intakes':
      return catalog.getMedicationName(record.medicationId);
  }
}

/** Returns the line under a record's title. It is empty for a symptom entry without a note. */
export function getRecordDetail(context: TextContext, item: TimelineItem): string {
  return listDetailParts(context, item).filter(Boolean).join(' · ');
}

function listDetailParts(context: TextContext, { type, record }: TimelineItem): (string | undefined)[] {
  const { t, catalog } = context;
  switch (type) {
    case 'entries':
      return [record.note];
    case 'exposures':
      return [t(`common.intensities.${record.intensity}`), record.note];
    case 'foods':
      return [
        formatAmount(context, record),
        t(`common.contexts.${record.context}`),
        record.allergenIds.map(catalog.getAllergenName).join(', '),
      ];
    case 'intakes': {
      const medicationClass = catalog.findMedication(record.medicationId)?.class ?? 'other';
      return [record.dose, medicationClass === 'other' ? undefined : t(`common.medicationClasses.${medicationClass}`)];
    }
  }
}
