import type { LocalDate } from '@catkin/core';
import { router } from 'expo-router';
import { selectDate } from '../store/day-store';
import { useToday } from './use-today';

/** Returns a function that leaves a stack screen for the Day screen, showing `date`. */
export function useOpenDay(): (date: LocalDate) => void {
  const today = useToday();
  return (date) => {
    selectDate(date, today);
    router.dismissTo('/');
  };
}
