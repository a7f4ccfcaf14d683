import { LIMITS } from '@catkin/core';
import { formatAmountText, readAmount, validateAmount } from './food-amount';
import { findLatestMeal, resolveFoodLinks } from './food-links';
import { validateLength } from './form-errors';
import type { FormModel } from './form-model';

export const foodForm: FormModel<'foods'> = {
  type: 'foods',

  createValues: (template, { formatter }) => ({
    product: template?.product ?? '',
    amountText: formatAmountText(template?.amount ?? 1, formatter),
    unit: template?.unit ?? 'portion',
    context: template?.context ?? 'home',
    template,
    checkedIds: [],
    uncheckedIds: [],
  }),

  validateValues: (values, { formatter }) => ({
    product:
      values.product.trim() === '' ? { code: 'noProduct' } : validateLength(values.product, LIMITS.productLength),
    amount: validateAmount(values, formatter),
  }),

  async saveValues(dependencies, values, context) {
    const amount = readAmount(values, context.formatter);
    if ('error' in amount) throw new Error(`amountText is ${amount.error}; validateValues must pass before saveValues`);
    const { linkedIds } = resolveFoodLinks(values, context, await findLatestMeal(dependencies, values.product));
    await dependencies.repository.put('foods', {
      id: context.recordId,
      timestamp: values.timestamp,
      product: values.product.trim(),
      amount: amount.value,
      unit: values.unit,
      context: values.context,
      allergenIds: linkedIds,
    });
    return [context.recordId];
  },
};
