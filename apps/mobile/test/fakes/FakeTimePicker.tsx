import { TextInput } from 'react-native';

/** Takes the time as text: `fireEvent.changeText(input, '08:00')`. */
export function FakeTimePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
