import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { AppMarkShapes } from '../../../components/brand/AppMark';
import { IllustrationCanvas } from './IllustrationCanvas';

export function WelcomeIllustration(): ReactElement {
  return (
    <IllustrationCanvas>
      <G transform="translate(75 35) scale(1.3)">
        <AppMarkShapes />
      </G>
    </IllustrationCanvas>
  );
}
