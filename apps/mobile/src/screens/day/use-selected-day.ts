import { getDeviceDate, type LocalDate } from '@catkin/core';
import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import { useToday } from '../../hooks/use-today';
import { selectToday, useSelectedDate } from '../../store/day-store';

export interface SelectedDay {
  date: LocalDate;
  today: LocalDate;
}

/** A past day that was left open overnight would receive the morning's records. */
function useResetOnLaterResume(): void {
  const { appLifecycle, clock } = useDependencies();
  useEffect(() => {
    let lastEventDate = getDeviceDate(clock.getNowMs());
    return appLifecycle.subscribe((state) => {
      const eventDate = getDeviceDate(clock.getNowMs());
      if (state === 'active' && eventDate !== lastEventDate) selectToday();
      lastEventDate = eventDate;
    });
  }, [appLifecycle, clock]);
}

function useResetOnTabPress(): void {
  const navigation = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
  useEffect(() => navigation.addListener('tabPress', selectToday), [navigation]);
}

export function useSelectedDay(): SelectedDay {
  const today = useToday();
  const date = useSelectedDate(today);
  useResetOnLaterResume();
  useResetOnTabPress();
  return { date, today };
}
