import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../ui/graphics/icon.tsx';
import { PhotoFrame, type PhotoFrameProps } from '../../ui/graphics/photo-frame.tsx';
import { Stack } from '../../ui/layout/stack.tsx';
import { Lightbox } from '../../ui/overlay/lightbox.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { Text } from '../../ui/text.tsx';
import { PhotoImage } from './photo-image.tsx';

interface PhotoProps extends Pick<PhotoFrameProps, 'label' | 'variant' | 'onOpenMenu'> {
  photoUrl: string;
}

/** The thumbnail of a sent or queued photo. A tap opens it at full size. */
export function Photo({ photoUrl, ...frameProps }: PhotoProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PhotoFrame {...frameProps} onPress={() => setIsOpen(true)}>
        <PhotoImage photoUrl={photoUrl} size="thumbnail" renderFailure={renderThumbnailFailure} />
      </PhotoFrame>
      {isOpen && (
        <Lightbox label={frameProps.label} onClose={() => setIsOpen(false)}>
          {/* The cached thumbnail shows at once, and stays when the device is offline. */}
          <PhotoImage photoUrl={photoUrl} size="thumbnail" contentFit="contain" />
          <PhotoImage
            photoUrl={photoUrl}
            size="full"
            label={frameProps.label}
            contentFit="contain"
            renderFailure={renderFullSizeFailure}
          />
        </Lightbox>
      )}
    </>
  );
}

function renderThumbnailFailure(): ReactElement {
  return (
    <Stack align="center" gap="xs">
      <Icon icon={ImageOff} size="large" color="muted" />
      <Text variant="detail" color="muted">
        Photo not loaded
      </Text>
    </Stack>
  );
}

function renderFullSizeFailure(retryLoading: () => void): ReactElement {
  return (
    <Stack flex justify="flex-end" padding="lg">
      <Banner
        tone="warning"
        message="The full-size photo didn't load"
        action={{ label: 'Retry', onPress: retryLoading }}
      />
    </Stack>
  );
}
