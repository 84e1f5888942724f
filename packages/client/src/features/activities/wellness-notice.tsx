import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { IconText } from '../../ui/graphics/icon-text.tsx';

export function WellnessNotice(): ReactElement {
  return (
    <IconText icon={HeartPulse}>
      Tracking is for general wellness only and is not medical advice.
    </IconText>
  );
}
