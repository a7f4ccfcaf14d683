import { checkBundles } from './release/check-bundles';
import { checkNativeConfig } from './release/check-native-config';

checkNativeConfig();
checkBundles();
