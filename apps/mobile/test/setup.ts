jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
// expo-router's testing library replaces reanimated with this mock module, which breaks sheets and drag-to-reorder.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
// The test renderer has no native view handles, and the sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
