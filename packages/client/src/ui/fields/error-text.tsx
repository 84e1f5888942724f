import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconText } from '../graphics/icon-text.tsx';
import { useAnnouncement } from '../hooks/use-announcement.ts';

export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert">
      <IconText icon={CircleAlert} color="danger">
        {message}
      </IconText>
    </View>
  );
}
