import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../../platform/context.ts';
import type { PhotoSource } from '../../platform/photos.ts';
import { ActionMenu, type MenuAction } from '../../ui/overlay/action-menu.tsx';
import { useToast } from '../../ui/overlay/toast.tsx';

const MENU_ITEMS: Record<PhotoSource, Omit<MenuAction, 'onPress'>> = {
  camera: { label: 'Take a photo', icon: Camera },
  library: { label: 'Choose from library', icon: Images },
};

export interface PhotoPicker {
  openPicker: () => void;
  /** The choice between camera and library. Render it anywhere in the component. */
  sourceMenu: ReactElement;
}

/** `onPicked` receives a temporary URI, to preview and later to pass to `saveUnsentPhoto`. */
export function usePhotoPicker(onPicked: (pickedUri: string) => void | Promise<void>): PhotoPicker {
  const { photos } = usePlatform();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function pickFromSource(source: PhotoSource): void {
    photos
      .pickPhoto(source)
      .then((pickedUri) => (pickedUri ? onPicked(pickedUri) : undefined))
      .catch((error: Error) => showToast(error.message, 'error'));
  }

  const actions = photos.sources.map((source) => ({
    ...MENU_ITEMS[source],
    onPress: () => pickFromSource(source),
  }));
  return {
    openPicker: () => {
      if (photos.sources.length > 1) setIsMenuOpen(true);
      else pickFromSource(photos.sources[0]);
    },
    sourceMenu: (
      <ActionMenu
        title="Add a photo"
        actions={actions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    ),
  };
}
