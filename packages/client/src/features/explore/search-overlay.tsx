import type { PlaceResult } from '@turnout/domain/places/place.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { columnStyle } from '../../ui/layout/column.ts';
import { ScrollArea } from '../../ui/layout/scroll-area.tsx';
import { makeStyles } from '../../ui/theme/theme.ts';
import { floatingShadow, radius, sizes, space } from '../../ui/theme/tokens.ts';
import { PlaceResults } from '../places/place-results.tsx';

interface SearchOverlayProps {
  searchText: string;
  onSelect: (place: PlaceResult) => void;
}

/** The search results, floating above the map or the list. */
export function SearchOverlay({ searchText, onSelect }: SearchOverlayProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.panel}>
        <ScrollArea>
          <View style={styles.results}>
            <PlaceResults searchText={searchText} onSelect={onSelect} />
          </View>
        </ScrollArea>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  overlay: { zIndex: 1, padding: space.lg, paddingTop: 0, pointerEvents: 'box-none' },
  panel: {
    ...columnStyle,
    maxWidth: sizes.columnWidth - 2 * space.lg,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  results: { paddingHorizontal: space.lg },
}));
