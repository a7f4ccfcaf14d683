import moment from 'moment';
import { LOCAL_DATE_FORMAT, type DateRange, type LocalDate } from './local-date';

/** Returns the calendar month that is `monthOffset` months after the one that holds `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const monthStart = moment.utc(date).startOf('month').add(monthOffset, 'months');
  return {
    startDate: monthStart.format(LOCAL_DATE_FORMAT),
    endDate: monthStart.endOf('month').format(LOCAL_DATE_FORMAT),
  };
}
