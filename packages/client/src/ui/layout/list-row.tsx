import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActionRow } from '../controls/action-row.tsx';
import { Touchable } from '../controls/touchable.tsx';
import { Icon } from '../graphics/icon.tsx';
import { Text } from '../text.tsx';
import { useIsLargeText } from '../theme/font-scale.ts';
import { sizes, space } from '../theme/tokens.ts';
import { Row, Stack } from './stack.tsx';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An `Icon`, `IconTile`, `ActivityIcon` or `Avatar`. */
  leading?: ReactNode;
  /** Static content inside the pressable area, such as a time or a `CountBadge`. */
  trailing?: ReactNode;
  /** A `Tag`, drawn after the text, or below large text. */
  tag?: ReactNode;
  /** Controls beside the pressable area. */
  actions?: ReactNode;
  /** Makes the row a button, whose accessible name is its text. */
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `trailing`, `tag` or `actions`. */
  hasChevron?: boolean;
  /** The line limit of the title, and of the subtitle. The default is no limit. */
  numberOfLines?: number;
  isDestructive?: boolean;
}

/** It has no horizontal padding: the enclosing `RowGroup`, `QueryList` or `Sheet` supplies that. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  tag,
  actions,
  onPress,
  hasChevron = onPress !== undefined && !trailing && !tag && !actions,
  numberOfLines,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <Row gap="md" style={{ minHeight: sizes.row, paddingVertical: space.md }}>
      {leading}
      <Stack flex>
        <Text
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && tag ? <Row>{tag}</Row> : null}
      </Stack>
      {!isLargeText && tag}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="muted" />}
    </Row>
  );

  return (
    <ActionRow actions={actions}>
      {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
    </ActionRow>
  );
}
