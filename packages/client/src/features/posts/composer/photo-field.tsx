import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorText } from '../../../ui/fields/error-text.tsx';
import { useFormField } from '../../../ui/form/use-form-field.ts';
import { PickedPhoto } from '../../../ui/graphics/photo-frame.tsx';
import { space } from '../../../ui/theme/tokens.ts';
import { usePhotoPicker } from '../../photos/use-photo-picker.tsx';
import { AttachmentRow } from './attachment-row.tsx';

/** For the URI of a picked photo, or null. */
export function PhotoField(): ReactElement {
  const { value: pickedUri, onChange, error } = useFormField<string | null>();
  const { openPicker, sourceMenu } = usePhotoPicker(onChange);
  return (
    <>
      {pickedUri ? (
        <View style={{ marginVertical: space.lg }}>
          <PickedPhoto uri={pickedUri} onRemove={() => onChange(null)} />
        </View>
      ) : (
        <AttachmentRow icon={ImagePlus} title="Add a photo" onPress={openPicker} />
      )}
      {error ? <ErrorText message={error} /> : null}
      {sourceMenu}
    </>
  );
}
