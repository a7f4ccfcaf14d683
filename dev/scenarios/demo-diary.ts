import { formatTimestamp, HOUR_MS, MAX_RATING, type Diary } from '@catkin/core';
import { createRandom, type Random } from '../simulation/random';
import { ENTRY_HOURS, EXPOSURES, MEALS_BY_HOUR, SYMPTOMS } from './demo-habits';

const DAY_MS = 24 * HOUR_MS;
const MINUTE_MS = 60_000;
const MEDICATION_ID = 'cetirizine';
const MEDICATION_EFFECT = 0.55;

interface Simulation {
  diary: Diary;
  random: Random;
  /** The latest instant of each allergen and medication. */
  lastSeenMs: Map<string, number>;
}

type Event = { hour: number; log: (simulation: Simulation, epochMs: number) => void };

const mealEvents = MEALS_BY_HOUR.map(({ hour, meals }): Event => ({
  hour,
  log({ diary, random, lastSeenMs }, epochMs) {
    const meal = meals[random.nextIndex(meals.length)];
    const id = `food-${diary.foods.length}`;
    diary.foods.push({ id, timestamp: formatTimestamp(epochMs), amount: 1, unit: 'portion', context: 'home', ...meal });
    meal.allergenIds.forEach((allergenId) => lastSeenMs.set(allergenId, epochMs));
  },
}));

const exposureEvents = EXPOSURES.map(({ allergenId, dailyProbability, hour, note }): Event => ({
  hour,
  log({ diary, random, lastSeenMs }, epochMs) {
    if (!random.nextBoolean(dailyProbability)) return;
    const intensity = random.nextBoolean(0.4) ? 3 : 2;
    diary.exposures.push({
      id: `exposure-${diary.exposures.length}`,
      timestamp: formatTimestamp(epochMs),
      allergenId,
      intensity,
      note,
    });
    lastSeenMs.set(allergenId, epochMs);
    if (!random.nextBoolean(0.45)) return;
    diary.intakes.push({
      id: `intake-${diary.intakes.length}`,
      timestamp: formatTimestamp(epochMs + 5 * MINUTE_MS),
      medicationId: MEDICATION_ID,
      dose: '10 mg',
    });
    lastSeenMs.set(MEDICATION_ID, epochMs);
  },
}));

const entryEvents = ENTRY_HOURS.map((hour): Event => ({
  hour,
  log({ diary, random, lastSeenMs }, epochMs) {
    if (!random.nextBoolean(0.8)) return;
    const isActive = (id = ''): boolean => epochMs - (lastSeenMs.get(id) ?? -Infinity) <= DAY_MS;
    const ratings = SYMPTOMS.map(({ id, baseline, triggerId, effect }) => {
      const relief = triggerId === 'cat' && isActive(MEDICATION_ID) ? MEDICATION_EFFECT : 0;
      const rating = baseline + (isActive(triggerId) ? effect * (1 - relief) : 0) + 1.4 * random.nextNormal();
      return [id, Math.min(MAX_RATING, Math.max(0, Math.round(rating)))] as const;
    });
    const note = ratings[0][1] >= 7 ? 'Eyes started on the way home' : undefined;
    diary.entries.push({
      id: `entry-${diary.entries.length}`,
      timestamp: formatTimestamp(epochMs),
      ratings: Object.fromEntries(ratings),
      note,
    });
  },
}));

const DAILY_EVENTS = [...mealEvents, ...exposureEvents, ...entryEvents].sort((left, right) => left.hour - right.hour);

/** A diary up to `nowMs` of someone who reacts to cats and lactose, and whom cetirizine helps. */
export function createDemoDiary(nowMs: number, dayCount: number): Diary {
  const firstMidnightMs = new Date(nowMs).setHours(0, 0, 0, 0) - (dayCount - 1) * DAY_MS;
  const createdAt = formatTimestamp(firstMidnightMs);
  const diary: Diary = {
    symptomFields: SYMPTOMS.map(({ id, name }, order) => ({ id, name, order, archived: false, createdAt })),
    userAllergens: ['cat', 'birch', 'lactose'].map((allergenId) => ({ allergenId, addedAt: createdAt })),
    customAllergens: [],
    customMedications: [],
    entries: [],
    exposures: [],
    foods: [],
    intakes: [],
  };
  const simulation = { diary, random: createRandom(3), lastSeenMs: new Map<string, number>() };

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    for (const { hour, log } of DAILY_EVENTS) {
      const epochMs =
        firstMidnightMs + dayIndex * DAY_MS + (Math.round(hour * 60) + 5 * simulation.random.nextIndex(4)) * MINUTE_MS;
      if (epochMs + 5 * MINUTE_MS <= nowMs) log(simulation, epochMs);
    }
  }
  return diary;
}
