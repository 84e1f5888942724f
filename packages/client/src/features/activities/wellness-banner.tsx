import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/banner.tsx';

export function WellnessBanner(): ReactElement {
  return (
    <Banner
      icon={HeartPulse}
      message="Tracking is for general wellness only and is not medical advice."
    />
  );
}
