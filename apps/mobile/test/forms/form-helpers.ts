import Slider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { enterText, flushUpdates, press } from '../render-app';

// The mocked scroll view has no native handle, and the fields manager's auto-scroll warns without one.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

export const STORAGE_ERROR = new Error('SQLITE_FULL');
export const WRITE_ERROR_TEXT = /couldn’t be saved/;

export const getRatingControl = (name) => screen.getByRole('adjustable', { name });
export const getSlider = (name) => within(getRatingControl(name)).UNSAFE_getByType(Slider);
export const listSliderNames = () => screen.queryAllByRole('adjustable').map(({ props }) => props['aria-label']);

export async function openForm(name) {
  await press('Add entry');
  await press(new RegExp(`^${name}`));
}

export async function editRecord(title) {
  await press(new RegExp(`^Options for ${title}`));
  await press('Edit');
}

/** Sends the events of one touch that ends on `rating`. */
export async function rateSymptom(name, rating) {
  fireEvent(getRatingControl(name), 'touchStart', { nativeEvent: { changedTouches: [{ pageX: 100, pageY: 300 }] } });
  fireEvent(getSlider(name), 'valueChange', rating);
  fireEvent(getSlider(name), 'slidingComplete', rating);
  await flushUpdates();
}

/** `day` is the start of a calendar day's label, such as `Wednesday, 21 April`. */
export async function chooseTimestamp({ day, time, isPreviousMonth }) {
  await press(/^Date and time/);
  if (day) {
    await press(/^Date/, 'radio');
    if (isPreviousMonth) await press('Previous month');
    await press(new RegExp(`^${day}`), 'radio');
  }
  if (time) await enterText('Time', time);
  await press('Done');
}

export async function saveForm({ repository }, type) {
  await press('Save');
  return repository.list(type);
}
