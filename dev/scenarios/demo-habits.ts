import type { FoodEntry } from '@catkin/core';

export type Meal = Pick<FoodEntry, 'product' | 'allergenIds'> & Partial<Pick<FoodEntry, 'amount' | 'unit' | 'context'>>;

export const MEALS_BY_HOUR: { hour: number; meals: Meal[] }[] = [
  {
    hour: 7.2,
    meals: [
      { product: 'Porridge with banana', allergenIds: ['oat', 'banana'] },
      { product: 'Muesli with milk', allergenIds: ['oat', 'milk', 'lactose'] },
      { product: 'Boiled egg', allergenIds: ['egg'], unit: 'piece' },
      { product: 'Toast and jam', allergenIds: ['wheat'], amount: 2, unit: 'piece' },
      { product: 'Fruit salad', allergenIds: ['banana'], amount: 200, unit: 'g' },
    ],
  },
  {
    hour: 12.5,
    meals: [
      { product: 'Cheese sandwich', allergenIds: ['milk', 'lactose', 'wheat'], context: 'cafeteria' },
      { product: 'Tomato soup', allergenIds: ['tomato'], amount: 300, unit: 'ml', context: 'cafeteria' },
      { product: 'Salmon with rice', allergenIds: ['fish'], context: 'restaurant' },
      { product: 'Vegetable curry', allergenIds: [], context: 'cafeteria' },
      { product: 'Green salad', allergenIds: [] },
    ],
  },
  {
    hour: 19,
    meals: [
      {
        product: 'Pizza margherita',
        allergenIds: ['milk', 'lactose', 'wheat', 'tomato'],
        amount: 1.5,
        context: 'restaurant',
      },
      { product: 'Omelette', allergenIds: ['egg'] },
      { product: 'Tofu stir-fry', allergenIds: ['soy'] },
      { product: 'Roast vegetables', allergenIds: [] },
      { product: 'Baked potato', allergenIds: [] },
      { product: 'Vegetable stew', allergenIds: [] },
    ],
  },
];

/** Each symptom's baseline rating, and the allergen that raises it by `effect` for a day. */
export const SYMPTOMS = [
  { id: 'itching', name: 'Itching', baseline: 1.8, triggerId: 'cat', effect: 3.6 },
  { id: 'sneezing', name: 'Sneezing', baseline: 2.2, triggerId: 'cat', effect: 2.4 },
  { id: 'bloating', name: 'Bloating', baseline: 1.4, triggerId: 'lactose', effect: 1.7 },
  { id: 'headache', name: 'Headache', baseline: 1.2, triggerId: undefined, effect: 0 },
];

export const EXPOSURES = [
  { allergenId: 'cat', dailyProbability: 0.3, hour: 10, note: 'Visited the neighbours' },
  { allergenId: 'house-dust-mite', dailyProbability: 0.12, hour: 16.5, note: 'Changed the bedding' },
];

export const ENTRY_HOURS = [7.7, 14, 21];
