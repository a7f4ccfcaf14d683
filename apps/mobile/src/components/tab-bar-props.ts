import { Platform, type ViewProps } from 'react-native';

/**
 * For the view around controls with the role `tab`. iOS maps neither `tablist` nor `tab`, but announces the children
 * of a `tabbar` as tabs, if Fabric does not flatten it. Android rejects `tabbar`.
 */
export const TAB_BAR_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist', collapsable: false };
